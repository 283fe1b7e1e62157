import { useEffect, useRef, useState } from 'react';
import type { ApiFailure } from '../../types/api';
import { useServices, useStores } from '../app/appContext';
import { parseZip } from './parseZip';

export type ZipLookupStatus =
  'idle' | 'loading' | 'invalid' | 'not_found' | 'offline' | 'server_error' | 'save_failed';

type ZipLookup = {
  status: ZipLookupStatus;
  /** Looks up the ZIP code in `text` and saves its zone. */
  submit: (text: string) => Promise<void>;
  /** Clears the error and discards a lookup in flight. */
  reset: () => void;
};

const STATUS_BY_FAILURE: Partial<Record<ApiFailure, ZipLookupStatus>> = {
  zip_not_found: 'not_found',
  network_error: 'offline',
};

export function useZipLookup(onSaved?: () => void): ZipLookup {
  const { api, network } = useServices();
  const { location } = useStores();
  const [status, setStatus] = useState<ZipLookupStatus>('idle');
  const activeLookup = useRef<AbortController | null>(null);

  useEffect(() => () => activeLookup.current?.abort(), []);

  function reset(): void {
    activeLookup.current?.abort();
    setStatus('idle');
  }

  async function submit(text: string): Promise<void> {
    reset();
    const zip = parseZip(text);
    if (!zip) return setStatus('invalid');

    const lookup = new AbortController();
    activeLookup.current = lookup;
    setStatus('loading');
    const result = (await network.isConnected())
      ? await api.getZone(zip)
      : ({ ok: false, failure: 'network_error' } as const);
    if (lookup.signal.aborted) return;
    if (!result.ok) return setStatus(STATUS_BY_FAILURE[result.failure] ?? 'server_error');

    try {
      await location.save({ ...result.value, zip });
    } catch {
      return setStatus('save_failed');
    }
    setStatus('idle');
    onSaved?.();
  }

  return { status, submit, reset };
}

import { randomUUID } from 'node:crypto';
import type { ApiErrorCode } from '../../../src/types/api';
import type { IdentifyResponse } from '../../../src/types/scan';

type ErrorBody = { error?: { code: ApiErrorCode; message: string } };

export type HttpResult<Body> = { status: number; body: Partial<Body> & ErrorBody };

/** An undefined or null value omits its field. */
export type ScanFields = Record<string, Buffer | string | null | undefined>;

/** Fields that `fields` lacks describe an insect beside a penny, from a new install. */
function buildScanForm(fields: ScanFields): FormData {
  const defaults = { mode: 'insect', scaleRef: 'coin', coinType: 'penny', installId: randomUUID() };
  const form = new FormData();
  for (const [name, value] of Object.entries<ScanFields[string]>({ ...defaults, ...fields })) {
    if (typeof value === 'string') form.append(name, value);
    else if (value) form.append(name, new Blob([new Uint8Array(value)]), 'photo.jpg');
  }
  return form;
}

/** The bytes of a scan form, for a sender that splits them or sends them many times. */
export async function encodeScanForm(
  fields: ScanFields,
): Promise<{ headers: Record<string, string>; body: Buffer<ArrayBuffer> }> {
  const encoded = new Response(buildScanForm(fields));
  return {
    headers: Object.fromEntries(encoded.headers),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

export async function fetchJson<Body>(url: string, init?: RequestInit): Promise<HttpResult<Body>> {
  const response = await fetch(url, init);
  return { status: response.status, body: (await response.json()) as HttpResult<Body>['body'] };
}

export function buildJsonRequest(method: 'POST' | 'PUT', body: unknown): RequestInit {
  return { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

export function postScan(
  serverUrl: string,
  fields: ScanFields,
  init?: RequestInit,
): Promise<HttpResult<IdentifyResponse>> {
  return fetchJson(`${serverUrl}/identify`, {
    method: 'POST',
    body: buildScanForm(fields),
    ...init,
  });
}

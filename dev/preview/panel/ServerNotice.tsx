import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { API_PATH } from '../apiPath';

const RETRY_DELAY_MS = 1000;
const serverStatusSchema = z.object({ isScripted: z.boolean() });

const NOTICES = {
  scripted: {
    title: 'Results are scripted.',
    body: 'No model looks at the photo: two stand-ins replay a recorded reading of the sample. Your own photo gives NOT SURE unless you set both calls.',
  },
  live: {
    title: 'Results are real.',
    body: 'Each check sends the photo to Anthropic and OpenAI with the keys in .env. The stand-in controls have no effect.',
  },
  unreachable: {
    title: 'Waiting for the dev server.',
    body: 'npm run dev starts it together with this page.',
  },
};

export function ServerNotice(): ReactElement {
  const [status, setStatus] = useState<keyof typeof NOTICES>('unreachable');

  useEffect(() => {
    let timer: number | undefined;
    function loadStatus(): void {
      fetch(`${API_PATH}/dev/status`)
        .then((response) => response.json())
        .then((json) => setStatus(serverStatusSchema.parse(json).isScripted ? 'scripted' : 'live'))
        .catch(() => (timer = window.setTimeout(loadStatus, RETRY_DELAY_MS)));
    }
    loadStatus();
    return () => clearTimeout(timer);
  }, []);

  return (
    <p className="notice" role="status">
      <b>{NOTICES[status].title}</b> {NOTICES[status].body}
    </p>
  );
}

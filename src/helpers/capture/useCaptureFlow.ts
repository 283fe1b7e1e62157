import { useEffect, useState } from 'react';
import { useServices } from '../app/appContext';
import { createCaptureFlow, type CaptureFlow } from './captureFlow';

/** A flow that lasts as long as the component. Unmounting deletes its draft. */
export function useCaptureFlow(): CaptureFlow {
  const services = useServices();
  const [flow] = useState(() => createCaptureFlow(services));
  useEffect(() => () => void flow.sendEvent({ type: 'reset' }), [flow]);
  return flow;
}

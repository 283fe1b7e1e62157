import { useState, type ReactElement, type SyntheticEvent } from 'react';
import type { PreviewControls } from '../previewControls';
import { DeviceSection } from './DeviceSection';
import { LogSection } from './LogSection';
import { ModelSection } from './ModelSection';
import { PhotoSection } from './PhotoSection';
import { ServerNotice } from './ServerNotice';
import { StoreSection } from './StoreSection';
import { usePreviewState } from './usePreviewState';

export function PreviewPage(): ReactElement {
  const [controls, setControls] = useState<PreviewControls | null>(null);
  const state = usePreviewState(controls);

  function connectToPhone(event: SyntheticEvent<HTMLIFrameElement>): void {
    void event.currentTarget.contentWindow?.preview.then(setControls);
  }

  function runAndReload(actionName: 'uninstallApp' | 'resetPreview'): void {
    state?.runAction(async (phone) => {
      await phone[actionName]();
      location.reload();
    });
  }

  return (
    <main>
      <div className="phone">
        <iframe title="Swarmlens" src="phone.html" onLoad={connectToPhone} />
      </div>
      <aside>
        <header>
          <h1>Swarmlens preview</h1>
          <button onClick={() => location.reload()}>Relaunch</button>
          <button onClick={() => runAndReload('uninstallApp')}>Reinstall</button>
          <button onClick={() => runAndReload('resetPreview')}>Reset everything</button>
        </header>
        <ServerNotice />
        {state?.errorMessage && (
          <p className="notice error" role="alert">
            {state.errorMessage}
          </p>
        )}
        {state && (
          <div className="columns">
            <div>
              <PhotoSection {...state} />
              <ModelSection {...state} />
              <LogSection {...state} />
            </div>
            <div>
              <DeviceSection {...state} />
              <StoreSection {...state} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}

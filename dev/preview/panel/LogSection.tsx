import type { ReactElement } from 'react';
import type { PreviewState } from './usePreviewState';

export function LogSection({ records, runAction }: PreviewState): ReactElement {
  const { openedUrls, appSettingsOpenCount, sharedContents, scheduledNotifications } = records;
  return (
    <section>
      <h2>Links, shares and reminders</h2>
      <ul className="log">
        {scheduledNotifications.map(({ id, title, body, fireAt }) => (
          <li key={id}>
            <b>Reminder for {fireAt.toLocaleString()}</b>
            {`${title}\n${body}\n`}
            <button onClick={() => runAction((controls) => controls.pressNotification())}>
              Tap the notification
            </button>
          </li>
        ))}
        {sharedContents.map(({ title, message, attachments }, index) => (
          <li key={index}>
            <b>Shared: {title}</b>
            {[message, ...attachments.map(({ fileName }) => `Attached: ${fileName}`)].join('\n')}
          </li>
        ))}
        {openedUrls.map((url, index) => (
          <li key={index}>
            <b>Opened a link</b>
            {url}
          </li>
        ))}
        {appSettingsOpenCount > 0 && (
          <li>
            <b>Opened the system settings ({appSettingsOpenCount}×)</b>
          </li>
        )}
      </ul>
    </section>
  );
}

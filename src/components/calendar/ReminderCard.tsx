import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../helpers/app/appContext';
import { useNow } from '../../helpers/app/useNow';
import { useOpenAppSettings } from '../../helpers/app/useOpenAppSettings';
import { describeReminder, formatMonthDay } from '../../helpers/calendar/calendarText';
import { getNextReminder, getNotifiedSeasonYear } from '../../helpers/calendar/getNextReminder';
import type { SpeciesWindow } from '../../types/zone';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

type Props = { windows: SpeciesWindow[] };

/** Renders nothing for a zone without windows. */
export function ReminderCard({ windows }: Props): ReactElement | null {
  const openAppSettings = useOpenAppSettings();
  const { reminder } = useStores();
  const { record, failure } = useStore(reminder);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const now = useNow();
  const nextReminder = getNextReminder(windows, now, getNotifiedSeasonYear(record, now));
  if (!nextReminder) return null;

  function handleChange(isOn: boolean): void {
    setHasSaveFailed(false);
    reminder.setEnabled(isOn).catch(() => setHasSaveFailed(true));
  }

  const isDenied = failure === 'permission_denied';
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={isDenied ? BellOff : Bell}
          tone={isDenied ? 'danger' : 'accent'}
          title={`Remind me on ${formatMonthDay(nextReminder.fireAt)}`}
          description={
            isDenied
              ? 'Notifications off in Settings'
              : describeReminder(nextReminder, windows, now)
          }
          isOn={record.isEnabled && failure === null}
          onChange={handleChange}
        />
        {isDenied && <Button label="Open Settings" variant="text" onPress={openAppSettings} />}
      </RowGroup>
      {(hasSaveFailed || failure === 'schedule_failed') && (
        <Notice
          tone="danger"
          title="Couldn’t update the reminder"
          message="Try the switch again. If your phone is full, free up some space first."
        />
      )}
    </>
  );
}

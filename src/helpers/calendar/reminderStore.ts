import { createStore, type StoreApi } from 'zustand';
import { reminderRecordSchema, type ReminderRecord } from '../../types/reminder';
import type { AppServices, LocalNotification } from '../../types/services';
import { createSerialQueue } from '../storage/serialQueue';
import { createStoredValue } from '../storage/storedValue';
import { formatMonthDay } from './calendarText';
import { getNextReminder, getNotifiedSeasonYear, type NextReminder } from './getNextReminder';
import type { LocationStore } from './locationStore';

/** Scheduling under one ID replaces the previous notification, so there is never a second. */
const NOTIFICATION_ID = 'swarm-reminder';

/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

const DEFAULT_RECORD: ReminderRecord = {
  isEnabled: false,
  scheduled: null,
  notifiedSeasonYear: null,
};

type ReminderState = {
  record: ReminderRecord;
  /** Why the system's schedule does not match `record.isEnabled`. */
  failure: 'permission_denied' | 'schedule_failed' | null;
};

export type ReminderStore = StoreApi<ReminderState> & {
  load(): Promise<void>;
  /** Rejects when the choice cannot be saved. Other failures are reported in `failure`. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Makes the system's schedule match the record, the saved location and the permission. */
  reconcile(): Promise<void>;
  clear(): Promise<void>;
};

function buildNotification({ speciesWindow, opensAt, fireAt }: NextReminder): LocalNotification {
  return {
    id: NOTIFICATION_ID,
    title: 'Termite swarms start in about a week',
    body: `${speciesWindow.commonName} termites fly near you from ${formatMonthDay(opensAt)}. Watch windowsills and lights for wings.`,
    fireAt,
  };
}

function isAwaitingDelivery({ scheduled }: ReminderRecord, now: Date): boolean {
  if (!scheduled) return false;
  const delayMs = now.getTime() - scheduled.fireAtMs;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

export function createReminderStore(
  { clock, notifications, storage }: AppServices,
  locationStore: LocationStore,
): ReminderStore {
  const storedRecord = createStoredValue(storage, 'reminder', reminderRecordSchema);
  const store = createStore<ReminderState>(() => ({ record: DEFAULT_RECORD, failure: null }));
  const enqueue = createSerialQueue();

  async function saveRecord(changes: Partial<ReminderRecord>): Promise<void> {
    const previousRecord = store.getState().record;
    const record = { ...previousRecord, ...changes };
    if (JSON.stringify(record) === JSON.stringify(previousRecord)) return;
    await storedRecord.write(record);
    store.setState({ record });
  }

  async function updateSchedule(): Promise<ReminderState['failure']> {
    const { record } = store.getState();
    const isPermitted = record.isEnabled && (await notifications.permission.isGranted());
    const now = clock.now();
    // Scheduling next year's reminder would replace the one that is about to arrive.
    if (isPermitted && isAwaitingDelivery(record, now)) return null;

    const notifiedSeasonYear = getNotifiedSeasonYear(record, now);
    const windows = locationStore.getState().location?.speciesWindows ?? [];
    const reminder = isPermitted ? getNextReminder(windows, now, notifiedSeasonYear) : null;

    if (reminder) await notifications.schedule(buildNotification(reminder));
    else await notifications.cancel(NOTIFICATION_ID);

    const scheduled = reminder && {
      fireAtMs: reminder.fireAt.getTime(),
      seasonYear: reminder.seasonYear,
    };
    await saveRecord({ scheduled, notifiedSeasonYear });
    return record.isEnabled && !isPermitted ? 'permission_denied' : null;
  }

  async function reconcileSchedule(): Promise<void> {
    store.setState({ failure: await updateSchedule().catch(() => 'schedule_failed' as const) });
  }

  locationStore.subscribe(() => void enqueue(reconcileSchedule));

  return {
    ...store,
    // Queued, because loading the location triggers a reconciliation that needs the record.
    load: () =>
      enqueue(async () => {
        store.setState({ record: (await storedRecord.read()) ?? DEFAULT_RECORD });
      }),
    setEnabled: (isEnabled) =>
      enqueue(async () => {
        if (isEnabled) await notifications.permission.request();
        await saveRecord({ isEnabled });
        await reconcileSchedule();
      }),
    reconcile: () => enqueue(reconcileSchedule),
    clear: () =>
      enqueue(async () => {
        await notifications.cancel(NOTIFICATION_ID);
        await storedRecord.remove();
        store.setState({ record: DEFAULT_RECORD, failure: null });
      }),
  };
}

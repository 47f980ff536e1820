import {Taps} from './Taps';
import {
  LATE_REMINDER_MS,
  type DeviceNotification,
  type Push,
  type PushAccess,
  type Reminder,
} from './types';

/** One long timer would stand still while the computer sleeps. */
const LONGEST_WAIT_MS = 30_000;
const ACCESS: Record<NotificationPermission, PushAccess> = {
  granted: 'allowed',
  denied: 'denied',
  default: 'unasked',
};

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const showing = new Set<Notification>();
const taps = new Taps();

async function readAccess(): Promise<PushAccess> {
  return 'Notification' in window
    ? ACCESS[Notification.permission]
    : 'unavailable';
}

async function show({
  id,
  title,
  body,
  subject,
}: DeviceNotification): Promise<void> {
  // With the tag, several open tabs show it once.
  const notification = new Notification(title, {body, tag: id});
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.report(subject);
  };
}

function stopTimer(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function waitFor(reminder: Reminder): void {
  stopTimer(reminder.id);
  const left = reminder.at - Date.now();
  if (left > 0) {
    const wait = Math.min(left, LONGEST_WAIT_MS);
    timers.set(reminder.id, setTimeout(waitFor, wait, reminder));
  } else if (-left < LATE_REMINDER_MS) {
    // Phones' browsers refuse notifications from a page. The inbox has it.
    show(reminder).catch(() => undefined);
  }
}

/** Reminders show only while the app is open in a tab. */
export const push: Push = {
  readAccess,

  async registerDevice() {
    if ((await readAccess()) === 'unasked')
      await Notification.requestPermission();
    return readAccess();
  },

  show,
  schedule: async reminder => waitFor(reminder),

  cancel: async id => stopTimer(id),

  async cancelAll() {
    [...timers.keys()].forEach(stopTimer);
    showing.forEach(notification => notification.close());
    taps.forget();
  },

  scheduledIds: async () => [...timers.keys()],

  onTap: listener => taps.listen(listener),
};

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import {i18n} from '@/i18n';
import {Taps} from './Taps';
import type {DeviceNotification, Push, PushAccess, Subject} from './types';

const CHANNEL = 'reminders';
const ASKED = 'asked';
const storage = createAsyncStorage('push');
const taps = new Taps();
// On iOS the tap that launched the app comes as an event.
let knowsLaunch = Platform.OS !== 'android';

function reportTap(notification: Notification | undefined): void {
  if (notification?.data) taps.report(notification.data as Subject);
}

async function onEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// notifee wants these set while the bundle loads, before any screen exists.
notifee.onForegroundEvent(event => void onEvent(event));
notifee.onBackgroundEvent(onEvent);

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: CHANNEL,
    name: i18n.t('inbox:reminder.channel'),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
}

async function readAccess(): Promise<PushAccess> {
  const {authorizationStatus: status, android} =
    await notifee.getNotificationSettings();
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (status === AuthorizationStatus.DENIED) {
    // Android says "denied" before the first question too.
    const isUnasked =
      Platform.OS === 'android' && !(await storage.getItem(ASKED));
    return isUnasked ? 'unasked' : 'denied';
  }
  if (await notifee.isChannelBlocked(CHANNEL)) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'inexact'
    : 'allowed';
}

function forNotifee({
  id,
  title,
  body,
  subject,
}: DeviceNotification): Notification {
  return {
    id,
    title,
    body,
    data: subject,
    android: {
      channelId: CHANNEL,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

export const push: Push = {
  readAccess,

  async registerDevice() {
    await createChannel();
    await notifee.requestPermission();
    await storage.setItem(ASKED, 'yes');
    return readAccess();
  },

  async show(notification) {
    await createChannel();
    await notifee.displayNotification(forNotifee(notification));
  },

  async schedule(reminder) {
    await createChannel();
    // Without the permission, Android refuses an exact alarm outright.
    const type =
      (await readAccess()) === 'inexact'
        ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(forNotifee(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      alarmManager: {type},
    });
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  cancelAll() {
    taps.forget();
    return notifee.cancelAllNotifications();
  },

  scheduledIds: () => notifee.getTriggerNotificationIds(),

  openSettings: access =>
    access === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : Linking.openSettings(),

  onTap(listener) {
    // Android gives the same tap again whenever it is asked, to the next user too.
    if (!knowsLaunch)
      void notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    knowsLaunch = true;
    return taps.listen(listener);
  },
};

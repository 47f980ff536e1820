// The real notifee runs here. Only its native module is faked.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const ON = {pushEnabled: true, visitReminders: true, workoutReminders: true};
const VISIT = {
  id: 'visit-1',
  status: 'confirmed',
  actions: [],
  start: '2027-01-11T10:00:00.000Z',
  serviceName: 'Knee rehabilitation',
  specialistName: 'Maya Okafor',
};
const ANA = {status: 'signedIn', userId: 'ana', role: 'patient'};
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

function fakeNativeModule(os: string) {
  const system = {
    status: os === 'ios' ? NOT_DETERMINED : DENIED,
    answer: AUTHORIZED,
    alarm: 1,
    channels: [],
    launchedBy: null,
    pending: new Map(),
  };
  const settings = async () => ({
    authorizationStatus: system.status,
    android: {alarm: system.alarm},
  });
  const remove = async ids => ids.forEach(id => system.pending.delete(id));
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      system.status = system.answer;
      return settings();
    },
    createChannel: async channel => void system.channels.push(channel),
    isChannelBlocked: async () => false,
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      system.pending.set(notification.id, {notification, trigger});
    }),
    getTriggerNotificationIds: async () => [...system.pending.keys()],
    cancelTriggerNotification: id => remove([id]),
    cancelAllNotificationsWithIds: remove,
    cancelAllNotifications: async () => system.pending.clear(),
    getInitialNotification: async () => system.launchedBy,
  };
  return {system, native};
}

function launch(os: string, {system, native} = fakeNativeModule(os)) {
  jest.resetModules();
  const {Platform, NativeModules, DeviceEventEmitter} = require('react-native');
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  const {Observable} = require('@physio/client');
  const {wantedReminders} = require('@/domain/inbox/wantedReminders');
  const reminders = require('./reminders');
  const viewer = new Observable({status: 'unknown'});
  reminders.tieRemindersTo(viewer);
  return {
    ...reminders,
    push: require('@/lib/push').push,
    system,
    native,
    viewer,
    emit: event =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    reconcile: visits =>
      reminders.reconcileReminders('ana', now =>
        wantedReminders({toggles: ON, visits, plans: []}, now),
      ),
    pending: () => [...system.pending.values()],
    times: () =>
      [...system.pending.values()].map(({trigger}) =>
        new Date(trigger.timestamp).toISOString().slice(8, 16),
      ),
  };
}

async function withReminders(os: string) {
  const app = launch(os);
  app.viewer.set(ANA);
  await app.askForPushAccess();
  await app.reconcile([VISIT]);
  return app;
}

const setNow = (time: string) =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
beforeEach(() => setNow('2027-01-06T09:00Z'));

describe.each(['android', 'ios'])('on %s', os => {
  it('check 11: the system holds a reminder for 24 hours before the visit, and a tap opens the visit', async () => {
    const app = await withReminders(os);
    expect(app.times()).toEqual(['10T10:00', '11T09:00']);
    const [{notification}] = app.pending();
    expect(notification).toMatchObject({
      title: 'Appointment in 24 hours',
      body: expect.stringMatching(/11 Jan, 10:00/),
    });
    expect(JSON.stringify(app.pending())).not.toMatch(/Knee|Maya/);

    // The tap comes before any screen listens.
    app.emit({type: 1, detail: {notification}});
    const open = jest.fn();
    app.push.onTap(open);
    expect(open.mock.calls).toEqual([[{kind: 'reminder', refId: VISIT.id}]]);
  });

  it('leaves none behind after a move, a cancellation or the end of the session', async () => {
    const app = await withReminders(os);
    await app.reconcile([{...VISIT, start: '2027-01-12T14:00:00.000Z'}]);
    expect(app.times()).toEqual(['11T14:00', '12T13:00']);
    await app.reconcile([{...VISIT, status: 'cancelled'}]);
    expect(app.times()).toEqual([]);

    await app.reconcile([VISIT]);
    const underWay = app.reconcile([{...VISIT, id: 'visit-2'}]);
    app.viewer.set({status: 'signedOut', expired: true});
    await Promise.all([underWay, app.reconcile([VISIT])]);
    expect(app.times()).toEqual([]);
  });
});

describe('on android only', () => {
  it('tells an unasked user from one who said no, and then schedules nothing', async () => {
    const app = launch('android');
    app.viewer.set(ANA);
    app.system.answer = DENIED;
    expect(await app.push.readAccess()).toBe('unasked');
    expect(await app.push.registerDevice()).toBe('denied');
    await app.reconcile([VISIT]);
    expect(app.times()).toEqual([]);
  });

  it('uses a private channel, and exact alarms only while they are allowed', async () => {
    const {AlarmType, AndroidVisibility} = require('@notifee/react-native');
    const app = await withReminders('android');
    const alarm = () => app.pending()[0].trigger.alarmManager.type;
    expect(app.system.channels[0].visibility).toBe(AndroidVisibility.PRIVATE);
    expect(alarm()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    app.system.alarm = 0;
    await app.reconcile([VISIT]);
    expect(alarm()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);

    // An inexact alarm that is late may still ring.
    setNow('2027-01-10T10:05Z');
    await app.reconcile([VISIT]);
    expect(app.times()).toHaveLength(2);
  });

  it('sets the alarms again once after a launch, and opens the reminder that launched it', async () => {
    const before = await withReminders('android');
    before.system.launchedBy = before.pending()[0];
    const app = launch('android', before);
    app.viewer.set(ANA);
    await app.reconcile([VISIT]);
    await app.reconcile([VISIT]);
    expect(app.native.createTriggerNotification).toHaveBeenCalledTimes(4);
    expect(await new Promise(app.push.onTap)).toMatchObject({refId: VISIT.id});

    const nextUser = jest.fn();
    app.push.onTap(nextUser);
    await app.reconcile([]);
    expect(nextUser).not.toHaveBeenCalled();
  });
});

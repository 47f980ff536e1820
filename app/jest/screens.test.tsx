// The whole app against the real demo. It runs once as iOS and once as Android.
import './nativeModules';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import notifee from '@notifee/react-native';
import {DAY_MS} from '@physio/contract';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Linking,
  Platform,
} from 'react-native';
import scheduler from 'react-native-background-fetch/src/NativeBackgroundFetch';
import {getItem as readKeychain} from 'react-native-sensitive-info';
import {v4 as uuid} from 'uuid';
import {transmit} from '@/api/http/transmit';
import {disk} from './disk';
import {App} from '@/App';
import {signIn, signOut} from '@/store/session';
import {store} from '@/store/store';
import settings from '../app.json';
import {startDemo} from './demoServer';

jest.mock('@/themes/tailwind.css', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.setTimeout(180_000);

let demo;
beforeAll(async () => {
  demo = await startDemo();
  settings.serverUrl = demo.url;
});
afterAll(() => demo.stop());

const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, {name}))[0]);

const queries = () => Object.values(store.getState().api.queries);

/** The screen has its title, and all that it asked for has arrived. */
async function expectScreen(name) {
  await screen.findByRole('heading', {name});
  await waitFor(() =>
    expect(queries().map(query => query.status)).not.toContain('pending'),
  );
  expect(queries().filter(query => query.error)).toEqual([]);
}

const credentialsOf = role => ({
  email: `${role}@demo.test`,
  password: 'physio-demo',
});

/** Calls the server as someone on another device. */
async function elsewhere(role) {
  const {data} = await transmit('login', {body: credentialsOf(role)});
  async function ask(name, request = {}) {
    const reply = await transmit(name, request, data.accessToken);
    expect(reply.error).toBeUndefined();
    return reply.data;
  }
  return {...data, ask};
}

/** A new window, as each system makes one for a link. */
function openWindow(link?: string) {
  const isAndroid = Platform.OS === 'android';
  jest.mocked(Linking.getInitialURL).mockResolvedValue(isAndroid ? link : null);
  render(<App openingLink={isAndroid ? undefined : link} />);
}

async function signInAs(role) {
  AppState.currentState = 'active';
  openWindow();
  await screen.findByLabelText('Password');
  expect(await act(() => signIn(credentialsOf(role)))).toBeNull();
}

async function visitTabs(...names) {
  for (const name of names) {
    await press('tab', new RegExp(`^${name}`));
    await expectScreen(name);
  }
}

/** By the system's own button, where there is one. */
async function goBackTo(name) {
  if (Platform.OS === 'android')
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('button', 'Back');
  await expectScreen(name);
}

afterEach(() => act(signOut));

// It comes first, since nothing may have drawn a screen yet.
test(`a closed app on a locked phone hears news on ${Platform.OS}`, async () => {
  const [patient, specialist] = [
    await elsewhere('patient'),
    await elsewhere('specialist'),
  ];
  const {ticket} = await patient.ask('createNewsTicket', {body: {}});
  const watch = {
    userId: patient.user.id,
    ticket,
    since: new Date().toISOString(),
  };
  await createAsyncStorage('news').setItem('watch', JSON.stringify(watch));
  const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  AppState.currentState = 'background';
  require('../index');

  async function wake() {
    jest.mocked(notifee.displayNotification).mockClear();
    jest.mocked(scheduler.finish).mockClear();
    const event = {taskId: 'refresh', timeout: false};
    if (Platform.OS === 'android') await headless.mock.calls[0][1]()(event);
    else DeviceEventEmitter.emit('fetch', event);
    await waitFor(() =>
      expect(scheduler.finish).toHaveBeenCalledWith('refresh'),
    );
    return jest
      .mocked(notifee.displayNotification)
      .mock.calls.map(([it]) => it);
  }

  const start = new Date(Date.now() + 3 * DAY_MS);
  start.setUTCHours(2, 0, 0, 0);
  const {id} = await specialist.ask('book', {
    body: {
      clientId: uuid(),
      patientId: patient.user.id,
      serviceId: (await specialist.ask('listMyServices')).items.find(
        service => !service.archived,
      ).id,
      start: start.toISOString(),
      outsideHours: true,
    },
  });
  expect(await wake()).toMatchObject([{title: 'Appointment booked for you'}]);
  const reminders = jest
    .mocked(notifee.createTriggerNotification)
    .mock.calls.map(([reminder]) => reminder.id);
  const ofVisit = reminders.filter(reminder => reminder.includes(id));
  expect(ofVisit).toHaveLength(2);

  jest
    .mocked(notifee.getTriggerNotificationIds)
    .mockResolvedValueOnce(reminders);
  jest.mocked(notifee.cancelTriggerNotification).mockClear();
  await specialist.ask('changeAppointment', {
    params: {id},
    body: {status: 'cancelled'},
  });
  const threads = await specialist.ask('listThreads', {
    query: {otherUserId: patient.user.id},
  });
  await specialist.ask('sendMessage', {
    params: {id: threads.items[0].id},
    body: {clientId: uuid(), text: 'Sorry about that'},
  });
  const shown = await wake();
  expect(shown.map(({title}) => title)).toEqual([
    'Appointment cancelled',
    'New message',
  ]);
  expect(JSON.stringify(shown)).not.toMatch(
    new RegExp(`Sorry|${specialist.user.displayName}`),
  );
  expect(
    jest.mocked(notifee.cancelTriggerNotification).mock.calls.flat(),
  ).toEqual(ofVisit);
  expect(await wake()).toEqual([]);
  expect(readKeychain).not.toHaveBeenCalled();

  await transmit('logout', {body: {refreshToken: patient.refreshToken}});
  await wake();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test(`a patient's screens on ${Platform.OS}`, async () => {
  await signInAs('patient');
  await visitTabs('Workouts', 'Chat', 'Calendar', 'Search');
  // Who comes first depends on the time of day.
  await press('button', /(therap|orthoped|rheumatolog)ist|osteopath|doctor/i);
  await expectScreen('Specialist');
  await goBackTo('Search');
  await visitTabs('Home');
  await press('button', 'Details');
  await expectScreen('Appointment');
  await goBackTo('Home');
});

test(`a booking link opens with no account on ${Platform.OS}, and again after signing in`, async () => {
  const maya = await elsewhere('specialist');
  const {bookingUrl} = await maya.ask('getSpecialist', {
    params: {id: maya.user.id},
  });
  openWindow(bookingUrl.replace(/^.*\/app\//, 'physiobooking://'));
  await press('radio', /^\d\d?:\d\d/);
  await press('button', 'Continue');
  await screen.findByText('Who is it for?');

  await act(() => signIn(credentialsOf('patient')));
  await expectScreen('Booking');
  await goBackTo('Home');
});

test(`a specialist's screens on ${Platform.OS}`, async () => {
  await signInAs('specialist');
  await visitTabs('Patients', 'Library', 'Services', 'Chat', 'Calendar');
  await press('button', 'Settings');
  await expectScreen('Settings');
  await press('button', 'Calendars');
  await expectScreen('Calendars');
  await goBackTo('Settings');
  await goBackTo('Calendar');

  // The window closes and the JavaScript lives on, as after Back on Android.
  screen.unmount();
  openWindow('physiobooking://settings');
  await expectScreen('Settings');

  for (const name of [
    'visit.ics',
    'rn_image_picker_lib_temp_1.jpg',
    'map tiles',
  ])
    disk.set(`/cache/${name}`, Buffer.alloc(1));
  await act(signOut);
  expect([...disk.keys()]).toEqual(['/cache/map tiles']);
});

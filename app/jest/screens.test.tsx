// The whole app against the real demo. It runs once as iOS and once as Android.
import './nativeModules';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {App} from '@/App';
import {signIn, signOut} from '@/store/session';
import {store} from '@/store/store';
import settings from '../app.json';
import {startDemo} from './demoServer';

jest.setTimeout(180_000);
configure({asyncUtilTimeout: 30_000});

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

async function signInAs(role) {
  render(<App />);
  await screen.findByLabelText('Password');
  const credentials = {email: `${role}@demo.test`, password: 'physio-demo'};
  expect(await act(() => signIn(credentials))).toBeNull();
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

test(`a specialist's screens on ${Platform.OS}`, async () => {
  await signInAs('specialist');
  await visitTabs('Patients', 'Library', 'Services', 'Chat', 'Calendar');
  await press('button', 'Settings');
  await expectScreen('Settings');
  await goBackTo('Calendar');
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  adoptVisitorDrafts,
  changeDrafts,
  draftPhotos,
  drafts,
  giveDraftsTo,
} from './drafts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const survey = {date: '2027-01-06', answers: {pain: 7, description: 'A fa'}};
const storage = createAsyncStorage('drafts');

beforeEach(async () => {
  await giveDraftsTo('ana');
  changeDrafts({survey});
  draftPhotos.set({specialistId: 'maya', uris: ['knee.jpg']});
});

test('a restart gives the same user their answers back', async () => {
  drafts.set({});
  await giveDraftsTo('ana');
  expect(drafts.get().survey).toEqual(survey);
});

test.each([null, 'ben'])('drafts are erased for the user %s', async next => {
  await giveDraftsTo(next);
  expect(drafts.get().survey).toBeUndefined();
  expect(draftPhotos.get().uris).toEqual([]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a screen that closes after sign-out stores nothing', async () => {
  await giveDraftsTo(null);
  changeDrafts({survey});
  expect(await storage.getAllKeys()).toEqual([]);
});

test("release 0.1.0's interrupted workout carries on", async () => {
  const progress = {date: '2027-01-06', index: 1, setsDone: [3, 1]};
  const workout = {planId: 'knee', ...progress};
  await storage.setItem(
    'drafts',
    JSON.stringify({owner: 'ana', survey, workout}),
  );
  await giveDraftsTo('ana');
  expect(drafts.get()).toEqual({
    owner: 'ana',
    survey,
    workouts: {knee: {...progress, at: Date.UTC(2027, 0, 6)}},
  });
});

test('an unreadable draft is dropped', async () => {
  await storage.setItem('drafts', '{"owner":"ana","workouts":1}');
  await giveDraftsTo('ana');
  expect(drafts.get()).toEqual({owner: 'ana'});
});

test.each([
  [59, survey],
  [61, undefined],
])(
  "after %i minutes and a restart, a visitor's answers go to the patient as %j",
  async (minutes, kept) => {
    await giveDraftsTo(null);
    changeDrafts({visited: {path: 'b/abc', at: Date.now() - minutes * 60_000}});
    changeDrafts({survey});
    await giveDraftsTo(null);
    expect(adoptVisitorDrafts('ben')).toBe(true);
    await giveDraftsTo('ben');
    expect(drafts.get().survey).toEqual(kept);
    expect(adoptVisitorDrafts('ana')).toBe(false);
  },
);

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import BlobUtil from 'react-native-blob-util';
import {STALL_MS} from '@/lib/transfers';
import {Downloads} from './Downloads';

// The phone's own video store runs here, on a disk of paths and sizes.
const mockDisk = new Map<string, number>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/docs',
  mkdir: async () => {},
  exists: async path => [...mockDisk.keys()].some(it => it.startsWith(path)),
  readdir: async path =>
    [...mockDisk.keys()].map(it => it.slice(path.length + 1)),
  stat: async path => ({size: mockDisk.get(path)}),
  unlink: async path => mockDisk.delete(path),
  moveFile: async (from, to) => {
    mockDisk.set(to, mockDisk.get(from)!);
    mockDisk.delete(from);
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-blob-util', () => ({config: jest.fn()}));
jest.mock('@/lib/serverAddress', () => ({
  serverAddress: () => 'https://clinic.test',
}));
jest.mock('../session/TokenKeeper', () => ({
  tokenKeeper: {authorised: attempt => attempt('token')},
}));

const CLIP = '/clips/bridge.mp4';
const UPLOAD = '/media/42';
const requests = jest.fn();
const plan = (paths: string[], planId = 'knee') => ({planId, paths});

function serve({
  status = 200,
  type = 'video/mp4',
  bytes = 100,
  midway = (): unknown => undefined,
} = {}) {
  jest.mocked(BlobUtil.config).mockImplementation((({path}) => ({
    fetch: (...request) => ({
      async progress(_, report) {
        requests(...request);
        mockDisk.set(path, bytes);
        report(50, 100);
        await midway();
        const headers = {'Content-Type': type, 'Content-Length': '100'};
        return {info: () => ({status, headers}), text: () => '{}'};
      },
    }),
  })) as never);
}

async function startAs(userId: string) {
  const downloads = new Downloads();
  await downloads.giveTo(userId);
  return downloads;
}

beforeEach(async () => {
  await createAsyncStorage('downloads').clear();
  mockDisk.clear();
  requests.mockClear();
});

it('reports progress, sends the token for uploads only, and plays from disk after a restart', async () => {
  const downloads = await startAs('ana');
  const seen: unknown[] = [];
  serve({midway: () => seen.push(downloads.videos.get())});
  expect(await downloads.save(plan([CLIP, UPLOAD]))).toBe(true);

  expect(seen).toEqual([
    {[CLIP]: 0.5, [UPLOAD]: 0},
    {[CLIP]: 'saved', [UPLOAD]: 0.5},
  ]);
  expect(requests.mock.calls).toEqual([
    ['GET', `https://clinic.test${CLIP}`, {}],
    ['GET', `https://clinic.test${UPLOAD}`, {Authorization: 'Bearer token'}],
  ]);
  expect(await (await startAs('ana')).open(UPLOAD)).toEqual({
    source: {uri: 'file:///docs/videos/ana_media_42.mp4'},
  });
});

it.each([
  ['is cut short', {bytes: 60}],
  ['breaks off', {midway: () => Promise.reject(new Error('reset'))}],
  ['is a sign-in page', {type: 'text/html'}],
  ['is refused', {status: 404}],
])('keeps nothing of a download that %s', async (_, reply) => {
  const downloads = await startAs('ana');
  serve(reply);
  expect(await downloads.save(plan([UPLOAD]))).toBe(false);

  expect(mockDisk.size).toBe(0);
  expect((await downloads.open(UPLOAD))?.source).toEqual({
    uri: `https://clinic.test${UPLOAD}`,
    headers: {Authorization: 'Bearer token'},
  });
});

it('goes on to the next video when one stalls', async () => {
  jest.useFakeTimers();
  const downloads = await startAs('ana');
  let cancel;
  const stalled = new Promise((_, reject) => (cancel = reject));
  serve();
  jest.mocked(BlobUtil.config).mockReturnValueOnce({
    fetch: () => ({progress: () => Object.assign(stalled, {cancel})}),
  } as never);
  void downloads.save(plan([UPLOAD, CLIP]));
  await jest.advanceTimersByTimeAsync(STALL_MS);
  expect(downloads.videos.get()).toEqual({[CLIP]: 'saved'});
  jest.useRealTimers();
});

it("erases a killed download's remains and another user's videos", async () => {
  mockDisk.set('/docs/videos/7f3a.part', 60);
  mockDisk.set('/docs/videos/tom_media_42.mp4', 100);
  expect((await startAs('ana')).videos.get()).toEqual({});
  expect(mockDisk.size).toBe(0);
});

it('keeps a video while a downloaded plan has it, and drops those of an erased plan', async () => {
  const [old, active] = [plan([CLIP, UPLOAD], 'old'), plan([CLIP], 'active')];
  serve();
  const before = await startAs('ana');
  await before.save(old);
  await before.save(active);

  const downloads = await startAs('ana');
  await downloads.discard('old');
  await downloads.keepOnly([old, active]);
  expect([...mockDisk.keys()]).toEqual([
    '/docs/videos/ana_clips_bridge.mp4.mp4',
  ]);
  await downloads.keepOnly([old]);
  expect(mockDisk.size).toBe(0);
});

it("gives release 0.1.0's videos to the plans that have all of theirs", async () => {
  mockDisk.set('/docs/videos/ana_media_42.mp4', 100);
  mockDisk.set('/docs/videos/ana_media_7.mp4', 100);
  const downloads = await startAs('ana');

  await downloads.keepOnly([plan([UPLOAD]), plan([UPLOAD, CLIP], 'hip')]);

  expect(downloads.plans.get()).toEqual([plan([UPLOAD])]);
  expect([...mockDisk.keys()]).toEqual(['/docs/videos/ana_media_42.mp4']);
});

it('erases everything at sign-out, even a video that is on its way', async () => {
  const downloads = await startAs('ana');
  serve();
  await downloads.save(plan([CLIP]));
  serve({midway: () => downloads.giveTo(null)});
  expect(await downloads.save(plan([UPLOAD]))).toBe(false);
  expect(mockDisk.size).toBe(0);
});

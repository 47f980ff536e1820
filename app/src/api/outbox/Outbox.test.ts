import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {hasNetwork} from '@/lib/network';
import {discardPhoto} from '@/lib/photos/store';
import {uploadFiles} from '../media/uploadFiles';
import {deliver as realDeliver} from './deliver';
import {photoItem, withFields, writeItem} from './items';
import {Outbox} from './Outbox';
import {MOST_SERVER_ERRORS} from './verdict';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('../call', () => ({}));
jest.mock('../media/uploadFiles', () => ({uploadFiles: jest.fn()}));
jest.mock('@/lib/network', () => ({hasNetwork: jest.fn()}));
jest.mock('@/lib/photos/store', () => ({
  discardPhoto: jest.fn(async () => {}),
}));

const disk = createAsyncStorage('outbox');
const VISIT = {data: {id: 'visit-1'}};
const failure = (code: string) => ({error: {code, message: `No: ${code}`}});
const UNREACHABLE = failure('unreachable');
const watching = () => true;

const booking = (summary: string, surveyPhotos?: string[]) =>
  writeItem(
    'book',
    {
      body: {
        serviceId: 'service-1',
        start: '2027-01-13T14:30:00Z',
        survey: {
          bodyArea: 'knee',
          onsetDate: '2027-01-01',
          pain: 6,
          description: 'Stairs',
        },
      },
    },
    {summary, surveyPhotos},
  );

const opened: Outbox[] = [];

async function start(userId = 'ana') {
  const deliver = jest.fn().mockResolvedValue(UNREACHABLE);
  const onSettled = jest.fn();
  const endsQuietly = item =>
    item.name === 'sendMessage' || item.files.length > 0;
  const outbox = new Outbox({deliver, onSettled, endsQuietly});
  opened.push(outbox);
  await outbox.open(userId);
  await pass(0);
  deliver.mockClear();
  const states = () =>
    outbox.items.get().map(it => `${it.summary} ${it.status}`);
  const sent = () => deliver.mock.calls.map(([item]) => item.summary);
  return {outbox, deliver, onSettled, states, sent};
}

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(hasNetwork).mockReturnValue(true);
  await disk.clear();
});
afterEach(() => opened.splice(0).forEach(outbox => outbox.close()));

describe('a write that its screen waits for', () => {
  it('is on disk before it is sent, and gone once it is done', async () => {
    const {outbox, deliver, onSettled} = await start();
    let storedWhileSending: string[] = [];
    deliver.mockImplementation(async () => {
      storedWhileSending = await disk.getAllKeys();
      return VISIT;
    });
    const item = booking('A');

    expect(await outbox.send(item, watching)).toEqual({
      clientId: item.clientId,
      status: 'done',
      reply: VISIT.data,
    });
    expect(storedWhileSending).toEqual([`ana/${item.clientId}`]);
    expect(await disk.getAllKeys()).toEqual([]);
    expect(onSettled).toHaveBeenCalledWith(
      expect.objectContaining({reply: VISIT.data}),
      false,
    );
  });

  it('hands over a refusal, but keeps it if the screen has closed', async () => {
    const {outbox, deliver, states} = await start();
    deliver.mockResolvedValue(failure('slot_taken'));

    expect(await outbox.send(booking('A'), watching)).toMatchObject({
      status: 'refused',
      error: {code: 'slot_taken'},
    });
    await outbox.send(booking('B'), () => false);
    expect(states()).toEqual(['B refused']);
  });

  it('is refused, and not sent, when it cannot be stored', async () => {
    const {outbox, deliver} = await start();
    jest.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    expect((await outbox.send(booking('A'), watching)).status).toBe('refused');
    expect(deliver).not.toHaveBeenCalled();
  });
});

describe('waiting writes', () => {
  it('go out in order, and a refused one stays without blocking the rest', async () => {
    const {outbox, deliver, states, sent} = await start();
    for (const name of ['A', 'B', 'C'])
      expect((await outbox.send(booking(name), watching)).status).toBe(
        'queued',
      );
    expect(new Set(sent())).toEqual(new Set(['A']));

    deliver.mockReset().mockResolvedValue(VISIT);
    deliver.mockResolvedValueOnce(failure('slot_taken'));
    outbox.flush();
    await pass(0);

    expect(sent()).toEqual(['A', 'B', 'C']);
    expect(states()).toEqual(['A refused', 'B done', 'C done']);
    expect((await start()).states()).toEqual(states());
  });

  it.each(['unreachable', 'rate_limited', 'internal_error'])(
    'are tried ever later after %s',
    async code => {
      const {outbox, deliver} = await start();
      deliver.mockResolvedValue(failure(code));
      await outbox.send(booking('A'), watching);

      await pass(1000 + 2000 + 3999);
      expect(deliver).toHaveBeenCalledTimes(3);
      await pass(1);
      expect(deliver).toHaveBeenCalledTimes(4);
    },
  );

  it('let others pass once the server has failed on one too often', async () => {
    const {outbox, deliver, states, sent} = await start();
    deliver.mockImplementation(async ({summary}) =>
      summary === 'A' ? failure('internal_error') : VISIT,
    );
    await outbox.send(booking('A'), watching);
    await outbox.send(booking('B'), watching);
    await pass(120_000);

    expect(sent()).toEqual([...Array(MOST_SERVER_ERRORS).fill('A'), 'B']);
    expect(states()).toEqual(['A refused', 'B done']);
  });

  it('survive a kill in mid-request, under the same clientId', async () => {
    const killed = await start();
    killed.deliver.mockReturnValue(new Promise(() => {}));
    const item = booking('A');
    void killed.outbox.send(item, watching);
    await pass(0);

    const {outbox, deliver} = await start();
    await pass(1000);
    expect(deliver.mock.calls[0][0].clientId).toBe(item.clientId);
    expect(outbox.items.get()[0].mayHaveArrived).toBe(true);
  });

  it('know that nothing left a device with no network', async () => {
    const {outbox} = await start();
    jest.mocked(hasNetwork).mockReturnValue(false);
    await outbox.send(booking('A'), watching);
    expect(outbox.items.get()[0].mayHaveArrived).toBe(false);
  });

  it('are never sent once withdrawn', async () => {
    const {outbox, deliver} = await start();
    const {clientId} = await outbox.send(booking('A'), watching);
    await outbox.remove(clientId);
    await pass(60_000);

    expect(deliver).toHaveBeenCalledTimes(1);
    expect(await disk.getAllKeys()).toEqual([]);
  });

  it('show as done when a withdrawal came too late', async () => {
    const {outbox, deliver, states} = await start();
    const {clientId} = await outbox.send(booking('A'), watching);
    deliver.mockImplementation(async () => {
      await outbox.remove(clientId);
      return VISIT;
    });
    await pass(1000);
    expect(states()).toEqual(['A done']);
  });

  it("wait for their user's return, and are erased for anyone else", async () => {
    const {outbox, deliver, states} = await start('ana');
    await outbox.send(booking('A'), watching);
    outbox.close();
    await outbox.open('ana');
    await pass(0);
    expect(states()).toEqual(['A waiting']);

    deliver.mockClear();
    await outbox.open('tom');
    await pass(60_000);
    expect(deliver).not.toHaveBeenCalled();
    expect(await disk.getAllKeys()).toEqual([]);
  });

  it('of an unknown format are left alone until sign-out', async () => {
    await disk.setItem(
      'ana/1',
      JSON.stringify({format: 99, item: booking('A')}),
    );
    await disk.setItem('ana/2', '{cut short');
    const {outbox, states} = await start('ana');
    expect(states()).toEqual([]);
    expect(await disk.getAllKeys()).toHaveLength(2);

    await outbox.wipe();
    expect(await disk.getAllKeys()).toEqual([]);
  });

  it('leave no trace when their answer comes after sign-out', async () => {
    const {outbox, deliver, onSettled, states} = await start();
    deliver.mockImplementation(async () => {
      await outbox.wipe();
      return VISIT;
    });
    await outbox.send(booking('A'), watching);
    await pass(0);

    expect(onSettled).not.toHaveBeenCalled();
    expect(states()).toEqual([]);
    expect(await disk.getAllKeys()).toEqual([]);
  });
});

describe('photos', () => {
  async function refusedBookingWithPhoto() {
    const started = await start();
    const {clientId} = await started.outbox.send(
      booking('A', ['knee.jpg']),
      watching,
    );
    started.deliver.mockResolvedValue(failure('slot_taken'));
    await pass(1000);
    started.deliver.mockReset().mockResolvedValue(VISIT);
    return {...started, clientId};
  }

  it('follow a booking that is sent again for another time', async () => {
    const {outbox, deliver, states, clientId} = await refusedBookingWithPhoto();
    await outbox.retry(clientId, {start: '2027-01-13T15:15:00Z'});
    await pass(0);

    expect(deliver.mock.calls.map(([item]) => item)).toMatchObject([
      {request: {body: {start: '2027-01-13T15:15:00Z', survey: {pain: 6}}}},
      {files: [{uri: 'knee.jpg'}], request: {params: {id: 'visit-1'}}},
    ]);
    expect(states()).toEqual([]);
    expect(discardPhoto).toHaveBeenCalledWith('knee.jpg');
  });

  it('go with a booking that is dismissed', async () => {
    const {outbox, states, clientId} = await refusedBookingWithPhoto();
    await outbox.remove(clientId);

    expect(states()).toEqual([]);
    expect(discardPhoto).toHaveBeenCalledWith('knee.jpg');
  });

  it("survive a kill during their booking's first request", async () => {
    const killed = await start();
    killed.deliver.mockReturnValue(new Promise(() => {}));
    void killed.outbox.send(booking('A', ['knee.jpg']), watching);
    await pass(0);

    const {deliver} = await start();
    deliver.mockResolvedValue(VISIT);
    await pass(1000);
    expect(deliver.mock.calls.map(([item]) => item)).toMatchObject([
      {name: 'book'},
      {files: [{uri: 'knee.jpg'}], appointmentId: 'visit-1'},
    ]);
  });

  it('stay with the form that shows their refusal', async () => {
    const {outbox, deliver, states} = await start();
    deliver.mockResolvedValue(failure('slot_taken'));
    await outbox.send(booking('A', ['knee.jpg']), watching);
    await outbox.send(photoItem('hip.jpg', 'visit-1'), watching);

    expect(states()).toEqual([]);
    expect(discardPhoto).not.toHaveBeenCalled();
  });

  it('are not sent on once withdrawn during their upload', async () => {
    const {outbox, deliver, onSettled} = await start();
    const live = {ask: jest.fn(async () => VISIT)};
    const message = writeItem(
      'sendMessage',
      {params: {id: 'thread-1'}, body: {}},
      {summary: 'A'},
      {mediaId: 'knee.jpg'},
    );
    deliver.mockImplementation((item, withdrawn) =>
      realDeliver(item, live, withdrawn),
    );
    jest.mocked(uploadFiles).mockImplementation(async () => {
      await outbox.remove(message.clientId);
      return {data: {mediaId: 'media-1'}};
    });
    await outbox.add(message);
    await pass(60_000);

    expect(uploadFiles).toHaveBeenCalledTimes(1);
    expect(live.ask).not.toHaveBeenCalled();
    expect(onSettled).not.toHaveBeenCalled();
  });

  it('keep their place before a later save of the same thing', async () => {
    const {outbox, deliver} = await start();
    const save = (summary: string, photoId?: string) =>
      writeItem('putMyProfile', {body: {}}, {summary}, {photoId});
    await outbox.send(save('First', 'me.jpg'), watching);
    await outbox.send(save('Second'), watching);

    const arrived: string[] = [];
    deliver.mockImplementation(async ({summary, files}) => {
      if (files.length) await new Promise(done => setTimeout(done, 5000));
      arrived.push(summary);
      return VISIT;
    });
    await pass(60_000);
    expect(arrived).toEqual(['First', 'Second']);
  });

  it('hold up only their own thread, and only until they are withdrawn', async () => {
    const {outbox, deliver, sent} = await start();
    const message = (summary: string, id: string, mediaId?: string) =>
      writeItem('sendMessage', {params: {id}, body: {}}, {summary}, {mediaId});
    deliver.mockImplementation(({files}, withdrawn) =>
      files.length
        ? new Promise(done =>
            withdrawn.addEventListener('abort', () => done(null)),
          )
        : Promise.resolve(VISIT),
    );
    const photo = message('Photo', 'maya', 'knee.jpg');
    await outbox.add(photo);
    await outbox.add(message('After it', 'maya'));
    await outbox.add(message('Elsewhere', 'tom'));
    await pass(0);
    expect(sent()).toEqual(['Photo', 'Elsewhere']);

    await outbox.remove(photo.clientId);
    await pass(0);
    expect(sent()).toEqual(['Photo', 'Elsewhere', 'After it']);
  });

  it('never hold up another write', async () => {
    const {outbox, deliver} = await start();
    deliver.mockImplementation(({name}) =>
      name === 'attachPhoto' ? new Promise(() => {}) : Promise.resolve(VISIT),
    );
    await outbox.add(photoItem('knee.jpg', 'visit-1'));

    expect((await outbox.send(booking('A'), watching)).status).toBe('done');
  });
});

it('puts added fields in the body, or in the query of a DELETE', () => {
  const note = {summary: ''};
  const removal = writeItem('removeBlock', {params: {id: 'b'}}, note);
  const change = writeItem('setBuffer', {body: {bufferMin: 5}}, note);

  expect(withFields(removal, {clientId: 'c'}).request).toEqual({
    params: {id: 'b'},
    query: {clientId: 'c'},
  });
  expect(withFields(change, {clientId: 'c'}).request).toEqual({
    body: {bufferMin: 5, clientId: 'c'},
  });
});

describe("a fault of the app's own", () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());

  it('in sending one write sets that write aside, and the next goes out', async () => {
    const {outbox, deliver, states} = await start();
    deliver.mockImplementation(async item => {
      if (item.summary === 'A') throw new Error('Broken');
      return VISIT;
    });
    await outbox.add(booking('A'));
    await outbox.add(booking('B'));
    await pass(60_000);
    expect(states()).toEqual(['A refused', 'B done']);
  });

  it('in showing a reply neither repeats the write nor stops the queue', async () => {
    const {outbox, deliver, onSettled, sent} = await start();
    deliver.mockResolvedValue(VISIT);
    onSettled.mockImplementationOnce(() => {
      throw new Error('Broken');
    });
    await outbox.add(booking('A'));
    await outbox.add(booking('B'));
    await pass(60_000);
    expect(sent()).toEqual(['A', 'B']);
  });

  it('anywhere else only delays the queue', async () => {
    const {outbox, deliver, states} = await start();
    deliver.mockResolvedValue(VISIT);
    jest.mocked(hasNetwork).mockImplementationOnce(() => {
      throw new Error('Broken');
    });
    await outbox.add(booking('A'));
    await pass(1000);
    expect(states()).toEqual(['A done']);
  });
});

test('the queue that release 0.1.0 stored goes out whole, with a price in its true unit', async () => {
  const stored = [
    [
      'book',
      {
        body: {
          start: '2027-01-13T14:30:00.000Z',
          expectedPriceMinor: 4800,
          expectedCurrency: 'GBP',
          serviceId: 'service-1',
          survey: {
            bodyArea: 'knee',
            onsetDate: '2027-01-01',
            pain: 6,
            description: 'Stairs',
          },
        },
      },
    ],
    [
      'changeAppointment',
      {
        params: {id: 'visit-1'},
        body: {
          status: 'cancelled',
          expectedStart: '2027-01-11T10:00:00.000Z',
          expectRefund: true,
        },
      },
    ],
    [
      'updateService',
      {
        params: {id: 'service-1'},
        body: {name: 'Visit', priceMinor: 4800, currency: 'GBP'},
      },
    ],
    // Every device gave the rial no decimal places, and ISO 4217 gives it two.
    [
      'createService',
      {body: {name: 'Visit', priceMinor: 9_000_000, currency: 'IRR'}},
    ],
  ];
  for (const [position, [name, request]] of stored.entries()) {
    const item = {
      position,
      status: 'waiting',
      serverErrors: 0,
      mayHaveArrived: false,
      summary: name,
      clientId: `id-${position}`,
      files: [],
      followsUpload: false,
      name,
      request,
    };
    await disk.setItem(
      `ana/${item.clientId}`,
      JSON.stringify({format: 1, item}),
    );
  }
  const {outbox, deliver} = await start();
  deliver.mockResolvedValue(VISIT);
  outbox.flush();
  await pass(0);
  expect(
    deliver.mock.calls.map(([{name, request}]) => [name, request]),
  ).toEqual([
    ...stored.slice(0, 3),
    [
      'createService',
      {body: {name: 'Visit', priceMinor: 900_000_000, currency: 'IRR'}},
    ],
  ]);
});

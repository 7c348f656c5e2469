import {NFC_STEP} from '../../src/nfc';
import {PLATFORMS, createMessage, createPhone} from '../support/nfcPhone';

const read = tag => tag.read();
const write = tag => tag.write(createMessage(100));
const flushTasks = () => jest.advanceTimersByTimeAsync(0);
const getOutcome = promise => promise.catch(error => error);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const COMMON_EXITS = [
  ['an abort', 'cancelled', ({controller}) => controller.abort()],
  [
    'backgrounding',
    'cancelled',
    ({appState}) => appState.setState('background'),
  ],
  ['60 s', 'timeout', () => jest.advanceTimersByTime(60000)],
];
const PLATFORM_EXITS = {
  ios: [
    'a cancel on the system sheet',
    'cancelled',
    ({simulator}) => simulator.cancelSystemSheet(),
  ],
  android: [
    'NFC switched off',
    'disabled',
    ({device}) => device.updateSettings({nfcState: 'off'}),
  ],
};

describe.each(PLATFORMS)('an NFC session on %s', platform => {
  async function startSession(operation, settings) {
    const phone = createPhone(platform, 'blank213', settings);
    const controller = new AbortController();
    const outcome = getOutcome(
      phone.runSession(operation, {signal: controller.signal}),
    );
    await flushTasks();
    return {...phone, controller, outcome};
  }

  async function startWriting() {
    const context = await startSession(write, {commandDelayMs: 10});
    await jest.advanceTimersByTimeAsync(75);
    return context;
  }

  describe.each([...COMMON_EXITS, PLATFORM_EXITS[platform]])(
    'ended by %s',
    (_, code, exit) => {
      test(`rejects as ${code} while waiting`, async () => {
        const context = await startSession(read, {tagFault: 'noTag'});
        exit(context);
        expect(await context.outcome).toMatchObject({
          code,
          uid: null,
          isTagChanged: false,
        });
      });

      test('rejects as lost after a WRITE', async () => {
        const context = await startWriting();
        exit(context);
        expect(await context.outcome).toMatchObject({
          code: 'lost',
          isTagChanged: true,
        });
      });

      test('sends no further command', async () => {
        const context = await startWriting();
        const commandCount = context.simulator.getCommandCount();
        exit(context);
        await jest.advanceTimersByTimeAsync(1000);
        expect(context.simulator.getCommandCount()).toBe(commandCount);
      });

      test('is released for the next one', async () => {
        const context = await startSession(read, {tagFault: 'noTag'});
        exit(context);
        await context.outcome;
        context.appState.setState('active');
        context.device.updateSettings({tagFault: 'none', nfcState: 'on'});
        expect((await context.runSession(read)).tagType).toBe('ntag213');
      });
    },
  );

  test('is released after an abort at any moment of its start', async () => {
    const {runSession, device} = createPhone(platform, 'url');
    for (let tickCount = 0; tickCount < 40; tickCount++) {
      device.updateSettings({tagFault: 'noTag'});
      const controller = new AbortController();
      const outcome = getOutcome(runSession(read, {signal: controller.signal}));
      for (let tick = 0; tick < tickCount; tick++) {
        await Promise.resolve();
      }
      controller.abort();
      await outcome;
      device.updateSettings({tagFault: 'none'});
      expect((await runSession(read)).tagType).toBe('ntag213');
    }
  });

  test('finds no tag with a signal that is already aborted', async () => {
    const {runSession, device} = createPhone(platform, 'url');
    const controller = new AbortController();
    controller.abort();
    await expect(
      runSession(read, {signal: controller.signal}),
    ).rejects.toMatchObject({code: 'cancelled'});
    expect(device.events).toEqual([]);
  });

  test('continues while the app is inactive', async () => {
    const {appState, device, outcome} = await startSession(read, {
      tagFault: 'noTag',
    });
    appState.setState('inactive');
    device.updateSettings({tagFault: 'none'});
    expect((await outcome).tagType).toBe('ntag213');
  });

  test('reports each step of a write once', async () => {
    const onStep = jest.fn();
    await createPhone(platform, 'url').runSession(write, {onStep});
    expect(onStep.mock.calls.flat()).toEqual(Object.values(NFC_STEP));
  });

  test('refuses a second call while one runs', async () => {
    const {runSession} = await startSession(read, {tagFault: 'noTag'});
    await expect(runSession(read)).rejects.toMatchObject({code: 'busy'});
  });

  test('can be looped over a roll of tags', async () => {
    const {runSession} = createPhone(platform, 'stickerRoll', {
      tagDelayMs: 1000,
    });
    const writeRoll = async () => [
      await runSession(write),
      await runSession(write),
      await runSession(write),
    ];
    const statesPromise = writeRoll();
    await jest.advanceTimersByTimeAsync(10000);
    expect(new Set((await statesPromise).map(state => state.uid)).size).toBe(3);
  });

  test('refuses another tag than expectedUid before any command', async () => {
    const {runSession, simulator, storedTag} = createPhone(platform, 'url');
    await expect(
      runSession(write, {expectedUid: '04000000000000'}),
    ).rejects.toMatchObject({code: 'uidMismatch', uid: storedTag.uid});
    expect(simulator.getCommandCount()).toBe(0);
  });

  test('stops when a reconnection finds another tag', async () => {
    const {runSession, simulator, nfcLibrary} = createPhone(platform, 'url');
    simulator.dropSignalAtCommand(0);
    const outcome = runSession(tag => {
      jest
        .spyOn(nfcLibrary.default, 'getTag')
        .mockResolvedValue({id: '04000000000000'});
      return getOutcome(write(tag)).then(() => write(tag));
    });
    await expect(outcome).rejects.toMatchObject({
      code: 'lost',
      isTagChanged: false,
    });
    expect(simulator.getCommandCount()).toBe(1);
  });

  test('rejects as unsupported without a reader', async () => {
    const {outcome} = await startSession(read, {nfcState: 'absent'});
    expect((await outcome).code).toBe('unsupported');
  });

  test('leaves no timer behind', async () => {
    await createPhone(platform, 'clone').runSession(read);
    await flushTasks();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the iOS system sheet', () => {
  async function listSheets(tagId, operation) {
    const {runSession, device} = createPhone('ios', tagId);
    const sheets = new Set();
    device.subscribe(() => {
      const {systemSheet} = device.settings;
      sheets.add(
        systemSheet ? `${systemSheet.status} ${systemSheet.message}` : 'closed',
      );
    });
    await getOutcome(runSession(operation));
    await flushTasks();
    return [...sheets];
  }

  test('shows each step and then the success', async () => {
    expect(await listSheets('url', write)).toEqual([
      'active step:waiting',
      'active step:reading',
      'active step:writing',
      'active step:verifying',
      'active success',
      'success success',
      'closed',
    ]);
  });

  test('shows the message of a failure', async () => {
    expect(await listSheets('readOnly', write)).toContain(
      'error failure:readOnly',
    );
  });

  test('gives a removed tag 2 s to return', async () => {
    const {runSession} = createPhone('ios', 'url', {
      tagFault: 'readRemoval',
      tagDelayMs: 1,
    });
    const outcome = getOutcome(runSession(read));
    await jest.advanceTimersByTimeAsync(2001);
    expect((await outcome).code).toBe('lost');
  });

  test('is requested again while the system is busy', async () => {
    const {runSession, nfcLibrary} = createPhone('ios', 'url');
    jest
      .spyOn(nfcLibrary.default, 'requestTechnology')
      .mockRejectedValueOnce(new nfcLibrary.NfcError.SystemBusy());
    const statePromise = runSession(read);
    await jest.advanceTimersByTimeAsync(500);
    expect((await statePromise).tagType).toBe('ntag213');
  });
});

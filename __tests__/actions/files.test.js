import {getDeviceFiles} from '../../dev/fileSystem.fake';
import {createTestActions, rejectCall} from '../support/createTestActions';

const VIEW_REF = {current: {}};
const UNMOUNTED_VIEW_REF = {current: null};
const TEXT = '{"name":"咖啡"}';
const BYTES = Uint8Array.of(0x50, 0x4b, 0xff, 0x00);
const MINUTE_MS = 60 * 1000;

const listFileUris = device => [...getDeviceFiles(device).keys()];

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));
afterEach(() => jest.useRealTimers());

describe.each([
  ['shareImage', VIEW_REF, 'chengqian-qr-2027-01-10.png', 'image/png'],
  ['shareBackup', TEXT, 'chengqian-backup-2027-01-10.json', 'application/json'],
  ['shareWorkbook', BYTES, 'chengqian-tags-2027-01-10.xlsx', 'spreadsheetml'],
  ['sharePdf', '<p>', 'chengqian-cards-2027-01-10.pdf', 'application/pdf'],
])('%s', (actionName, content, filename, type) => {
  async function shareContent(settings) {
    const {actions, device} = createTestActions(settings);
    return {actions, device, outcome: await actions[actionName](content)};
  }

  test('shares a file named with the local date', async () => {
    const {device, outcome} = await shareContent();

    expect(outcome).toBe('shared');
    expect(device.events.at(-1).detail).toEqual({
      filename,
      type: expect.stringContaining(type),
    });
  });

  test('reports a dismissed sheet', async () => {
    const {outcome} = await shareContent({isPermissionDenied: true});

    expect(outcome).toBe('cancelled');
  });

  test('leaves no file on iOS', async () => {
    const {device} = await shareContent({platform: 'ios'});

    expect(listFileUris(device)).toEqual([]);
  });

  test('leaves only the latest file on Android', async () => {
    const {actions, device} = await shareContent({platform: 'android'});
    await actions.shareBackup(TEXT);

    await actions[actionName](content);

    expect(listFileUris(device)).toEqual([`file:///cache/${filename}`]);
  });

  test('fails when the file cannot be written', async () => {
    const {actions, device} = createTestActions();
    getDeviceFiles(device).set = () => {
      throw new Error('No space left on device.');
    };

    expect(await actions[actionName](content)).toBe('failed');
  });
});

test('sharePdf renders A4 pages', async () => {
  const {actions, device} = createTestActions();

  await actions.sharePdf('<p>');

  expect(device.events[0].detail).toEqual({width: 595, height: 842});
});

test.each(['shareImage', 'saveImage'])(
  '%s fails when the view cannot be captured',
  async actionName => {
    const {actions} = createTestActions();

    expect(await actions[actionName](UNMOUNTED_VIEW_REF)).toBe('failed');
  },
);

describe('saveImage', () => {
  test('adds the image to the photo library', async () => {
    const {actions, device} = createTestActions();

    const outcome = await actions.saveImage(VIEW_REF);

    expect(outcome).toBe('saved');
    expect(device.events).toMatchObject([{type: 'savedImage'}]);
  });

  test('leaves no file', async () => {
    const {actions, device} = createTestActions({platform: 'android'});

    await actions.saveImage(VIEW_REF);

    expect(listFileUris(device)).toEqual([]);
  });

  test('reports a denied permission', async () => {
    const {actions} = createTestActions({isPermissionDenied: true});

    expect(await actions.saveImage(VIEW_REF)).toBe('denied');
  });
});

test('deleteExportedFiles deletes an unshared PDF and keeps other files', async () => {
  const {actions, device, libraries} = createTestActions();
  const {File, Paths} = libraries.fileSystem;
  new File(Paths.cache, 'other.json').write('{}');
  await libraries.print.printToFileAsync({html: '<p>'});

  await actions.deleteExportedFiles();

  expect(listFileUris(device)).toEqual(['file:///cache/other.json']);
});

test.each([
  [9, 1],
  [10, 0],
])(
  'deleteExpiredFiles after %i minutes leaves %i files',
  async (minuteCount, expectedCount) => {
    const {actions, device} = createTestActions({platform: 'android'});
    await actions.shareBackup(TEXT);
    jest.advanceTimersByTime(minuteCount * MINUTE_MS);

    await actions.deleteExpiredFiles();

    expect(listFileUris(device)).toHaveLength(expectedCount);
  },
);

describe('pickFile', () => {
  const OPTIONS = {maxByteCount: 100};
  const createPicker = (size, platform = 'ios') =>
    createTestActions({
      platform,
      pickedFile: {name: 'a.xlsx', bytes: BYTES, size},
    });

  test('reads the name and bytes of a file of exactly maxByteCount', async () => {
    const {actions} = createPicker(100);

    expect(await actions.pickFile(OPTIONS)).toEqual({
      outcome: 'picked',
      name: 'a.xlsx',
      bytes: BYTES,
    });
  });

  test('reads back the text of a shared backup', async () => {
    const {actions} = createTestActions();
    await actions.shareBackup(TEXT);

    expect((await actions.pickFile({...OPTIONS, isText: true})).text).toBe(
      TEXT,
    );
  });

  test('reports a dismissed picker', async () => {
    const {actions} = createTestActions();

    expect(await actions.pickFile(OPTIONS)).toEqual({outcome: 'cancelled'});
  });

  test('refuses a larger file without reading it', async () => {
    const {actions, libraries} = createPicker(101);
    libraries.fileSystem.File.prototype.bytes = rejectCall;

    expect((await actions.pickFile(OPTIONS)).outcome).toBe('fileTooLarge');
  });

  test('fails when the file cannot be read', async () => {
    const {actions, libraries} = createPicker(1);
    libraries.fileSystem.File.prototype.bytes = rejectCall;

    expect(await actions.pickFile(OPTIONS)).toEqual({outcome: 'failed'});
  });

  test.each([1, 101])(
    'deletes the copy of %i bytes that iOS made',
    async size => {
      const {actions, device} = createPicker(size, 'ios');

      await actions.pickFile(OPTIONS);

      expect(listFileUris(device)).toEqual([]);
    },
  );

  test("keeps the user's original on Android", async () => {
    const {actions} = createPicker(1, 'android');
    await actions.pickFile(OPTIONS);

    expect((await actions.pickFile(OPTIONS)).outcome).toBe('picked');
  });
});

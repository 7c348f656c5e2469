import {createTestActions, rejectCall} from '../support/createTestActions';

const VIEW_REF = {current: {}};
const UNMOUNTED_VIEW_REF = {current: null};
const BACKUP_TEXT = '{"name":"咖啡"}';
const MAX_BYTE_COUNT = 100;

describe('shareImage', () => {
  test('shares a PNG file with one extension', async () => {
    const {actions, device} = createTestActions();
    expect(await actions.shareImage(VIEW_REF)).toBe('shared');
    expect(device.events).toEqual([
      {
        type: 'share',
        detail: {filename: 'chengqian-qr.png', type: 'image/png'},
      },
    ]);
  });

  test('reports a dismissed sheet', async () => {
    const {actions} = createTestActions({isPermissionDenied: true});
    expect(await actions.shareImage(VIEW_REF)).toBe('cancelled');
  });

  test('fails when the view cannot be captured', async () => {
    const {actions} = createTestActions();
    expect(await actions.shareImage(UNMOUNTED_VIEW_REF)).toBe('failed');
  });
});

describe('saveImage', () => {
  test('adds the image to the photo library', async () => {
    const {actions, device} = createTestActions();
    expect(await actions.saveImage(VIEW_REF)).toBe('saved');
    expect(device.events).toMatchObject([{type: 'savedImage'}]);
  });

  test('saves once on a double tap', async () => {
    const {actions, device} = createTestActions();
    await Promise.all([
      actions.saveImage(VIEW_REF),
      actions.saveImage(VIEW_REF),
    ]);
    expect(device.events).toHaveLength(1);
  });

  test('reports a denied permission', async () => {
    const {actions} = createTestActions({isPermissionDenied: true});
    expect(await actions.saveImage(VIEW_REF)).toBe('denied');
  });

  test('fails when the view cannot be captured', async () => {
    const {actions} = createTestActions();
    expect(await actions.saveImage(UNMOUNTED_VIEW_REF)).toBe('failed');
  });
});

describe('shareBackup', () => {
  const listCache = ({fileSystem}) =>
    fileSystem.Paths.cache.list().map(file => file.name);

  beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));
  afterEach(() => jest.useRealTimers());

  test('shares a JSON file named with the local date', async () => {
    const {actions, device} = createTestActions();
    expect(await actions.shareBackup(BACKUP_TEXT)).toBe('shared');
    expect(device.events[0].detail).toEqual({
      filename: 'chengqian-backup-2027-01-10.json',
      type: 'application/json',
    });
  });

  test('keeps only the latest backup in the cache', async () => {
    const {actions, libraries} = createTestActions();
    await actions.shareBackup(BACKUP_TEXT);
    jest.setSystemTime(new Date(2027, 0, 11, 12));
    await actions.shareBackup(BACKUP_TEXT);
    expect(listCache(libraries)).toEqual(['chengqian-backup-2027-01-11.json']);
  });

  test('keeps other cache files', async () => {
    const {actions, libraries} = createTestActions();
    const {File, Paths} = libraries.fileSystem;
    new File(Paths.cache, 'other.json').write('{}');
    await actions.shareBackup(BACKUP_TEXT);
    expect(listCache(libraries)).toContain('other.json');
  });

  test('reports a dismissed sheet', async () => {
    const {actions} = createTestActions({isPermissionDenied: true});
    expect(await actions.shareBackup(BACKUP_TEXT)).toBe('cancelled');
  });

  test('fails when the file cannot be written', async () => {
    const {actions, libraries} = createTestActions();
    libraries.fileSystem.File.prototype.write = () => {
      throw new Error('No space left on device.');
    };
    expect(await actions.shareBackup(BACKUP_TEXT)).toBe('failed');
  });
});

describe('pickBackup', () => {
  const createPicker = size =>
    createTestActions({
      pickedFile: {name: 'backup.json', text: BACKUP_TEXT, size},
    });

  test('reads back the text of a shared backup', async () => {
    const {actions} = createTestActions();
    await actions.shareBackup(BACKUP_TEXT);
    expect(await actions.pickBackup(MAX_BYTE_COUNT)).toEqual({
      outcome: 'picked',
      text: BACKUP_TEXT,
    });
  });

  test('reports a dismissed picker', async () => {
    const {actions} = createTestActions();
    expect(await actions.pickBackup(MAX_BYTE_COUNT)).toEqual({
      outcome: 'cancelled',
    });
  });

  test('accepts a file of exactly maxByteCount', async () => {
    const {actions} = createPicker(MAX_BYTE_COUNT);
    expect((await actions.pickBackup(MAX_BYTE_COUNT)).outcome).toBe('picked');
  });

  test('refuses a larger file without reading it', async () => {
    const {actions, libraries} = createPicker(MAX_BYTE_COUNT + 1);
    libraries.fileSystem.File.prototype.text = rejectCall;
    expect(await actions.pickBackup(MAX_BYTE_COUNT)).toEqual({
      outcome: 'fileTooLarge',
    });
  });

  test('fails when the file cannot be read', async () => {
    const {actions, libraries} = createPicker(1);
    libraries.fileSystem.File.prototype.text = rejectCall;
    expect(await actions.pickBackup(MAX_BYTE_COUNT)).toEqual({
      outcome: 'failed',
    });
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteDatabaseAsync, openDatabaseAsync} from 'expo-sqlite';
import {DATABASE_NAME, openDatabase} from '../../src/storage/database';
import {createGroupRepository} from '../../src/storage/groups';
import {createSavedTagRepository} from '../../src/storage/savedTags';
import {createAppProcess} from '../appProcess';
import {createDevice} from '../device';
import {createStandIns} from '../standIns';
import {deployTags} from './deployedTags';
import {trackDatabaseCall, waitForDatabaseIdle} from './pendingTasks';
import {addSampleCollection} from './sampleCollection';

const SETTINGS_KEY = 'previewSettings';
const TRACKED_METHODS = [
  'execAsync',
  'getAllAsync',
  'getFirstAsync',
  'runAsync',
  'withTransactionAsync',
];

async function openTrackedDatabase(name) {
  const connection = await trackDatabaseCall(openDatabaseAsync(name));
  for (const methodName of TRACKED_METHODS) {
    const method = connection[methodName].bind(connection);
    connection[methodName] = (...parameters) =>
      trackDatabaseCall(method(...parameters));
  }
  return connection;
}

async function loadDevice() {
  const storedSettings = JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY));
  const device = createDevice({
    screenSize: '390×844',
    isStorageFailing: false,
    ...storedSettings,
  });
  device.subscribe(() => {
    const settings = {...device.settings, systemSheet: null, pickedFile: null};
    AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  return device;
}

/**
 * Resolves to the preview's phone: stand-ins, with the real SQLite and
 * AsyncStorage. Its settings persist across a reload, and its tags across an app restart.
 */
export async function createSimulatedPhone() {
  const device = await loadDevice();
  const standIns = createStandIns(device);
  const connections = [];
  let appProcess;

  function assertStorageAvailable() {
    if (device.settings.isStorageFailing) {
      throw new Error('SQLite is unavailable: isStorageFailing=true');
    }
  }

  const sqlite = {
    async openDatabaseAsync(name) {
      assertStorageAvailable();
      const connection = await openTrackedDatabase(name);
      const runTransaction = connection.withTransactionAsync.bind(connection);
      connection.withTransactionAsync = async task => {
        assertStorageAvailable();
        await runTransaction(task);
      };
      connections.push(connection);
      return connection;
    },
  };
  const closeConnections = () =>
    Promise.all(
      connections.splice(0).map(connection => connection.closeAsync()),
    );

  /** Runs `edit` in one transaction, because a commit is slow in a browser. */
  async function editStorage(edit) {
    const {crypto} = standIns;
    const database = await openDatabase(sqlite, {crypto});
    await database.write(connection => {
      const runTask = task => task(connection);
      const transaction = {read: runTask, write: runTask};
      return edit({
        savedTags: createSavedTagRepository(transaction, crypto),
        groups: createGroupRepository(transaction),
      });
    });
    await closeConnections();
  }

  return {
    device,
    standIns,
    /** Returns the `libraries` of a new run of the app. */
    startApp() {
      appProcess = createAppProcess({
        ...standIns,
        platform: device.settings.platform,
        sqlite,
        settingsStore: AsyncStorage,
      });
      return appProcess.libraries;
    },
    async stopApp() {
      appProcess.exit();
      // A stopped app's code runs on, and may still be opening the database.
      await waitForDatabaseIdle();
      standIns.nfcLibrary.simulator.resetIosModule();
      await closeConnections();
    },
    addSampleTags: () => editStorage(addSampleCollection),
    addDeployedTags: () =>
      editStorage(storage =>
        deployTags(storage, standIns.nfcLibrary.simulator),
      ),
    /** Deletes what the app stored. The store account keeps its purchase. */
    async uninstallApp() {
      await deleteDatabaseAsync(DATABASE_NAME);
      await AsyncStorage.clear();
      device.updateSettings({isPurchaseSynced: false});
    },
  };
}

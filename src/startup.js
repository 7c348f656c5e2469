import {createServices} from './services';
import {createListeners} from './utils/listeners';

/**
 * @typedef {object} StartupState Empty while the services load.
 * @property {import('./services').Services} [services] Set once they are ready.
 * @property {number} [progress] From 0 to 1, while the database is migrated.
 * @property {Error} [error] Why the last attempt failed.
 */

const startupsByLibraries = new WeakMap();

function createStartup(libraries) {
  const listeners = createListeners();
  let state = {};
  let request = null;

  function setState(nextState) {
    state = nextState;
    listeners.notify();
  }

  async function loadServices() {
    setState({});
    try {
      const onProgress = progress => setState({progress});
      setState({services: await createServices(libraries, {onProgress})});
    } catch (error) {
      request = null;
      setState({error});
    }
  }

  return {
    /** Builds the services, unless they exist or are being built. */
    start() {
      request ??= loadServices();
    },
    /** @returns {StartupState} */
    getState: () => state,
    subscribe: listeners.subscribe,
  };
}

/**
 * Returns the one start-up of `libraries`. Android mounts App again in the same
 * JavaScript runtime when it recreates the activity, and a second set of
 * services would interleave transactions on the one SQLite connection.
 */
export function getStartup(libraries) {
  if (!startupsByLibraries.has(libraries)) {
    startupsByLibraries.set(libraries, createStartup(libraries));
  }
  return startupsByLibraries.get(libraries);
}

/**
 * Returns one run of the app on a simulated phone: the `libraries` for App, and
 * `exit`, which removes the app's listeners as the end of its process would.
 */
export function createAppProcess(phoneLibraries) {
  const subscriptions = [];

  function trackSubscriptions(library, methodName) {
    const trackedLibrary = Object.create(library);
    trackedLibrary[methodName] = (...parameters) => {
      const subscription = library[methodName](...parameters);
      subscriptions.push(subscription);
      return subscription;
    };
    return trackedLibrary;
  }

  return {
    libraries: {
      ...phoneLibraries,
      appState: trackSubscriptions(phoneLibraries.appState, 'addEventListener'),
      billing: trackSubscriptions(phoneLibraries.billing, 'addListener'),
    },
    exit: () => subscriptions.forEach(subscription => subscription.remove()),
  };
}

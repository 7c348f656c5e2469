/** Imitates React Native's AppState. `setState` moves the app between states. */
export function createAppState() {
  const subscriptions = new Set();
  const appState = {
    currentState: 'active',
    addEventListener(type, listener) {
      const subscription = {type, listener};
      subscriptions.add(subscription);
      return {remove: () => subscriptions.delete(subscription)};
    },
    setState(state) {
      appState.currentState = state;
      [...subscriptions]
        .filter(({type}) => type === 'change')
        .forEach(({listener}) => listener(state));
    },
  };
  return appState;
}

import {format} from 'util';

// react-native-modal still uses InteractionManager.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

let messages = [];

function recordMessage(...parameters) {
  const message = format(...parameters);
  if (!message.startsWith(LIBRARY_WARNING)) {
    messages.push(message);
  }
}

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`The test logged to the console:\n${messages.join('\n')}`);
  }
});

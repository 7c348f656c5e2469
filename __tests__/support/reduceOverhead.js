// React's development build captures a stack for each element, and Jest raises
// the depth from Node's default of 10 to 100.
Error.stackTraceLimit = 10;

// React Native's preset makes this a `jest.fn`, which keeps every call.
global.performance.now = Date.now;

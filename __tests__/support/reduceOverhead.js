// React's development build captures a stack for each element, and Jest raises
// the depth from Node's default of 10 to 100.
Error.stackTraceLimit = 10;

// React Native's preset makes this a `jest.fn`, which keeps every call. React
// limits those stacks per second of this clock, and slices renders by it, so a
// constant makes rendering both cheaper and independent of the machine's load.
// Fake timers replace `performance` for all other code.
global.performance.now = () => 0;

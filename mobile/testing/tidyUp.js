import { configure } from '@testing-library/react-native';

// Screens wait for a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// An app never stops retrying, so its timers would outlive the test file.
const timers = new Set();
const { setTimeout: start } = globalThis;
globalThis.setTimeout = Object.assign((...details) => {
  const timer = start(...details);
  timers.add(timer);
  return timer;
}, start);

afterAll(() => {
  globalThis.setTimeout = () => undefined;
  timers.forEach(clearTimeout);
});

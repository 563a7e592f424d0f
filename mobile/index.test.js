import { bench } from './testing/hardware';

jest.mock('./App', () => {
  throw new Error('The screens were loaded');
});

test('a start with no screen defines the background tasks and loads no screen', () => {
  require('./index');
  expect([...bench.phone.parts.tasks.defined.keys()]).toEqual(['track-location', 'wake-at-spots', 'check-for-alerts']);
});

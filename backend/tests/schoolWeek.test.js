import { after, test } from 'node:test';
import { liveTwoWeeks } from '../testing/schoolWeekTests.js';
import { startServerProcess } from '../testing/serverProcess.js';

const server = await startServerProcess();
after(() => server.close());

test('a family hears of what is wrong, and of nothing else', (t) => liveTwoWeeks(t, [server]));

import { after, test } from 'node:test';
import { requirePostgres, startCluster } from '../testing/cluster.js';
import { liveTwoWeeks } from '../testing/schoolWeekTests.js';

requirePostgres();
const cluster = await startCluster();
after(cluster.close);

test('with two processes, a family hears of what is wrong once', (t) => liveTwoWeeks(t, cluster.servers));

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, SECOND } from '@family/rules/time/durations';
import lodash from 'lodash';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';
import { familyWithHome, fixAt, walk } from '../../testing/walking.js';

const POINTS = 20_000;

const server = await startTestApp();
after(() => server.close());

async function countPoints({ id }) {
  const points = server.context.db.read.selectFrom('points').innerJoin('tracks', 'tracks.id', 'trackId');
  return (await points.select('recordedAt').where('userId', '=', id).execute()).length;
}

test("removing a member with a long history lets another family's alert through, and a refusal deletes none", async () => {
  const [heavy, other] = await server.family('Heavy', 'Other');
  const { parent, child } = await familyWithHome(server);
  server.advance(6 * HOUR);
  const points = lodash.times(POINTS, (index) => fixAt(5000, server.now() - (POINTS - index) * SECOND));
  for (const chunk of lodash.chunk(points, 500)) await heavy.upload(chunk);
  await walk(child, 900);

  assert.deepEqual(await heavy.refusal('DELETE', '/me'), [409, 'organiser_stays']);
  assert.deepEqual(await other.refusal('DELETE', `/members/${heavy.id}`), [403, 'forbidden']);
  assert.equal(await countPoints(heavy), POINTS);

  await heavy.ok('PATCH', '/family', { organiserId: other.id });
  const removal = other.ok('DELETE', `/members/${heavy.id}`);
  await until(async () => (await countPoints(heavy)) < POINTS, 'the removal to begin');
  await walk(child, 0);
  assert.ok((await countPoints(heavy)) > 0, 'the alert waited for the whole removal');
  assert.equal((await parent.inbox('spot')).length, 1);
  await removal;
  assert.deepEqual([await countPoints(heavy), await other.cardOf(heavy)], [0, undefined]);
});

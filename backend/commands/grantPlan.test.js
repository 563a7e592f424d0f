import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { DAY } from '@family/rules/time/durations';
import { startServerProcess } from '../testing/serverProcess.js';

const server = await startServerProcess({ BILLING: 'stores' });
after(() => server.close());

const grant = (...args) =>
  promisify(execFile)(process.execPath, [join(import.meta.dirname, 'grantPlan.js'), ...args], {
    env: { ...process.env, ...server.env },
  });

test('the operator grants a family the plan while the server runs, and can end the grant', async () => {
  const [a, b] = await server.family('A', 'B');
  assert.match((await grant(` ${a.credentials.email.toUpperCase()}`, '10')).stdout, /regular plan until/);
  const { plan, billing } = await b.ok('GET', '/billing/status');
  assert.deepEqual([plan.tier, plan.subscriberId, billing], ['regular', null, 'none']);
  assert.equal(Math.round((Date.parse(plan.expiresAt) - Date.now()) / DAY), 10);

  assert.match((await grant(a.credentials.email, '0')).stdout, /free plan/);
  assert.equal((await b.ok('GET', '/spots')).limit, 3);
});

test('a wrong call says what is wrong', async () => {
  await assert.rejects(grant(), { code: 2, stderr: /<e-mail address> <days>/ });
  await assert.rejects(grant('nobody@example.com', '30'), { code: 1, stderr: /No member of a family has the address/ });
  await assert.rejects(grant('nobody@example.com', 'many'), { code: 1, stderr: /Days must be from 0/ });
});

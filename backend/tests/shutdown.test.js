import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { startServerProcess } from '../testing/serverProcess.js';
import { until } from '../testing/until.js';
import { familyWithHome, fixAt } from '../testing/walking.js';
import { startWorkload } from '../testing/workload.js';

const skip = process.platform === 'win32' && 'Windows has no signal that a process can handle';
// A stored upload is logged only at this level.
const server = await startServerProcess({ LOG_LEVEL: 'debug' });
after(() => server.close());

/** Resolves once the server has begun on the request and waits for its body. */
async function beginUpload({ token }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const upload = request(`${server.url}/api/locations`, { method: 'POST', headers });
  await once(upload, 'continue');
  return upload;
}

test(
  'a shutdown finishes the request under way, takes no new ones, and sends sockets off to reconnect',
  { skip },
  async () => {
    const { parent, child } = await familyWithHome(server);
    const { socket } = await server.listen(parent);
    const upload = await beginUpload(child);

    const [dropped, exited] = [once(socket, 'disconnect'), once(server.child, 'close')];
    server.child.kill('SIGTERM');
    assert.equal((await dropped)[0], 'transport close');
    await until(
      () =>
        server.nobody.call('GET', '/health').then(
          () => false,
          () => true,
        ),
      'the listener to close',
    );
    server.child.kill('SIGINT');
    const [response] = await once(upload.end(JSON.stringify({ points: [fixAt(10, server.now())] })), 'response');

    assert.equal((await json(response)).accepted, 1);
    assert.deepEqual(await exited, [0, null]);
    assert.match(server.output, /POST \/api\/locations/);
    await server.start();
    assert.notEqual((await parent.cardOf(child)).location, null);
  },
);

test('a request that never ends cannot keep the server from stopping', { skip }, async () => {
  const [member] = await server.family('Mum');
  const cutOff = once(await beginUpload(member), 'error');
  await server.stop('SIGTERM');
  assert.equal(server.child.exitCode, 0);
  assert.equal((await cutOff)[0].code, 'ECONNRESET');
  await server.start();
});

test('a shutdown under load fails no request that it has begun', { skip }, async () => {
  const workload = await startWorkload(server, 4);
  await workload.progress(10);
  await server.stop('SIGTERM');
  assert.equal(server.child.exitCode, 0);
  assert.doesNotMatch(server.output, /"level":50/);
  await server.start();
  await workload.stopAndVerify();
  assert.deepEqual(workload.setbacks(), new Set(['offline']));
});

test('a server that cannot start says why in a line', async () => {
  await assert.rejects(startServerProcess({ PORT: server.env.PORT }), /could not start: .*EADDRINUSE/);
});

import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { io } from 'socket.io-client';
import { Client, createFamily, signUp } from './client.js';
import { TEST_SETTINGS, createStorage } from './storage.js';
import { until } from './until.js';

// Below the ports that a system hands out by itself, so no other listener or connection is given one by chance.
const PORTS = [20_000, 32_000];

const binds = (socket) =>
  once(socket, 'listening').then(
    () => true,
    (error) => (['EADDRINUSE', 'EACCES'].includes(error.code) ? false : Promise.reject(error)),
  );

/**
 * A port that stays free while its server starts or restarts. Tests that run side by side each claim theirs by holding
 * the UDP port of that number until they end.
 */
export async function findFreePort() {
  for (;;) {
    const port = randomInt(...PORTS);
    const claim = createSocket('udp4').bind(port, '127.0.0.1').unref();
    const probe = (await binds(claim)) && createServer().listen(port, '127.0.0.1');
    if (probe && (await binds(probe))) {
      await once(probe.close(), 'close');
      return port;
    }
    claim.close();
  }
}

/** `backend/server.js` in a process of its own, with real sockets and a clock that the test can move. */
class ServerProcess {
  #storage;
  #launcher;
  #sockets = [];
  aheadMs = 0;
  output = '';
  nobody = new Client(this);

  constructor(env, storage, launcher) {
    this.#launcher = launcher;
    this.env = env;
    this.url = `http://${env.HOST}:${env.PORT}`;
    this.#storage = storage;
  }

  now = () => Date.now() + this.aheadMs;
  signUp = (email) => signUp(this, email);
  family = (...nicknames) => createFamily(this, nicknames);

  /** After `stop`, it starts again at the same address with the same data. */
  async start() {
    this.output = '';
    const clock = new URL('clock.js', import.meta.url).href;
    const [execPath, ...execArgv] = [...this.#launcher, process.execPath, '--import', clock];
    this.child = fork(new URL('../server.js', import.meta.url), {
      execPath,
      execArgv,
      env: { ...process.env, ...this.env, TEST_CLOCK_AHEAD_MS: this.aheadMs },
      silent: true,
    });
    const keep = (chunk) => (this.output = (this.output + chunk).slice(-500_000));
    this.child.stdout.on('data', keep);
    this.child.stderr.on('data', keep);
    await until(() => this.output.includes('is running at') || this.child.exitCode !== null, 'the server', 120_000);
    if (this.child.exitCode !== null) throw new Error(`The server did not start:\n${this.output}`);
    return this;
  }

  /** By default, as a power cut would. */
  async stop(signal = 'SIGKILL') {
    if (this.child.kill(signal)) await once(this.child, 'exit');
  }

  async advance(advanceMs) {
    this.child.send({ advanceMs });
    [{ aheadMs: this.aheadMs }] = await once(this.child, 'message');
  }

  /** Opens a socket as the member. Returns the list that collects all it hears, with the `socket` on it. */
  async listen({ token }) {
    const socket = io(this.url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
    this.#sockets.push(socket);
    const heard = Object.defineProperty([], 'socket', { value: socket });
    socket.onAny((event, payload) => heard.push({ event, payload }));
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    return heard;
  }

  async close() {
    for (const socket of this.#sockets) socket.close();
    await this.stop();
    await this.#storage.remove();
  }
}

/** `launcher` is a command to run Node under. */
export async function startServerProcess(env = {}, launcher = []) {
  const storage = await createStorage();
  const settings = { ...TEST_SETTINGS, ...storage.env, PORT: await findFreePort(), ...env };
  const server = new ServerProcess(settings, storage, launcher);
  return server.start().catch((error) => server.close().then(() => Promise.reject(error)));
}

// These go through the public address, as a phone does.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { promisify } from 'node:util';
import { LIMITS } from '@family/rules/limits';
import { CLOCK_TOLERANCE_MS } from '@family/rules/stamps';
import { fault, fine, note } from './findings.js';

const PATIENCE_MS = 15_000;
const UPLOAD_PATIENCE_MS = 120_000;
// From a range that is kept for examples, so no proxy could have seen it.
const MADE_UP_ADDRESS = '203.0.113.9';

const call = (url, path, { patienceMs = PATIENCE_MS, ...request } = {}) =>
  fetch(`${url}/api${path}`, { redirect: 'manual', signal: AbortSignal.timeout(patienceMs), ...request });

const CURES = [
  [/ENOTFOUND|EAI_AGAIN/, "Point the name at your home's public address, with your domain's or dynamic DNS provider"],
  [
    /NOT_YET_VALID|HAS_EXPIRED/,
    "Check this computer's clock, then see why no new certificate came: journalctl -u caddy",
  ],
  [/CERT|SSL|TLS|SIGNATURE/, 'Caddy needs ports 80 and 443 forwarded to get a certificate. See: journalctl -u caddy'],
  [
    /./,
    'Start Caddy, and forward ports 80 and 443 to it. Some routers cannot call their own address: try a phone off Wi-Fi',
  ],
];

/** If this finds a fault, the other checks from outside cannot run. */
export async function checkAnswer(url) {
  const response = await call(url, '/health').catch((error) => error);
  if (response instanceof Error) {
    const reason = response.cause?.code ?? response.name;
    return fault(`${url} cannot be reached (${reason})`, CURES.find(([pattern]) => pattern.test(reason))[1]);
  }
  await response.body?.cancel();
  if (!response.headers.has('x-server-time')) {
    const cure = 'Start the server (journalctl -u family says why it stopped), and give the proxy the same PORT';
    return fault(`${url} answers ${response.status}, but not from this server`, cure);
  }
  if (response.ok) return fine(`${url} answers`);
  return fault('The server cannot use its database', 'Free some disk space, or start PostgreSQL');
}

export const checkHttps = async (url) =>
  url.startsWith('https:')
    ? fine('The certificate is trusted')
    : fault('Positions and passwords travel unencrypted', 'Run: npm run setup');

export async function checkSockets(url) {
  const headers = {
    ...{ connection: 'upgrade', upgrade: 'websocket' },
    ...{ 'sec-websocket-version': 13, 'sec-websocket-key': randomBytes(16).toString('base64') },
  };
  const request = (url.startsWith('https:') ? https : http).get(`${url}/socket.io/?EIO=4&transport=websocket`, {
    headers,
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  const { statusCode, socket } = await new Promise((resolve, reject) =>
    request.on('upgrade', resolve).on('response', resolve).on('error', reject),
  );
  socket.destroy();
  if (statusCode === 101) return fine('Live alerts get through');
  const cure = 'Have the proxy pass on the Upgrade and Connection headers';
  return fault(`A socket was refused (${statusCode}), so alerts would be slow`, cure);
}

export async function checkUploads(url) {
  const body = Buffer.alloc(LIMITS.imageBytes + 1024);
  const headers = { 'content-type': 'application/octet-stream' };
  // A proxy may also hang up on a body that it finds too large.
  const { status } = await call(url, '/health/upload', {
    method: 'POST',
    headers,
    body,
    patienceMs: UPLOAD_PATIENCE_MS,
  }).catch((error) => ({ status: error.cause?.code ?? error.name }));
  if (status === 200) return fine('The largest photo gets through');
  if (status === 429) return note('Not tried, since it has just been tried', 'Check again in a minute');
  const cure = 'Let the proxy take bodies of 16 MB: max_size in Caddy, client_max_body_size in nginx';
  return fault(`The largest photo is refused (${status})`, cure);
}

async function readConnection(url) {
  const response = await call(url, '/health/connection', { headers: { 'x-forwarded-for': MADE_UP_ADDRESS } });
  if (!response.ok) throw new Error(`the server answered ${response.status}`);
  return response.json();
}

export async function checkAddresses(url) {
  const { address, forwardedFor, isProxyTrusted } = await readConnection(url);
  const passItOn = "Have the proxy put the caller's address in X-Forwarded-For";
  if (address === MADE_UP_ADDRESS && forwardedFor === MADE_UP_ADDRESS)
    return fault('Callers can make up their address, and so guess freely', passItOn);
  if (isProxyTrusted) return fine("The server sees each caller's own address");
  const hasProxy = url.startsWith('https:');
  const isForwarded = forwardedFor && forwardedFor !== MADE_UP_ADDRESS;
  if (!hasProxy && !isForwarded) return fine('There is no proxy');
  const cure = isForwarded ? `Set TRUSTED_PROXIES=${address}, and restart the server` : passItOn;
  return fault("All callers share the proxy's address, so a stranger can use up everyone's sign-in tries", cure);
}

const isKnownUnsynced = () =>
  promisify(execFile)('timedatectl', ['show', '--property=NTPSynchronized', '--value']).then(
    ({ stdout }) => stdout.trim() === 'no',
    // Not every system has it.
    () => false,
  );

export async function checkClock(url) {
  const { serverTime, clock } = await readConnection(url);
  const cure = "Compare the server's time with a phone's. If it is wrong: sudo timedatectl set-ntp true";
  if (clock === 'ahead') return fault(`It says ${serverTime}, over 30 days after the server last ran`, cure);
  if (clock === 'behind') return fault(`It says ${serverTime}, which is before the server last ran`, cure);
  if (Math.abs(Date.parse(serverTime) - Date.now()) > CLOCK_TOLERANCE_MS) {
    return fault(`It says ${serverTime}, and this computer's says ${new Date().toISOString()}`, cure);
  }
  return (await isKnownUnsynced()) ? note("This computer's clock is not kept in step", cure) : fine(serverTime);
}

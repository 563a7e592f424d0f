import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import difference from 'lodash/difference';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { thisPhone } from '../../testing/phone';
import { startServer } from '../../testing/server';
import { until } from '../../testing/until';
import { WRITES } from '../../testing/writes';

// These are POST only to keep a secret out of the address.
const READS = ['POST /auth/link/preview', 'POST /auth/invite', 'POST /auth/pair/preview', 'POST /families/preview'];
const NOT_CALLED_BY_THE_APP = ['PUT /me/push-token', 'POST /health/upload'];

// Bookkeeping that any request, or none, moves.
const RESTLESS_TABLES = ['serverRuns', 'attempts', 'timers', 'sqlite_sequence'];
const RESTLESS_COLUMNS = ['spotsVersion'];

// Someone who asks again for a mail is sent another, as the first may have gone astray.
const ADDS_AGAIN_TO = { 'POST /auth/link': ['signInLinks'] };

/** For a write whose repeat is meant to replace the first, the columns that may then differ. No row may be added. */
const RENEWED = {
  'POST /family/invite': { families: ['inviteCode', 'inviteKey', 'inviteExpiresAt'] },
  'POST /members/:id/pairing': { pairings: ['id', 'keyHash', 'expiresAt'] },
  'POST /billing/purchase': { families: ['planExpiresAt'], purchases: ['expiresAt', 'checkAt'] },
  'POST /media': { media: ['expiresAt'] },
};

const routeOf = (name) => name.split(',')[0];
const sourcesIn = (folder) =>
  readdirSync(path.join(__dirname, folder), { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .map((file) => readFileSync(path.join(__dirname, folder, file), 'utf8'))
    .join('\n');

let server, phone, database;

/** Every row that the server has stored, as text, apart from what may differ after the write of that name. */
function readEverything(name) {
  const tables = database.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  const rowsOf = (table) => database.prepare(`select * from "${table}"`).all();
  const comparable = (table) =>
    rowsOf(table).map((row) => JSON.stringify(omit(row, RESTLESS_COLUMNS, RENEWED[name]?.[table])));
  return difference(tables, RESTLESS_TABLES, ADDS_AGAIN_TO[name]).flatMap((table) =>
    comparable(table).map((row) => `${table} ${row}`),
  );
}

beforeAll(async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'warn').mockImplementation();
  server = await startServer();
  phone = await thisPhone(server);
  database = new Database(path.join(server.dataDir, 'family.db'));
});
afterEach(async () => {
  await phone.app.endSession();
  // So that nothing of this family's, such as a call for help that repeats, stirs during a later test.
  database.prepare('delete from timers').run();
});
afterAll(() => {
  database.close();
  phone.close();
  return server.stop();
});

test('every route that the app can write to has a case here', () => {
  // The server's own tests hold that folder to its routes.
  const routes = sourcesIn('../../../backend/testing/routes').match(/(?<=^ {2}')(POST|PUT|PATCH|DELETE) [^']+/gm);
  const covered = uniq(Object.keys(WRITES).map(routeOf));
  expect([...covered, ...READS, ...NOT_CALLED_BY_THE_APP].sort()).toEqual(routes.sort());
  expect(NOT_CALLED_BY_THE_APP.filter((route) => sourcesIn('..').includes(route.split(' ')[1]))).toEqual([]);
});

test.each(Object.keys(WRITES))('%s, with its first reply lost, has the result of one write', async (name) => {
  const [mum, kid] = await server.createFamily('Mum', 'Kid');
  await phone.signIn(mum);
  const act = await WRITES[name]({ server, phone, mum, kid });
  const [method, pattern] = routeOf(name).split(' ');

  let afterFirst;
  const { response } = phone.app.http.interceptors;
  const watch = response.use(undefined, (error) => {
    if (error.code === 'offline') afterFirst ??= readEverything(name);
    throw error;
  });
  phone.radio.loseNextReply(new RegExp(`^${method} /api${pattern.replace(/:\w+/g, '[^/]+')}(\\?|$)`));
  try {
    // The queue tries again by itself, and a member who is shown a failure taps again.
    await act().catch(act);
    await until(async () => {
      await phone.app.flushQueue();
      expect(phone.app.getOperations().filter(({ status }) => status !== 'failed')).toEqual([]);
    });
  } finally {
    response.eject(watch);
  }

  expect(afterFirst).toBeDefined();
  const atLast = readEverything(name);
  expect({ added: difference(atLast, afterFirst), lost: difference(afterFirst, atLast) }).toEqual({
    added: [],
    lost: [],
  });
  expect([atLast.length, phone.app.getOperations()]).toEqual([afterFirst.length, []]);
});

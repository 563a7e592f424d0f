import { offsetBy } from '@family/rules/location/geo';
import { addDays, dayIn, startOfDay } from '@family/rules/time/days';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { through } from './cluster.js';
import { addEntry } from './entries.js';
import { until } from './until.js';
import { HOME } from './walking.js';

const ZONE = 'Asia/Tokyo';
const STEP_M = 250;
const STEP_MS = 2 * MINUTE;

/** Metres along one road north of Home. The pool and the friend's house are not spots. */
export const ROAD = { Home: 0, Friend: 750, School: 1500, Pool: 2500, Work: 4000 };

const placeAt = (name) => ({ name, ...offsetBy(HOME, ROAD[name]) });

/** The clock of server processes that share the database `db`. It stops at every timer, as real time would. */
function clockOf(servers, db) {
  const now = () => servers[0].now();
  const nextTimer = () => db.selectFrom('timers').select('dueAt').orderBy('dueAt').limit(1).executeTakeFirst();
  const timersRun = () => until(async () => !((await nextTimer())?.dueAt <= now()), 'the timers');

  async function passUntil(time) {
    await timersRun();
    while (now() < time) {
      const ms = Math.max(0, Math.min(time, (await nextTimer())?.dueAt ?? Infinity) - now());
      await Promise.all(servers.map((server) => server.advance(ms)));
      await timersRun();
    }
  }

  async function restart(downMs = 0) {
    await Promise.all(servers.map((server) => server.stop('SIGTERM')));
    for (const server of servers) server.aheadMs += downMs;
    await Promise.all(servers.map((server) => server.start()));
  }
  return { now, passUntil, restart, pass: (ms) => passUntil(now() + ms) };
}

/** An iPhone: it reports on the way and once on coming to rest, and then nothing. Uploads go to each process in turn. */
function phoneOf(member, servers) {
  let uploads = 0;
  const phone = {
    ...{ member, metres: 0, batteryPct: 80, hasSignal: true, buffer: [] },
    async record(time) {
      const { metres, batteryPct, buffer } = phone;
      buffer.push({ ...offsetBy(HOME, metres), accuracyM: 10, batteryPct, recordedAt: iso(time) });
      await phone.send();
    },
    async send() {
      if (phone.hasSignal) await through(servers[uploads++ % servers.length], member).upload(phone.buffer.splice(0));
    },
  };
  return phone;
}

async function addPlans({ mum, mia, leo }, timeOn) {
  const plan = (title, day, from, to, fields) =>
    addEntry(mum.member, {
      ...{ title, place: placeAt(title), lateAlert: true, timeZone: ZONE, repeat: 'weekly' },
      ...{ start: iso(timeOn(day, from)), end: iso(timeOn(day, to)), ...fields },
    });
  const [miaId, leoId] = [mia.member.id, leo.member.id];
  return {
    school: await plan('School', 0, '08:30', '15:00', { assigneeIds: [miaId, leoId], repeatDays: [1, 2, 3, 4, 5] }),
    swimming: await plan('Pool', 1, '16:00', '17:00', { assigneeIds: [miaId] }),
  };
}

/** Four members at Home on a Sunday night, with school each weekday and swimming on Tuesdays. Day 0 is the Monday. */
export async function startSchoolWeek(servers, db) {
  const clock = clockOf(servers, db);
  const today = dayIn(ZONE, clock.now());
  const monday = addDays(today, 8 - new Date(today).getUTCDay());
  const dateOf = (day) => addDays(monday, day);
  const timeOn = (day, time) => startOfDay(dateOf(day), ZONE) + Date.parse(`1970-01-01T${time}Z`);
  await clock.passUntil(timeOn(0, '00:00') - HOUR);

  const members = await servers[0].family('Mum', 'Dad', 'Mia', 'Leo');
  const [mum, dad, mia, leo] = members.map((member) => phoneOf(member, servers));
  const phones = { mum, dad, mia, leo };
  await mum.member.ok('POST', '/billing/purchase', {});
  for (const name of ['Home', 'School', 'Work']) await mum.member.addSpot(placeAt(name));
  await clock.pass(MINUTE);
  for (const phone of Object.values(phones)) await phone.record(clock.now());

  /** Takes phones along the road together, and leaves them on their way. */
  async function move(party, metres) {
    while (party[0].metres !== metres) {
      await clock.pass(STEP_MS);
      for (const phone of party) {
        phone.metres += Math.sign(metres - phone.metres) * STEP_M;
        await phone.record(clock.now());
      }
    }
  }

  async function go(party, place) {
    await move(party, ROAD[place]);
    await clock.pass(6 * MINUTE);
    for (const phone of party) await phone.record(clock.now());
  }

  const at = (day, time) => clock.passUntil(timeOn(day, time));
  return { ...clock, ...phones, ...(await addPlans(phones, timeOn)), dateOf, at, move, go };
}

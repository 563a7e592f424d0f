import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { offsetBy } from '@family/rules/location/geo';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { tick } from './entries.js';
import { ROAD, startSchoolWeek } from './schoolWeek.js';
import { withStoredData } from './storedData.js';
import { HOME } from './walking.js';
import { openWarnings } from './warnings.js';

async function toSchool({ at, go, mia, leo }, day) {
  await at(day, '08:00');
  await go([mia, leo], 'School');
}

async function fromSchool({ at, go, mia, leo }, day) {
  await at(day, '15:10');
  await go([mia, leo], 'Home');
}

async function goodWeek(week) {
  const { at, go, move, pass, restart, dad, mia, leo } = week;
  await toSchool(week, 0);
  // A tunnel on the way to work.
  await move([dad], 2000);
  await pass(22 * MINUTE);
  await go([dad], 'Work');
  await fromSchool(week, 0);
  await go([dad], 'Home');

  await toSchool(week, 1);
  await at(1, '15:10');
  await go([leo], 'Home');
  await go([mia], 'Pool');
  await at(1, '17:05');
  // A night at a friend's house, outside every spot, with a phone that sends nothing.
  await go([mia], 'Friend');

  // A holiday.
  await tick(week.mum.member, week.school, { date: week.dateOf(2), status: 'skipped' });
  await at(2, '11:00');
  await go([mia], 'Home');

  // The server is down from when they are on their way until after school has begun.
  await at(3, '08:00');
  await move([mia, leo], 750);
  const downAt = week.now();
  for (const phone of [mia, leo]) {
    phone.hasSignal = false;
    for (const step of [1, 2, 3])
      await Object.assign(phone, { metres: 750 + 250 * step }).record(downAt + step * 2 * MINUTE);
  }
  await restart(HOUR);
  await pass(2 * MINUTE);
  for (const phone of [mia, leo]) await Object.assign(phone, { hasSignal: true }).send();
  await fromSchool(week, 3);

  await toSchool(week, 4);
  await fromSchool(week, 4);
  await at(7, '07:00');
}

// Each stops at the warning, and returns what then leads to its all-clear.
const BAD_DAYS = {
  'a dead phone on the way': {
    told: [/^Leo's phone has gone silent\. Last seen near .+ 15:1\d, battery 80%$/, /^Leo's phone is back 17:0\d$/],
    async live(week) {
      const { at, go, move, mia, leo } = week;
      await toSchool(week, 7);
      await at(7, '15:10');
      await move([mia, leo], 750);
      await go([mia], 'Home');
      await at(7, '17:00');
      return () => Object.assign(leo, { metres: ROAD.Home }).record(week.now());
    },
  },
  'a no-show': {
    told: [
      /^No sign of Mia at Pool for 16:00\. Last seen at School 08:1\d, battery 80%$/,
      /^Mia arrived at Pool 16:5\d$/,
    ],
    async live(week) {
      const { at, go, mia, leo } = week;
      await toSchool(week, 8);
      await at(8, '15:10');
      await go([leo], 'Home');
      await at(8, '16:45');
      return () => go([mia], 'Pool').then(() => go([mia], 'Home'));
    },
  },
  'a late arrival': {
    told: [/^Leo has not arrived at School for 08:30$/, /^Leo arrived at School 08:4\d$/],
    async live(week) {
      const { at, go, move, mia, leo } = week;
      await at(9, '08:00');
      await go([mia], 'School');
      await at(9, '08:33');
      await move([leo], 1000);
      return () => go([leo], 'School').then(() => fromSchool(week, 9));
    },
  },
  'a flat battery': {
    told: [/^Mia's battery is at 10%$/, /^Mia's phone is charged to 80%$/],
    async live(week) {
      const { at, mia } = week;
      await toSchool(week, 10);
      mia.batteryPct = 10;
      await fromSchool(week, 10);
      return () => at(10, '19:00').then(() => Object.assign(mia, { batteryPct: 80 }).record(week.now()));
    },
  },
  'a call for help with no network': {
    told: [/^Mia needs help.*Pressed at 15:00$/, /^Mia is safe/],
    async live(week) {
      const { at, pass, mia } = week;
      await toSchool(week, 11);
      await at(11, '15:00');
      const [path, pressedAt] = [`/check-ins/${randomUUID()}`, iso(week.now())];
      const point = { ...offsetBy(HOME, ROAD.School), accuracyM: 10, recordedAt: pressedAt };
      await pass(20 * MINUTE);
      const send = () => mia.member.ok('PUT', path, { kind: 'help', point, pressedAt });
      // The first reply is lost.
      await send().then(send);
      await pass(5 * MINUTE);
      return () => mia.member.ok('POST', `${path}/end`, {});
    },
  },
};

/** All that a reader has been told, oldest first, apart from arrivals, departures, joins and changes to their plans. */
async function warningsTo({ member }) {
  const alerts = [];
  let cursor = '';
  do {
    const page = await member.ok('GET', `/notifications?cursor=${cursor}`);
    alerts.unshift(...page.notifications.reverse());
    cursor = page.nextCursor;
  } while (cursor);
  return alerts.filter(({ data }) => !['spot', 'family', 'entry'].includes(data.kind)).map(({ body }) => body);
}

/** Lives a good week and then a bad one, as subtests of `t`, on server processes that share one database. */
export const liveTwoWeeks = (t, servers) =>
  withStoredData(servers[0], async (db) => {
    const week = await startSchoolWeek(servers, db);
    const { mum, dad, mia, leo } = week;
    await t.test('a week with a holiday, a tunnel, still phones and an hour of downtime gives no warning', async () => {
      await goodWeek(week);
      assert.deepEqual(await Promise.all([mum, dad, mia, leo].map(warningsTo)), [[], [], [], []]);
      assert.ok((await mum.member.inbox('spot')).length > 30);
    });

    for (const [day, { told, live }] of Object.entries(BAD_DAYS)) {
      await t.test(`${day} gives one warning and, after a restart, one all-clear`, async () => {
        const before = (await warningsTo(mum)).length;
        async function expectTold(patterns) {
          await week.pass(0);
          for (const bodies of [await warningsTo(mum), await warningsTo(dad)]) {
            assert.equal(bodies.length, before + patterns.length, bodies.join('\n'));
            patterns.forEach((pattern, index) => assert.match(bodies[before + index], pattern));
          }
        }
        const putRight = await live(week);
        await expectTold(told.slice(0, 1));
        await week.restart();
        await putRight();
        await expectTold(told);
        assert.deepEqual(await openWarnings(mum.member), []);
      });
    }
  });

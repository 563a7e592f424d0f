import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { DateTime } from 'luxon';
import { loadEntries, restart } from '../../testing/entries';
import { setUpHousehold } from '../../testing/household';
import { carryTo } from '../../testing/system';
import { until } from '../../testing/until';

const home = setUpHousehold(() => ({ ...loadEntries(), ...require('./reminders') }));

const pendingTitles = (phone) => [...phone.parts.notifications.scheduled.values()].map(({ content }) => content.title);

async function planForKid(title) {
  const start = new Date(home.time.now() + 5 * HOUR).toISOString();
  const id = randomUUID();
  await home.mum.api.put(`/entries/${id}`, { title, start, assigneeIds: [home.kid.id], alertMinutes: 30 });
  return id;
}

test('with no screen open, reminders follow what others plan and delete, and outlast a check with no network', async () => {
  const phone = await home.phoneOf(home.kid);
  const swim = await planForKid('Swim');
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual(['Swim']);

  await planForKid('Judo');
  await home.mum.api.delete(`/entries/${swim}`);
  phone.setSignal(false);
  await restart(phone);
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual(['Swim']);

  phone.setSignal(true);
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual(['Judo']);
});

test('a reminder that the system is late with is kept, but not one whose plan was brought forward', async () => {
  const phone = await home.phoneOf(home.kid);
  const swim = await planForKid('Swim');
  await phone.app.refreshReminders();
  await home.time.pass(4 * HOUR + 40 * MINUTE);
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual(['Swim']);

  await home.mum.api.put(`/entries/${swim}`, { start: new Date(home.time.now()).toISOString() });
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual([]);
});

test('a phone in a pocket reminds of just what is planned: made, moved, skipped, handed on, ticked, and as the clocks change', async () => {
  // London's clocks go forward on the 30th.
  const march = (day, clock) => DateTime.fromISO(`2031-03-${day}T${clock}`, { zone: 'Europe/London' }).toUTC().toISO();
  await home.time.skipTo(Date.parse(march(25, '08:00')));
  const [mum, kid] = await home.server.createFamily('Mum', 'Kid');
  const phone = await home.phoneOf(kid);
  await phone.app.setSharing(true);
  const id = randomUUID();
  const changeDate = (day, fields) => mum.api.put(`/occurrences/${id}`, { date: `2031-03-${day}`, ...fields });
  const toMinute = (time) => new Date(Math.round(time / MINUTE) * MINUTE).toISOString();
  const scheduled = () =>
    [...phone.parts.notifications.scheduled.values()].map(({ trigger }) => toMinute(trigger.date));
  let metres = 0;

  /** The app is killed, and only the location task ever wakes it. */
  async function expectAfter(change, times) {
    phone.kill();
    await change();
    await home.time.pass(2 * MINUTE);
    await until(async () =>
      expect((await kid.api.get('/notifications/unacknowledged')).data.notifications).not.toEqual([]),
    );
    await home.time.pass(10 * MINUTE);
    await carryTo(phone, offsetBy({ lat: 35, lng: 135 }, (metres += 500)));
    expect(scheduled().sort()).toEqual(times);
  }

  const practice = { title: 'Piano', due: march(26, '17:00'), timeZone: 'Europe/London', alertMinutes: 30 };
  const rule = { repeat: 'daily', repeatUntil: '2031-03-30', assigneeIds: [kid.id] };
  const [wed, thu, fri, sat, sun] = [26, 27, 28, 29, 30].map((day) => march(day, '16:30'));
  const movedThu = march(27, '18:30');
  expect(sun).toBe('2031-03-30T15:30:00.000Z');
  await expectAfter(() => mum.api.put(`/entries/${id}`, { ...practice, ...rule }), [wed, thu, fri, sat, sun]);
  await expectAfter(() => changeDate(27, { due: march(27, '19:00') }), [wed, movedThu, fri, sat, sun]);
  await expectAfter(() => changeDate(28, { status: 'skipped' }), [wed, movedThu, sat, sun]);
  await expectAfter(() => changeDate(29, { assigneeIds: [mum.id] }), [wed, movedThu, sun]);
  await expectAfter(() => changeDate(26, { status: 'done' }), [movedThu, sun]);

  phone.kill();
  await home.time.skipTo(Date.parse(march(30, '16:31')));
  await phone.parts.notifications.showDue();
  const fired = phone.parts.notifications.shown.filter(({ data }) => data.kind === 'reminder');
  expect(fired.map(({ data }) => data.date).sort()).toEqual(['2031-03-27', '2031-03-30']);
});

test('a birthday that is most of a year away has its reminder', async () => {
  const phone = await home.phoneOf(home.kid);
  const start = new Date(home.time.now() - 48 * HOUR).toISOString().slice(0, 10);
  await home.kid.api.put(`/entries/${randomUUID()}`, { title: 'Gran', start, repeat: 'yearly', alertMinutes: 0 });
  await phone.app.refreshReminders();
  expect(pendingTitles(phone)).toEqual(['Gran']);
});

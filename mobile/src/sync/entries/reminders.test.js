import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { loadEntries, restart } from '../../../testing/entries';
import { setUpHousehold } from '../../../testing/household';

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

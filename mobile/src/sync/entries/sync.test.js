import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { entryOn, filesIn, loadEntries, occurrencesOn, restart, settle } from '../../../testing/entries';
import { setUpHousehold } from '../../../testing/household';
import { until } from '../../../testing/until';

const home = setUpHousehold(loadEntries);
const BINS = { type: 'todo', title: 'Bins', due: '2130-05-01', allDay: true };

const putOnServer = async (fields, id = randomUUID()) =>
  (await home.mum.api.put(`/entries/${id}`, fields)).data.entry.id;
const onServer = async (id) => (await home.mum.api.get(`/entries/${id}`)).data.entry;
const occurrenceOn = (phone) => occurrencesOn(phone, BINS.due)[0];

async function syncedPhone(member = home.kid) {
  const phone = await home.phoneOf(member);
  await phone.app.pullChanges();
  return phone;
}

test('an open app follows what others add, edit, tick and delete', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.goLive();
  const id = await putOnServer(BINS);
  await until(() => expect(entryOn(phone, id)).toMatchObject({ title: 'Bins', sync: null }));
  await home.mum.api.put(`/occurrences/${id}`, { status: 'done' });
  await until(() => expect(occurrenceOn(phone)).toMatchObject({ status: 'done', doneBy: home.mum.id }));

  phone.setSignal(false);
  await home.mum.api.delete(`/entries/${id}`);
  phone.setSignal(true);
  await until(() => expect(entryOn(phone, id)).toBeUndefined());
});

test('a cold start with no network shows the saved calendar, with unsent changes marked', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  phone.setSignal(false);
  await phone.app.reviseEntry(id, { note: 'The green one' });
  await phone.app.setOccurrenceStatus(occurrenceOn(phone), 'done');
  await restart(phone);

  expect(phone.app.getView().isReady).toBe(true);
  expect(entryOn(phone, id)).toMatchObject({ title: 'Bins', note: 'The green one', sync: { status: 'pending' } });
  expect(occurrenceOn(phone)).toMatchObject({ status: 'done', doneBy: home.kid.id, sync: { status: 'pending' } });

  phone.setSignal(true);
  await settle(phone);
  expect(entryOn(phone, id)).toMatchObject({ ...(await onServer(id)), note: 'The green one', sync: null });
  expect(occurrenceOn(phone)).toMatchObject({ status: 'done', sync: null });
});

test('an empty calendar is ready at a cold start too', async () => {
  const phone = await syncedPhone();
  await restart(phone);
  expect(phone.app.getView().isReady).toBe(true);
});

test('a first pull of several pages shows nothing until it is whole', async () => {
  const MORE_THAN_A_PAGE = 501;
  for (let count = 0; count < MORE_THAN_A_PAGE; count++) await putOnServer(BINS);
  const phone = await home.phoneOf(home.kid);
  const sizes = new Set();
  phone.app.useReplica.subscribe(() => sizes.add(phone.app.getView().entries.size));
  await phone.app.pullChanges();
  expect([...sizes]).toEqual([0, MORE_THAN_A_PAGE]);
});

test('a change never flickers back while it is being sent', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  const titles = new Set();
  const stop = phone.app.onEntriesChange(() => titles.add(entryOn(phone, id).title));
  await phone.app.reviseEntry(id, { title: 'Recycling' });
  await settle(phone);
  stop();
  expect([...titles]).toEqual(['Recycling']);
});

test('an offline edit counts at its own time, and touches only its own fields', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  phone.setSignal(false);
  await phone.app.reviseEntry(id, { title: 'From the phone', note: 'Only here' });
  await home.time.pass(10 * MINUTE);
  await putOnServer({ title: 'Later', points: 20 }, id);
  phone.setSignal(true);
  await settle(phone);
  expect(entryOn(phone, id)).toMatchObject({ title: 'Later', note: 'Only here', points: 20 });
});

test('an edit beats what its member saw, even if the clock is set back with no network', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  phone.setSignal(false);
  await phone.app.reviseEntry(id, { title: 'First' });
  home.time.setPhoneClockOutBy(-5 * HOUR);
  await phone.app.reviseEntry(id, { title: 'Second' });
  phone.setSignal(true);
  await settle(phone);
  expect((await onServer(id)).title).toBe('Second');
});

test('changes to an entry that was deleted meanwhile go quietly', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  phone.setSignal(false);
  await phone.app.reviseEntry(id, { title: 'Too late' });
  await phone.app.setOccurrenceStatus(occurrenceOn(phone), 'done');
  await home.mum.api.delete(`/entries/${id}`);
  phone.setSignal(true);
  await settle(phone);
  expect([entryOn(phone, id), phone.app.getOperations()]).toEqual([undefined, []]);
});

test('a refused entry shows why, blocks nothing, and goes through once it is put right', async () => {
  const phone = await syncedPhone();
  phone.setSignal(false);
  const id = await phone.app.createEntry({ ...BINS, assigneeIds: ['someone-who-left'] });
  await phone.app.reviseEntry(id, { title: 'Recycling' });
  await phone.app.setOccurrenceStatus(occurrenceOn(phone), 'done');
  const other = await phone.app.createEntry({ type: 'todo', title: 'Dishes' });
  phone.setSignal(true);
  await settle(phone);
  expect(entryOn(phone, id).sync).toMatchObject({ status: 'failed', message: 'Choose members of your family' });
  await expect(onServer(id)).rejects.toMatchObject({ status: 404 });
  expect((await onServer(other)).title).toBe('Dishes');

  await phone.app.reviseEntry(id, { assigneeIds: [home.kid.id] });
  await settle(phone);
  expect(await onServer(id)).toMatchObject({ title: 'Recycling', due: BINS.due, assigneeIds: [home.kid.id] });
  expect(occurrenceOn(phone)).toMatchObject({ status: 'done', sync: null, entry: { sync: null } });
});

test('giving up a refused edit restores the entry, and giving up a refused entry removes it', async () => {
  const edited = await putOnServer(BINS);
  const phone = await syncedPhone();
  const wrong = { title: 'Wrong', assigneeIds: ['someone-who-left'] };
  await phone.app.reviseEntry(edited, wrong);
  const created = await phone.app.createEntry({ ...BINS, ...wrong });
  await settle(phone);
  for (const id of [edited, created]) await phone.app.discardEntryChanges(id);
  expect([...phone.app.getView().entries.values()]).toMatchObject([{ id: edited, title: 'Bins', sync: null }]);
});

test('the saved pages are folded together, and one that a kill tore is fetched again', async () => {
  const phone = await syncedPhone();
  for (let count = 0; count < 105; count++) {
    await putOnServer(BINS);
    await phone.app.pullChanges();
  }
  const pages = filesIn(phone, 'documents/entries');
  expect(pages.length).toBeLessThan(10);
  phone.parts.files.files.set(pages.at(-2), Buffer.from('{"entries":[{"id"'));
  await restart(phone);
  expect(phone.app.getView().entries.size).toBe(103);
  await phone.app.pullChanges();
  await restart(phone);
  expect(phone.app.getView().entries.size).toBe(105);
});

test("a full disk costs the saved copy, not the day's use", async () => {
  const phone = await syncedPhone();
  phone.parts.files.isFull = true;
  const id = await putOnServer(BINS);
  await phone.app.pullChanges();
  expect(entryOn(phone, id).title).toBe('Bins');
});

test('a phone that is ahead of a restored server starts again', async () => {
  const id = await putOnServer(BINS);
  const phone = await syncedPhone();
  const { cursor, entries } = phone.app.useReplica.getState();
  const lost = { ...entries.get(id), id: 'lost' };
  phone.app.useReplica.setState({ cursor: cursor + 5, entries: new Map(entries).set(lost.id, lost) });
  await phone.app.pullChanges();
  expect([...phone.app.getView().entries.keys()]).toEqual([id]);
});

test('signing out leaves no entry on the phone', async () => {
  await putOnServer(BINS);
  const phone = await syncedPhone();
  await phone.app.endSession();
  expect([phone.app.getView().entries.size, filesIn(phone, 'documents')]).toEqual([0, []]);
});

test('a refused tick is marked on its own date, and nowhere else', async () => {
  const phone = await home.phoneOf(home.kid);
  const id = await phone.app.createEntry({
    type: 'todo',
    title: 'Bins',
    due: '2130-05-01',
    allDay: true,
    repeat: 'daily',
  });
  await phone.app.setOccurrenceStatus({ entryId: id, date: '2130-05-03' }, 'done');
  await settle(phone);
  expect(occurrencesOn(phone, '2130-05-02', '2130-05-03')).toMatchObject([
    { status: 'open', sync: null },
    { status: 'open', sync: { status: 'failed', message: 'It is too early to tick this date' } },
  ]);
  expect(entryOn(phone, id).refusal).toMatchObject({ date: '2130-05-03' });
  await phone.app.discardEntryChanges(id);
  expect(entryOn(phone, id).refusal).toBeNull();
});

import { changedFields } from '@family/rules/entries/fieldSets';
import { entryOn, loadEntries, occurrencesOn, settle } from '../../../testing/entries';
import { setUpHousehold } from '../../../testing/household';

const home = setUpHousehold(() => ({
  ...loadEntries(),
  ...require('./deleting'),
  ...require('./editor/draft'),
  ...require('./editor/scopes'),
}));

let phone, id;

async function create(fields) {
  phone = await home.phoneOf(home.mum);
  id = await phone.app.createEntry({ type: 'plan', title: 'Judo', allDay: true, ...fields });
  await settle(phone);
}

/** Edits as the editor does. */
function edit(scope, date, typed) {
  const entry = entryOn(phone, id);
  const before = phone.app.fieldsOf(phone.app.openDraft(scope, entry, date));
  const draft = { ...before, ...typed };
  return phone.app.saveInScope(scope, { entry, date, before, draft, changes: changedFields(before, draft) });
}

/** What the phone shows of `work` with no network is what it shows once the server has merged it. */
async function expectAfter(work, expected) {
  const shown = () =>
    occurrencesOn(phone, '2130-01-01', '2130-05-31').map(({ start, entry }) => `${start.slice(5)} ${entry.title}`);
  phone.setSignal(false);
  await work();
  expect(shown()).toEqual(expected);
  phone.setSignal(true);
  await settle(phone);
  expect([shown(), phone.app.getOperations()]).toEqual([expected, []]);
}

const on = (day) => ({ start: `2130-${day}`, end: `2130-${day}` });

test('one date, later dates and all dates are edited, and later dates deleted', async () => {
  await create({ ...on('05-01'), repeat: 'weekly' });
  await expectAfter(async () => {
    await edit('date', '2130-05-08', { ...on('05-10'), title: 'Grading' });
    await edit('later', '2130-05-22', on('05-20'));
  }, ['05-01 Judo', '05-10 Grading', '05-15 Judo', '05-20 Judo', '05-27 Judo']);
  await expectAfter(async () => {
    await edit('all', '2130-05-01', { title: 'Karate' });
    await phone.app.deleteDates(entryOn(phone, id), { scope: 'later', date: '2130-05-27' });
  }, ['05-01 Karate', '05-10 Grading', '05-15 Karate', '05-20 Karate']);
  await expectAfter(
    () => phone.app.deleteDates(entryOn(phone, id), { scope: 'later', date: '2130-05-15' }),
    ['05-01 Karate', '05-10 Grading'],
  );
});

test('a repeat on the 31st stays so when it is edited from the end of February', async () => {
  await create({ ...on('01-31'), repeat: 'monthly' });
  await expectAfter(
    () => edit('later', '2130-02-28', { title: 'Rent', repeatUntil: '2130-04-15' }),
    ['01-31 Judo', '02-28 Rent', '03-31 Rent'],
  );
});

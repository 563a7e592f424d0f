import { AsyncLocalStorage } from 'node:async_hooks';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { addPhoto, entryOn, filesIn, loadEntries, occurrencesOn, restart, settle } from '../../../testing/entries';
import { setUpHousehold } from '../../../testing/household';

const home = setUpHousehold(loadEntries);

const DAYS = ['2020-05-01', '2020-05-02', '2020-05-03'];
const CLOCK_ERRORS = [0, 3 * HOUR, -40 * MINUTE];
const PAID_PER_TICK = 10;

const LESSON = {
  ...{ type: 'plan', title: 'Swimming', repeat: 'daily', timeZone: 'Australia/Sydney' },
  ...{ start: `${DAYS[0]}T08:00:00Z`, end: `${DAYS[0]}T08:30:00Z` },
};

const choose = (items, pick) => items[pick % items.length];

/** Each step is given its phone, one of the entries that the phone shows, a number to choose by, and the `story`. */
const STEPS = {
  async create({ app }, _entry, pick, story) {
    const repeat = choose(['none', 'daily'], pick);
    story.created.push(await app.createEntry({ type: 'todo', title: 'New', due: DAYS[0], allDay: true, repeat }));
  },
  async edit({ app }, entry, pick, story) {
    const changes = choose([{ title: `Title ${pick}` }, { note: `Note ${pick}` }, { alertMinutes: pick }], pick);
    await app.reviseEntry(entry.id, changes);
    story.edits[entry.id] = { ...story.edits[entry.id], ...changes };
  },
  move: ({ app }, entry, pick) => entry.repeat === 'none' && app.reviseEntry(entry.id, { due: choose(DAYS, pick) }),
  async changeDate({ app }, _entry, pick, story) {
    const date = choose(DAYS, pick);
    const changes = choose(
      [{ isSkipped: true }, { isSkipped: false }, { note: `Note ${pick}` }, { points: pick % 9 }],
      pick,
    );
    await app.changeDate({ entryId: story.lessonId, date }, changes);
    story.dates[date] = { ...story.dates[date], ...changes };
  },
  async skipRange({ app }, _entry, pick, story) {
    const [dates, isSkipped] = [DAYS.slice(pick % 3), pick % 2 === 0];
    await app.skipRange(story.lessonId, { from: dates[0], to: dates.at(-1), isSkipped });
    for (const date of dates) story.dates[date] = { ...story.dates[date], isSkipped };
  },
  async retime({ app }, _entry, pick, story) {
    const [field, hour] = choose(
      [
        ['start', '07'],
        ['end', '09'],
      ],
      pick,
    );
    story.times[field] = `${DAYS[0]}T${hour}:${10 + (pick % 50)}:00.000Z`;
    await app.reviseEntry(story.lessonId, { [field]: story.times[field] });
  },
  async toggle({ app }, entry, pick, story) {
    const dates = occurrencesOn({ app }, DAYS[0], DAYS.at(-1)).filter(({ entryId }) => entryId === entry.id);
    const occurrence = choose(dates, pick);
    const status = occurrence.status === 'done' ? 'open' : 'done';
    await app.setOccurrenceStatus(occurrence, status);
    story.statuses.set(`${entry.id}/${entry.repeat === 'none' ? '' : occurrence.date}`, status);
  },
  async remove({ app }, entry, _pick, story) {
    await app.removeEntry(entry.id);
    story.deleted.add(entry.id);
  },
  async addImage(phone, entry, _pick, story) {
    const keys = (story.images[entry.id] ??= { kept: new Set(), count: 0 });
    if (keys.count++ < 4) keys.kept.add(await addPhoto(phone, entry.id));
  },
  async removeImage({ app }, entry, pick, story) {
    const image = choose(entry.images, pick);
    if (!image) return;
    await app.removeImage(entry.id, image.key);
    story.images[entry.id].kept.delete(image.key);
  },
  goOffline: (phone) => phone.setSignal(false),
  loseReply: (phone, _entry, pick) => phone.radio.loseNextReply(choose([/PUT/, /DELETE|POST/, /changes/], pick)),
  restart,
  async sync(phone) {
    phone.setSignal(true);
    await phone.app.flushQueue();
    await Promise.allSettled([phone.app.pullChanges()]);
  },
};

const WEIGHTS = {
  changeDate: 4,
  skipRange: 2,
  retime: 3,
  edit: 5,
  toggle: 6,
  sync: 4,
  goOffline: 3,
  create: 2,
  addImage: 2,
  loseReply: 2,
  restart: 2,
};
const stepNames = Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
const steps = fc.array(
  fc.record({ name: fc.constantFrom(...stepNames), who: fc.nat(2), target: fc.nat(99), pick: fc.nat(99) }),
  { minLength: 50, maxLength: 50 },
);

// The phones share this process's `Date`, so each one's error follows its work through promises and timers.
const clockError = new AsyncLocalStorage();
const withClockOf = (who, work) => clockError.run(CLOCK_ERRORS[who], work);

beforeAll(() => {
  Date.now = () => home.time.now() + (clockError.getStore() ?? 0);
});

async function play(script, phones) {
  const story = { created: [], deleted: new Set(), edits: {}, images: {}, statuses: new Map(), dates: {}, times: {} };
  const act = (who, work) => withClockOf(who, () => work(phones[who]));

  for (const pick of [0, 1, 2]) await act(pick, (phone) => STEPS.create(phone, undefined, pick, story));
  story.lessonId = await act(0, ({ app }) => app.createEntry(LESSON));
  for (const who of [0, 1, 2]) await act(who, settle);
  for (const { name, who, target, pick } of script) {
    // A reply that crossed the jump in time would set its phone's clock wrong by that much.
    await Promise.all([0, 1, 2].map((each) => act(each, ({ app }) => app.flushQueue())));
    await home.time.pass(MINUTE);
    const entry = choose(story.created.map((id) => entryOn(phones[who], id)).filter(Boolean), target);
    await act(who, (phone) => STEPS[entry ? name : 'create'](phone, entry, pick, story));
  }
  for (const who of [0, 1, 2, 0, 1]) await act(who, (phone) => STEPS.sync(phone).then(() => settle(phone)));
  return story;
}

async function expectServerToMatch(story, { api }) {
  const { entries } = (await api.get('/entries/changes')).data;
  const { occurrences } = (await api.get(`/occurrences?from=${DAYS[0]}&to=${DAYS.at(-1)}`)).data;
  expect(entries.map(({ id }) => id).sort()).toEqual(
    [story.lessonId, ...story.created].filter((id) => !story.deleted.has(id)).sort(),
  );
  const lesson = entries.find(({ id }) => id === story.lessonId);
  expect(lesson).toMatchObject(story.times);
  for (const [date, own] of Object.entries(story.dates)) {
    expect({ isSkipped: false, ...lesson.exceptions[date] }).toMatchObject(own);
  }
  for (const entry of entries) {
    expect(entry).toMatchObject(story.edits[entry.id] ?? {});
    expect([...entry.imageKeys].sort()).toEqual([...(story.images[entry.id]?.kept ?? [])].sort());
  }
  for (const { entryId, date, status } of occurrences.filter((it) => it.entryId !== lesson.id)) {
    expect(status.replace('missed', 'open')).toBe(
      story.statuses.get(`${entryId}/${date}`) ?? story.statuses.get(`${entryId}/`) ?? 'open',
    );
  }

  // What a deleted entry had paid stays, and it may have gone before or after an un-tick reached the server.
  const paid = sumBy((await api.get('/leaderboard')).data.members, 'totalPoints') / PAID_PER_TICK;
  const doneCount = occurrences.filter(({ status }) => status === 'done').length;
  const tickedAndDeleted = [...story.statuses.keys()].filter((key) => story.deleted.has(key.split('/')[0])).length;
  expect(paid).toBeGreaterThanOrEqual(doneCount);
  expect(paid).toBeLessThanOrEqual(doneCount + tickedAndDeleted);
  return { entries, occurrences };
}

function expectPhoneToMatch(phone, { entries, occurrences }) {
  const byDate = (list) => sortBy(list, 'entryId', 'date');
  expect(sortBy([...phone.app.getView().entries.values()], 'id')).toMatchObject(sortBy(entries, 'id'));
  const shown = phone.app.calendarIn(phone.app.getView(), DAYS[0], DAYS.at(-1), phone.app.serverNow());
  expect(byDate(shown.map((it) => ({ ...it, assigneeIds: it.entry.assigneeIds })))).toMatchObject(byDate(occurrences));
  expect([phone.app.getOperations(), filesIn(phone, 'documents/uploads')]).toEqual([[], []]);
}

test('three phones that edit, tick, skip and delete through faults all end as the server, with the last word winning', async () => {
  const holds = fc.asyncProperty(steps, async (script) => {
    const members = await home.server.createFamily('Ann', 'Bob', 'Cat');
    const phones = [];
    for (const who of [0, 1, 2]) await withClockOf(who, async () => phones.push(await home.phoneOf(members[who])));

    const server = await expectServerToMatch(await play(script, phones), members[0]);
    for (const [who, phone] of phones.entries()) {
      expect(Math.abs(phone.app.readClock().offset + CLOCK_ERRORS[who])).toBeLessThan(10 * MINUTE);
      expectPhoneToMatch(phone, server);
      phone.setSignal(false);
      await restart(phone);
      expectPhoneToMatch(phone, server);
      phone.kill();
    }
  });
  await fc.assert(holds, { seed: 4, numRuns: 4, endOnFailure: true, unbiased: true });
}, 600_000);

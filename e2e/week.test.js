// One family's week, all by tapping and typing. The other files try each feature; this checks what passes between them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { choosePhotos, march, openEntry, openTab, picture, rowOf, seePicture, setClock } from './testing/entries.js';
import { fill, goOffline, goOnline, moveTo, see, seeNo, shown, tap, tapToLeave } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

const HOME = { lat: 35.0116, lng: 135.7681 };
const SCHOOL = { lat: 35.0186, lng: 135.7621 };
const WORK = { lat: 35.0016, lng: 135.7751 };
const POOL = { lat: 35.0106, lng: 135.7551 };
const PASSWORD = 'a-long-password';
const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [9, 10, 11, 12, 13, 14];

const signIns = {};

const cardOf = (page, nickname) => page.getByRole('group', { name: nickname, exact: true });
const seeLabel = (scope, label) => scope.getByLabel(label).filter({ visible: true }).first().waitFor();
const choose = (page, label, option) => page.getByRole('combobox', { name: label }).selectOption(option);

async function enterCredentials(page, nickname, action) {
  await fill(page, 'E-mail', `${nickname}@example.com`);
  await fill(page, 'Password', PASSWORD);
  await tap(page, action);
}

/** Later days open the app again with this sign-in. */
async function keepSignIn(page, nickname) {
  const { token, session } = await page.evaluate(() => ({ ...localStorage }));
  const { userId: id, familyId } = JSON.parse(session);
  signIns[nickname] = { id, familyId, token, nickname };
}

async function finishJoining(page, nickname, action) {
  await fill(page, 'Nickname', nickname);
  await tap(page, action);
  await tap(page, 'Share my location');
  await see(cardOf(page, nickname), 'Just now');
  await keepSignIn(page, nickname);
}

/** Opens a member's app, and waits until the server has their position. */
async function openAt(t, nickname, at) {
  const page = await open(t, signIns[nickname], { at });
  await see(cardOf(page, nickname), 'Just now');
  return page;
}

async function pasteCoordinates(page, { lat, lng }) {
  await fill(page, 'Search places', `${lat}, ${lng}`);
  await tap(page, 'Use these coordinates');
}

async function addSpot(page, name, place) {
  await tap(page, 'Add a spot');
  await tap(page, /^Search$/);
  await pasteCoordinates(page, place);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await fill(page, 'Name', name);
  await tapToLeave(page, 'Save spot');
}

/** A new entry starts as its author's, so `toggled` names them too if it is for someone else. */
async function startEntry(page, action, title, toggled) {
  await tap(page, action);
  await fill(page, 'Title', title);
  const assignees = page.getByRole('group', { name: 'Who is it for?' });
  for (const nickname of toggled) await tap(assignees, nickname, 'checkbox');
}

async function feedTheCat(page) {
  await openTab(page, 'To-dos');
  await rowOf(page, 'Feed the cat').filter({ hasText: 'Today' }).getByRole('checkbox').click();
  await see(page, /1 of \d done today/);
}

async function writeTo(page, thread, text) {
  await tap(page, 'Messages', 'tab');
  await tap(page, new RegExp(`^${thread}`));
  await fill(page, 'Message', text);
}

async function seePoints(page, points) {
  await page.goto('/badges');
  await seeLabel(page, `Place 1: Sam, ${points} points`);
}

/** The clock moves only while every app is closed, as each part of the week closes those that it opened. */
const on = (day, clock, title, live) => test(title, (t) => setClock(server, march(day, clock)).then(() => live(t)));

on(SUNDAY, '18:00', 'Sunday: three members set up, and mark the three spots of the free plan', async (t) => {
  const mum = await open(t, null, { at: HOME, permissions: ['clipboard-read', 'clipboard-write'] });
  await tap(mum, 'Create an account');
  await enterCredentials(mum, 'Mum', 'Create account');
  await tap(mum, 'Create a family');
  await fill(mum, 'Family name', 'The Satos');
  await finishJoining(mum, 'Mum', 'Create family');
  await tap(mum, 'Share invite');
  await see(mum, 'Invite copied');
  const [, code, link] = /code (\w{6}): (\S+)/.exec(await mum.evaluate(() => navigator.clipboard.readText()));

  const dad = await open(t, null, { at: HOME, path: link });
  await tap(dad, 'Accept invite');
  await enterCredentials(dad, 'Dad', 'Create account');
  await finishJoining(dad, 'Dad', 'Join family');

  const sam = await open(t, null, { at: HOME });
  await tap(sam, 'Create an account');
  await enterCredentials(sam, 'Sam', 'Create account');
  await tap(sam, 'Join a family');
  await fill(sam, 'Invite code', code.toLowerCase());
  await tap(sam, 'Find family');
  await finishJoining(sam, 'Sam', 'Join family');

  await tap(cardOf(mum, 'Mum'), 'Make a spot here');
  await fill(mum, 'Name', 'Home');
  await tapToLeave(mum, 'Save spot');
  await see(cardOf(dad, 'Sam'), 'At Home');
  await mum.goto('/spots');
  await addSpot(mum, 'School', SCHOOL);
  await see(mum, '2 / 3');
  await addSpot(mum, 'Work', WORK);
  await see(mum, '3 / 3');
});

on(SUNDAY, '20:00', 'Sunday: a plan with photos and a place, and a daily chore', async (t) => {
  const mum = await openTab(await open(t, signIns.Mum), 'Calendar');
  await startEntry(mum, 'Add a plan', 'Swimming', ['Mum', 'Dad', 'Sam']);
  await fill(mum, 'Starts: date', '2031-03-11');
  await fill(mum, 'Starts: time', '17:00');
  await choose(mum, 'Repeat', 'Every week');
  await tap(mum, 'Add a place');
  await pasteCoordinates(mum, POOL);
  await fill(mum, 'Name', 'City Pool');
  await tap(mum, 'Use this place');
  await choosePhotos(mum, [await picture('teal'), await picture('orange')]);
  await see(mum, 'Photos · 2 of 4');
  await tap(mum, /^Save$/);

  await tap(mum, 'To-dos', 'tab');
  await startEntry(mum, 'Add a to-do', 'Feed the cat', ['Mum', 'Sam']);
  await fill(mum, 'Due: date', '2031-03-10');
  await fill(mum, 'Due: time', '18:00');
  await choose(mum, 'Repeat', 'Every day');
  await tap(mum, /^Save$/);

  const sam = await open(t, signIns.Sam, { path: `/members/${signIns.Sam.id}` });
  await see(rowOf(sam, 'Feed the cat'), 'Tomorrow 18:00');
  await see(rowOf(sam, 'Swimming'), '+1');
  await openEntry(sam, 'Swimming');
  await seePicture(sam.getByRole('button', { name: 'Photo 2 of 2' }));
});

on(MONDAY, '08:00', 'Monday: the school run shows on Status, in the log and in the inbox', async (t) => {
  const [mum, sam] = [await openAt(t, 'Mum', HOME), await openAt(t, 'Sam', HOME)];
  await moveTo(sam, SCHOOL);
  await see(cardOf(mum, 'Sam'), /At School since 08:\d\d/);
  await seeLabel(cardOf(mum, 'Sam'), '0 of 1 to-dos done today');
  await tap(cardOf(mum, 'Sam'), /^Sam/);
  await see(mum, 'Left Home');
  await mum.goto('/inbox');
  await see(mum, /Sam arrived at School 08:\d\d/);
  await see(mum, /Sam left Home 08:\d\d/);
});

on(MONDAY, '17:00', 'Monday: a chore done on time earns 15, and messages are counted', async (t) => {
  const [mum, sam] = [await openAt(t, 'Mum', HOME), await openAt(t, 'Sam', HOME)];
  await feedTheCat(sam);
  await seeLabel(cardOf(mum, 'Sam'), '1 of 1 to-dos done today');
  await writeTo(sam, 'Mum', 'Can I have a snack?');
  await tap(sam, /^Send$/);
  await seeLabel(cardOf(mum, 'Sam'), '1 unread from Sam');

  await writeTo(mum, 'Everyone', 'Dinner at 7');
  await tap(mum, 'Send later');
  await fill(mum, 'Send at: time', '18:30');
  // The app closes at the end of this day, so the message must have left it.
  const isStored = (response) => response.url().includes('/api/messages/') && response.request().method() === 'PUT';
  await Promise.all([mum.waitForResponse(isStored), tap(mum, /^Schedule$/)]);
  await see(mum, '1 scheduled · Today 18:30');
  await seePoints(mum, 15);
});

on(TUESDAY, '08:00', 'Tuesday: all that a child does offline reaches the family, once', async (t) => {
  const [mum, sam] = [await openAt(t, 'Mum', HOME), await openAt(t, 'Sam', HOME)];
  await seeLabel(cardOf(sam, 'Mum'), '1 unread from Mum');
  await seeLabel(cardOf(sam, 'Sam'), '0 of 1 to-dos done today');
  await goOffline(sam);
  await see(sam, 'Offline');
  await moveTo(sam, SCHOOL);
  await feedTheCat(sam);
  await startEntry(sam, 'Add a to-do', 'Sign my trip form', ['Sam', 'Mum']);
  await choosePhotos(sam, [await picture('pink')]);
  await see(sam, 'Photos · 1 of 4');
  await tap(sam, /^Save$/);
  await see(rowOf(sam, 'Sign my trip form'), 'Pending');
  await writeTo(sam, 'Everyone', 'No signal here');
  await tap(sam, /^Send$/);
  await see(sam, 'Waiting to send');
  await see(cardOf(mum, 'Sam'), 'At Home');

  await goOnline(sam);
  await see(cardOf(mum, 'Sam'), 'At School');
  await seeLabel(cardOf(mum, 'Sam'), '1 of 1 to-dos done today');
  await seeLabel(cardOf(mum, 'Mum'), '0 of 1 to-dos done today');
  await seeLabel(cardOf(mum, 'Mum'), '2 unread in all');
  await tap(mum, 'To-dos', 'tab');
  await seePicture(rowOf(mum, 'Sign my trip form'));
  await seePoints(mum, 30);
});

on(TUESDAY, '17:00', 'Tuesday: the plan shows who has got to its place', async (t) => {
  const [dad, sam] = [await openAt(t, 'Dad', POOL), await openAt(t, 'Sam', HOME)];
  await see(cardOf(sam, 'Dad'), 'At City Pool · Swimming until 18:00');
  await tap(dad, 'Calendar', 'tab');
  await see(rowOf(dad, 'Swimming'), 'Not there yet');
  await moveTo(sam, POOL);
  await seeNo(rowOf(dad, 'Swimming'), 'Not there yet');
});

on(WEDNESDAY, '17:00', "Wednesday: one parent's upgrade gives the other a fourth spot and the routes", async (t) => {
  const mum = await open(t, signIns.Mum, { path: '/spots' });
  await see(mum, '3 / 3');
  const dad = await open(t, signIns.Dad, { path: '/spots' });
  await tap(dad, 'Upgrade');
  await tap(dad, 'Get the regular plan');
  await see(mum, '3 / 50');
  await addSpot(mum, 'Pool', POOL);
  await see(mum, '4 / 50');
  await mum.goto('/route');
  await tap(mum, 'Yesterday', 'radio');
  await mum
    .getByRole('img', { name: /Sam at / })
    .first()
    .waitFor();

  await feedTheCat(await openAt(t, 'Sam', HOME));
  await seePoints(mum, 45);
});

on(THURSDAY, '17:00', 'Thursday: a new phone takes over sharing, and the fourth chore earns a badge', async (t) => {
  const mum = await openAt(t, 'Mum', HOME);
  const sam = await open(t, null, { at: SCHOOL });
  await tap(sam, /^Sign in$/);
  await enterCredentials(sam, 'Sam', /^Sign in$/);
  await see(cardOf(sam, 'Sam'), 'Last seen at Home');
  await tap(sam, 'Share from this browser');
  await see(cardOf(mum, 'Sam'), 'At School');
  await moveTo(sam, HOME);
  await see(cardOf(mum, 'Sam'), /At Home since 17:\d\d/);

  await feedTheCat(sam);
  await seePoints(mum, 60);
  await tap(mum, 'Praise Sam for Sprout');
  await sam.goto('/badges');
  await see(sam, 'Praised by Mum');
});

on(FRIDAY, '17:00', 'Friday: a member leaves, and takes only what was his', async (t) => {
  const mum = await openAt(t, 'Mum', HOME);
  const dad = await open(t, signIns.Dad, { path: '/settings/family' });
  await tap(dad, 'Leave the family');
  await tap(dad, 'Leave for good');
  await see(dad, 'Find your family');

  await cardOf(mum, 'Dad').waitFor({ state: 'detached' });
  await tap(cardOf(mum, 'Sam'), /^Sam/);
  await see(rowOf(mum, 'Swimming'), 'Sam');
  await see(mum, '60 points this month · 60 in all');
  await mum.goto('/inbox');
  await see(mum, 'Dad left the family');
  assert.equal(await shown(mum, /Dad (arrived at|left Home)/).count(), 0);
  await mum.goto('/spots');
  await see(mum, '4 / 50');
});

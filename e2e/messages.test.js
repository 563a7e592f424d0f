import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { DateTime } from 'luxon';
import { say, textsOf, threadOf } from '../backend/testing/messages.js';
import { until } from '../backend/testing/until.js';
import { assertAccessible, fill, goOffline, goOnline, see, seeNo, shown, tap } from './testing/page.js';
import { startBrowser, startWorld } from './testing/world.js';

const { server, open } = await startWorld();
const openDenying = await startBrowser(server.url, { deniesMicrophone: true });

const EVERYONE = { path: '/messages/everyone' };
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function send(page, text) {
  await fill(page, 'Message', text);
  await button(page, 'Send').click();
}

async function schedule(page, text, aheadMs) {
  const time = DateTime.fromMillis(server.now() + aheadMs, { zone: 'Asia/Tokyo' });
  await fill(page, 'Message', text);
  await tap(page, 'Send later');
  await fill(page, 'Send at: date', time.toISODate());
  await fill(page, 'Send at: time', time.toFormat('HH:mm'));
  await button(page, 'Schedule').click();
}

const seeASecondRecorded = (page) => see(page, /^(?!0:00)\d:\d\d \/ 1:00$/);

/** Holds the record button for a second or more. The caller lets go. */
async function holdRecord(page) {
  await button(page, 'Record a voice message').hover();
  await page.mouse.down();
  await seeASecondRecorded(page);
}

test('a message shows as unread on the tab, on Status and in the list until its thread is opened', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const annsPage = await open(t, ann, { path: '/messages' });
  const bensPage = await open(t, ben);
  await see(bensPage, 'Ann');

  await tap(annsPage, /^Ben/);
  await send(annsPage, '<b>Back at 6</b>');

  await bensPage.getByRole('group', { name: 'Ann' }).getByLabel('1 unread from Ann').waitFor();
  await tap(bensPage, 'Messages, 1 unread', 'tab');
  await assertAccessible(bensPage);
  await tap(bensPage, /^Ann, .*, 1 unread$/);
  await send(bensPage, 'See you');
  await see(annsPage, 'See you');
  await assertAccessible(annsPage);
  await button(bensPage, 'Back').click();
  await bensPage.getByRole('tab', { name: 'Messages', exact: true }).waitFor();
  await until(async () => (await threadOf(ann, ben))[1].readBy.includes(ben.id), 'the read mark');
  await see(annsPage, '<b>Back at 6</b>');
});

test('with a mouse Enter sends and Shift+Enter starts a line, and on a touch screen Enter starts a line', async (t) => {
  const [ann] = await server.family('Ann');
  const desktop = await open(t, ann, { ...EVERYONE, size: 'desktop' });
  const field = (page) => page.getByLabel('Message', { exact: true });
  for (const key of ['Enter', 'a', 'Shift+Enter', 'b', 'Enter']) await field(desktop).press(key);
  await until(async () => (await textsOf(ann)).length > 0, 'the message');
  assert.deepEqual(await textsOf(ann), ['a\nb']);

  const phone = await open(t, ann, { ...EVERYONE, hasTouch: true, isMobile: true });
  for (const key of ['c', 'Enter', 'd']) await field(phone).press(key);
  assert.equal(await field(phone).inputValue(), 'c\nd');
});

test('acceptance 9: a scheduled message appears at its time and not before, and a cancelled one never does', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const annsPage = await open(t, ann, EVERYONE);
  const bensPage = await open(t, ben, EVERYONE);
  await see(bensPage, 'Say hello');

  await schedule(annsPage, 'Too soon', -MINUTE);
  await see(annsPage, 'Pick a time at least a minute from now');
  await button(annsPage, 'Close').last().click();
  await schedule(annsPage, 'Dinner at 7', 5 * MINUTE);
  await see(annsPage, '1 scheduled');
  await schedule(annsPage, 'Never mind', 30 * MINUTE);
  await until(async () => (await threadOf(ann)).length === 2, 'both to reach the server');

  await tap(annsPage, /2 scheduled/);
  await see(annsPage, 'Never mind');
  await annsPage
    .getByRole('button', { name: /^Cancel the message for/ })
    .last()
    .click();
  await button(annsPage, 'Cancel message').click();
  await seeNo(annsPage, 'Never mind');

  await server.advance(MINUTE);
  await say(ann, 'On my way');
  await see(bensPage, 'On my way');
  assert.equal(await shown(bensPage, 'Dinner at 7').count(), 0);

  await server.advance(4 * MINUTE);
  await see(bensPage, 'Dinner at 7');
  await seeNo(annsPage, /1 scheduled/);
  await server.advance(HOUR);
  assert.deepEqual(await textsOf(ben), ['Dinner at 7', 'On my way']);
});

test('a message written offline waits through a reload, beside the saved thread, and goes out once', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  await say(ben, 'Where are you?');
  const page = await open(t, ann, { ...EVERYONE, keepsOfflineCopy: true });
  await see(page, 'Where are you?');
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('"pageParams"')));

  await goOffline(page);
  await send(page, 'In a tunnel');
  await see(page, 'Waiting to send');
  await page.reload();
  await see(page, 'Where are you?');
  await see(page, 'In a tunnel');
  assert.deepEqual(await textsOf(ben), ['Where are you?']);

  await goOnline(page);
  await seeNo(page, /Waiting to send|Sending/);
  assert.deepEqual(await textsOf(ben), ['In a tunnel', 'Where are you?']);
  assert.equal(await shown(page, 'In a tunnel').count(), 1);
});

test('an unread message can be read offline, in a thread that was never opened', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  await say(ben, 'Keys are in the car', { recipientId: ann.id });
  await say(ben, 'Under the seat', { recipientId: ann.id });
  const page = await open(t, ann, { path: '/messages' });
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('"pageParams"')));

  await goOffline(page);
  await tap(page, /^Ben, .*, 2 unread$/);

  await page.getByRole('group', { name: 'Ben' }).getByText('Keys are in the car').waitFor();
});

test('a voice message is recorded by holding, and the other member plays it to the end', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const annsPage = await open(t, ann, { path: `/messages/${ben.id}`, permissions: ['microphone'] });
  const bensPage = await open(t, ben, { path: `/messages/${ann.id}` });
  await bensPage.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function watched() {
      const note = () => (window.hasPlayedToEnd ||= this.ended && this.currentTime > 0);
      // Ahead of the app's listener, which unloads a clip that has ended.
      this.addEventListener('timeupdate', note, { capture: true });
      return play.call(this);
    };
  });

  await holdRecord(annsPage);
  await annsPage.mouse.move(100, 800);
  await annsPage.mouse.up();
  await seeNo(annsPage, '/ 1:00');
  await holdRecord(annsPage);
  await annsPage.mouse.up();

  await tap(bensPage, /^Play voice message/);
  await bensPage.waitForFunction(() => window.hasPlayedToEnd);
  await bensPage.getByRole('button', { name: /^Play voice message/ }).waitFor();
  const messages = await threadOf(ben, ann);
  assert.deepEqual([messages.length, messages[0].kind], [1, 'voice']);
});

test('a voice message can be recorded from the keyboard, with no holding', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { ...EVERYONE, permissions: ['microphone'] });

  await button(page, 'Record a voice message').press('Enter');
  await seeASecondRecorded(page);
  await assertAccessible(page);
  await page.keyboard.press('Enter');

  await until(async () => (await threadOf(ann))[0]?.kind === 'voice', 'the voice message');
});

test('on a touch screen, a hold records and lifting the finger sends', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { ...EVERYONE, permissions: ['microphone'], hasTouch: true, isMobile: true });
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await button(page, 'Record a voice message').boundingBox();

  await touch('touchStart', { x: x + 20, y: y + 20 });
  await seeASecondRecorded(page);
  await touch('touchMove', { x, y: y - 40 });
  await see(page, 'Slide left to cancel');
  await touch('touchEnd');

  await until(async () => (await threadOf(ann))[0]?.kind === 'voice', 'the voice message');
  await seeNo(page, '/ 1:00');
});

test('a denied microphone says how to allow it', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await openDenying(t, ann, EVERYONE);

  await tap(page, 'Record a voice message');

  await see(page, "allow the microphone in this site's settings");
});

test('scrolling back loads earlier messages, and only then are they read', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  for (let count = 1; count <= 60; count += 1) await say(ben, `Message ${count}.`);
  const page = await open(t, ann, EVERYONE);

  await page.getByRole('group', { name: 'Ben' }).getByText('Message 60.').hover();
  await see(page, 'More unread above');
  await assertAccessible(page);
  const unread = async () => (await ann.ok('GET', '/threads')).threads[0].unread;
  assert.equal(await unread(), 60);
  await until(async () => {
    await page.mouse.wheel(0, -600);
    return (await unread()) === 0;
  }, 'the first message to be seen');
  await see(page, 'Message 1.');
});

test('a double tap on Send sends once, and starts no recording', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { ...EVERYONE, permissions: ['microphone'] });
  await fill(page, 'Message', 'Once');
  await button(page, 'Send').dblclick({ delay: 40 });
  await fill(page, 'Message', 'Half a thought');
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Half a thought')));

  await page.reload();
  await button(page, 'Send').click();
  await until(async () => (await textsOf(ann)).length === 2, 'the draft to outlast the reload');
  assert.deepEqual(await textsOf(ann), ['Half a thought', 'Once']);
});

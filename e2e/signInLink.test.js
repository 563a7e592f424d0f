import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { linkIn } from '../backend/testing/mailbox.js';
import { assertAccessible, fill, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

/** As the operator of a server with no SMTP would find it. */
async function linkFromFolder(email) {
  const folder = join(server.env.DATA_DIR, 'mail');
  const mails = await Promise.all((await readdir(folder)).map((name) => readFile(join(folder, name), 'utf8')));
  return linkIn(mails.find((mail) => mail.includes(email))).href;
}

async function linkFor({ credentials: { email } }) {
  await server.nobody.ok('POST', '/auth/link', { email });
  return linkFromFolder(email);
}

const seeStatus = (page) => page.getByRole('tab', { name: 'Status' }).waitFor();

test('a new user asks for a link, opens it in another tab, and goes on to Create or Join in both', async (t) => {
  const page = await open(t, null, { path: '/sign-in' });
  await tap(page, 'E-mail me a sign-in link');
  await tap(page, 'Send the link');
  await see(page, 'Enter your e-mail address');
  await fill(page, 'E-mail', ' New.User@Example.com ');
  await tap(page, 'Send the link');
  await see(page, 'Ask the server’s operator for your link');

  const link = await linkFromFolder('new.user@example.com');
  const tab = await page.context().newPage();
  await tab.goto(link);
  await see(tab, 'new.user@example.com');
  await seeNo(tab, 'Current password');
  await tab.getByRole('button', { name: 'Sign in', exact: true }).click();
  await see(tab, 'Create a family');
  await see(page, 'Create a family');
  assert.ok(!tab.url().includes('token'));

  const again = await open(t, null, { path: link });
  await see(again, 'This link does not work');
  await tap(again, 'Ask for another link');
  await see(again, 'Send the link');
});

test("the first link asks for the account's password", async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, null, { path: await linkFor(ann) });
  await fill(page, 'Current password', 'a wrong guess');
  await tap(page, /^Sign in$/);
  await see(page, 'That is not the password of this account');
  await assertAccessible(page);
  await fill(page, 'Current password', ann.credentials.password);
  await tap(page, /^Sign in$/);
  await seeStatus(page);
  assert.equal((await ann.call('GET', '/me')).status, 200);
});

test('someone who has forgotten their password is warned, sets a new one, and signs out their other devices', async (t) => {
  const [ann] = await server.family('Ann');
  const oldPhone = await open(t, ann);
  await seeStatus(oldPhone);
  const page = await open(t, null, { path: await linkFor(ann), theme: 'light', size: 'small' });
  await fill(page, 'New password (optional)', 'a brand new password');
  await tap(page, 'I do not know the password');
  await see(page, 'every other device that is signed in to this account is signed out');
  await tap(page, 'End the password');
  await seeStatus(page);
  await see(oldPhone, 'Know they got there');
  await server.nobody.ok('POST', '/auth/sign-in', { ...ann.credentials, password: 'a brand new password' });
});

test('"Forgot your password?" asks only for a new one', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, null, { path: '/sign-in' });
  await fill(page, 'E-mail', ann.credentials.email);
  await tap(page, 'Forgot your password?');
  await tap(page, 'Send the link');
  await see(page, 'Ask the server’s operator for your link');
  await page.goto(await linkFromFolder(ann.credentials.email));
  await tap(page, 'Save and sign in');
  await see(page, 'Enter a password');
  await fill(page, 'New password', 'a brand new password');
  await tap(page, 'Save and sign in');
  await seeStatus(page);
  await server.nobody.ok('POST', '/auth/sign-in', { ...ann.credentials, password: 'a brand new password' });
});

test('a password changed from Settings is confirmed, and that phone goes on sharing, wherever the link opens', async (t) => {
  const [ann] = await server.family('Ann');
  const phone = await open(t, ann, { path: '/settings' });
  let { password } = ann.credentials;
  for (const page of [await open(t, null), phone]) {
    await tap(phone, 'Change your password');
    const asked = phone.waitForResponse('**/auth/link');
    await tap(phone, 'Send the link');
    await asked;

    await page.goto(await linkFromFolder(ann.credentials.email));
    if (page !== phone) await fill(page, 'Current password', password);
    password = `${password}!`;
    await fill(page, 'New password (optional)', password);
    await tap(page, /^Sign in$/);
    await see(page, 'Your password is changed');
    await seeStatus(page);
    assert.equal((await ann.ok('GET', '/me')).user.reporting, 'here');
  }
  await server.nobody.ok('POST', '/auth/sign-in', { ...ann.credentials, password });
});

test('an invite comes along with a mailed link, even to another device', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await open(t, null, { path: (await mum.ok('GET', '/family/invite')).link });
  await tap(page, 'Accept invite');
  await fill(page, 'E-mail', 'gran@example.com');
  await tap(page, 'E-mail me a sign-in link');
  await tap(page, 'Send the link');
  await see(page, 'Ask the server’s operator for your link');
  const elsewhere = await open(t, null, { path: await linkFromFolder('gran@example.com') });
  await tap(elsewhere, /^Sign in$/);
  await see(elsewhere, 'You are joining');
});

test("a link for another account says so before it replaces this device's sign-in", async (t) => {
  const [[ann], [zoe]] = [await server.family('Ann'), await server.family('Zoe')];
  const page = await open(t, ann, { path: await linkFor(zoe) });
  await see(page, `This device is signed in as ${ann.credentials.email}`);
  await fill(page, 'Current password', zoe.credentials.password);
  await tap(page, /^Sign in$/);
  await seeStatus(page);
  await see(page, 'Zoe');
  assert.equal((await ann.call('GET', '/me')).status, 401);
});

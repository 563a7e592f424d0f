import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { iso } from '@family/rules/time/iso';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import * as fileSystem from 'expo-file-system';
import { deleteAccount } from '../src/api/account';
import { useChangeChoices } from '../src/api/alertChoices';
import { buyPlan, restorePlan } from '../src/api/billing';
import { nameThisDevice, useEndSignIn, usePairingCode } from '../src/api/devices';
import * as family from '../src/api/family';
import { usePraise } from '../src/api/leaderboard';
import { addAddress, updateMe } from '../src/api/me';
import { keepUpload, sendUpload } from '../src/api/media';
import { acknowledgeAlerts, markAlertsRead, useTestAlert } from '../src/api/notifications';
import { queryClient } from '../src/api/queryClient';
import { postPoints, putDeviceIssue } from '../src/api/sharing';
import * as signIn from '../src/api/signIn';
import { finishSignOuts, signOut } from '../src/api/signOut';
import { useDeleteSpot, useSaveSpot } from '../src/api/spots';
import { requestFixes } from '../src/api/status';
import { useAnswerWarning } from '../src/api/warnings';
import { endSession } from '../src/stores/session';
import * as checkIns from '../src/sync/checkIns/actions';
import * as entries from '../src/sync/entries/actions';
import { pullChanges } from '../src/sync/entries/replica';
import { setSharing } from '../src/sync/location/sharingSwitch';
import * as messages from '../src/sync/messages';
import { pickFile } from './entries';
import { PASSWORD } from './server';
import { until } from './until';

const HOME = { lat: 35, lng: 135 };
const PROFILE = { nickname: 'Pip', character: 1 };
const LOCAL_SHOP = { billing: 'local' };

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const hook = (useHook) => renderHook(useHook, { wrapper }).result;
const mutating = (useHook, input) => {
  const mutation = hook(useHook);
  return () => mutation.current.mutateAsync(input);
};

const inAnHour = () => iso(Date.now() + 3_600_000);
const newEmail = () => `${randomUUID()}@example.org`;
const newPhoto = () => pickFile({ app: { fileSystem } });
const pointAt = (fields) => ({ ...HOME, accuracyM: 10, recordedAt: iso(Date.now()), ...fields });
const put = async (member, folder, fields) =>
  Object.values((await member.api.put(`${folder}/${randomUUID()}`, fields)).data)[0];
const newSpot = async (member) => (await member.api.post('/spots', { name: 'Home', ...HOME })).data.spot;
const newMember = async (mum) => (await mum.api.post('/members', PROFILE)).data.member;
const codeFor = async (mum, { id }) => (await mum.api.post(`/members/${id}/pairing`, {})).data.code;
const newestAlert = async (member) => (await member.api.get('/notifications')).data.notifications[0];

async function newTodo(member, fields) {
  const todo = {
    type: 'todo',
    title: 'Dishes',
    points: 50,
    assigneeIds: [member.id],
    due: inAnHour(),
    timeZone: 'UTC',
  };
  const entry = await put(member, '/entries', { ...todo, ...fields });
  await pullChanges();
  return { entryId: entry.id, date: entry.due.slice(0, 10) };
}

/** Runs `prepare` on a phone that is signed out, or signed in with no family. */
const signedOut = (prepare) => (world) => endSession().then(() => prepare(world));
const withNoFamily = (prepare) =>
  signedOut(async (world) => {
    await world.phone.signIn(await world.server.signUp());
    return prepare(world);
  });

/**
 * Every write that the app makes, by its route, and after a comma which of several. Each takes
 * `{server, phone, mum, kid}`, with Mum on the phone, and gives the action, as a screen would call it at each tap.
 */
export const WRITES = {
  'POST /auth/sign-up': signedOut(() => {
    const credentials = { email: newEmail(), password: PASSWORD };
    return () => signIn.signUp(credentials);
  }),
  'POST /auth/sign-in': signedOut(
    ({ mum }) =>
      () =>
        signIn.signIn({ email: mum.email, password: PASSWORD }),
  ),
  'POST /auth/link': signedOut(
    ({ mum }) =>
      () =>
        signIn.requestLink({ email: mum.email }),
  ),
  'POST /auth/link/redeem': signedOut(async ({ server, phone, mum }) => {
    await mum.api.post('/auth/link', { email: mum.email });
    const folder = path.join(server.dataDir, 'mail');
    const mails = readdirSync(folder).map((name) => readFileSync(path.join(folder, name), 'utf8'));
    const [, token] = /token=([^\s&]+)/.exec(mails.find((mail) => mail.includes(mum.email)));
    return () => signIn.redeemLink({ token, serverUrl: phone.radio.url }, { password: PASSWORD });
  }),
  'POST /auth/pair': signedOut(async ({ phone, mum }) => {
    const code = await codeFor(mum, await newMember(mum));
    return () => signIn.pair({ code, serverUrl: phone.radio.url });
  }),
  'POST /auth/sign-out': () => () => signOut().then(finishSignOuts),
  'PATCH /me, the profile': () => () => updateMe({ nickname: 'Mother' }),
  'PATCH /me, sharing on': () => () => setSharing(true),
  'PATCH /me, sharing off': async ({ mum }) => {
    await mum.api.patch('/me', { shareLocation: true });
    return () => setSharing(false);
  },
  'DELETE /me': withNoFamily(() => deleteAccount),
  'DELETE /me/sign-ins/:id': async ({ server, mum }) => {
    const { signIns } = (await (await server.signInAgain(mum)).api.get('/me/sign-ins')).data;
    return mutating(useEndSignIn, signIns.find(({ isCurrent }) => isCurrent).id);
  },
  'PUT /me/address': signedOut(async ({ phone, mum }) => {
    await phone.signIn((await mum.api.post('/auth/pair', { code: await codeFor(mum, await newMember(mum)) })).data);
    const credentials = { email: newEmail(), password: PASSWORD };
    return () => addAddress(credentials);
  }),
  'PUT /me/device-name': () => nameThisDevice,
  'PUT /me/device': () => () => putDeviceIssue({ issue: 'permission' }),

  'POST /families': withNoFamily(() => () => family.createFamily({ name: 'The Oaks', timeZone: 'UTC', ...PROFILE })),
  'POST /families/join': withNoFamily(
    ({ mum }) =>
      () =>
        family.joinFamily(PROFILE, { code: mum.family.inviteCode }),
  ),
  'PATCH /family, its name': () => mutating(family.useUpdateFamily, { name: 'The Oaks' }),
  'PATCH /family, its organiser': ({ kid }) => mutating(family.useUpdateFamily, { organiserId: kid.id }),
  'POST /family/invite': () => mutating(family.useReplaceInvite),
  'POST /members': () => {
    const profile = { ...PROFILE, id: randomUUID() };
    return () => family.addMember(profile);
  },
  'PATCH /members/:id': async ({ mum }) => {
    const { id } = await newMember(mum);
    return () => family.editMember(id, { nickname: 'Pippa' });
  },
  'POST /members/:id/pairing': async ({ mum }) => {
    const query = hook(() => usePairingCode(mum.id));
    await until(() => expect(query.current.isSuccess).toBe(true));
    return () => query.current.refetch({ throwOnError: true });
  },
  'DELETE /members/:id, a removal': ({ kid }) => mutating(family.useRemoveMember, kid.id),
  'DELETE /members/:id, leaving': signedOut(async ({ phone, kid }) => {
    await phone.signIn(kid);
    return mutating(family.useRemoveMember, kid.id);
  }),
  'POST /billing/purchase': () => () => buyPlan(LOCAL_SHOP),
  'POST /billing/restore': async ({ mum }) => {
    await mum.api.post('/billing/purchase', {});
    return () => restorePlan(LOCAL_SHOP);
  },

  'POST /locations': async ({ mum }) => {
    await mum.api.patch('/me', { shareLocation: true });
    await newSpot(mum);
    await mum.api.post('/locations', { points: [pointAt({ lat: 35.01 })] });
    const arrival = pointAt({ recordedAt: iso(Date.now() + 240_000) });
    return () => postPoints([arrival]);
  },
  'POST /location-requests': async ({ kid }) => {
    await kid.api.patch('/me', { shareLocation: true });
    return () => requestFixes([kid.id]);
  },
  'POST /spots': () => mutating(useSaveSpot, { id: randomUUID(), isNew: true, name: 'Home', ...HOME }),
  'PATCH /spots/:id': async ({ mum }) => mutating(useSaveSpot, { id: (await newSpot(mum)).id, radiusM: 300 }),
  'DELETE /spots/:id': async ({ mum }) => mutating(useDeleteSpot, (await newSpot(mum)).id),

  'POST /notifications/acknowledge': async ({ mum }) => {
    const { id } = await newestAlert(mum);
    return () => acknowledgeAlerts(id);
  },
  'POST /notifications/read': async ({ mum }) => {
    const { id } = await newestAlert(mum);
    return () => markAlertsRead({ throughId: id });
  },
  'POST /notifications/test': () => mutating(useTestAlert),
  'PATCH /alert-choices': () => {
    const change = hook(useChangeChoices);
    const input = { crossing: { type: 'depart', wanted: false } };
    return () => new Promise((onSuccess, onError) => change.current(input, { onSuccess, onError }));
  },
  'PUT /warnings/:id/answer': async ({ mum, kid }) => {
    await kid.api.patch('/me', { shareLocation: true });
    await kid.api.post('/locations', { points: [pointAt({ batteryPct: 5 })] });
    return mutating(useAnswerWarning, (await mum.api.get('/warnings')).data.warnings[0].id);
  },

  'PUT /entries/:id, a new one': () => () => entries.createEntry({ type: 'todo', title: 'Dishes' }),
  'PUT /entries/:id, an edit': async ({ mum }) => {
    const { entryId } = await newTodo(mum);
    return () => entries.reviseEntry(entryId, { title: 'Pans' });
  },
  'DELETE /entries/:id': async ({ mum }) => {
    const { entryId } = await newTodo(mum);
    return () => entries.removeEntry(entryId);
  },
  'PUT /entries/:id/skips': async ({ mum }) => {
    const { entryId, date } = await newTodo(mum, { repeat: 'daily' });
    return () => entries.skipRange(entryId, { from: date, to: date, isSkipped: true });
  },
  'PUT /occurrences/:entryId, a tick': async ({ mum }) => {
    const occurrence = await newTodo(mum);
    return () => entries.setOccurrenceStatus(occurrence, 'done');
  },
  'PUT /occurrences/:entryId, a change of one date': async ({ mum }) => {
    const occurrence = await newTodo(mum, { repeat: 'daily' });
    return () => entries.changeDate(occurrence, { isSkipped: true });
  },
  'POST /media': async () => {
    const key = await keepUpload(newPhoto());
    return () => sendUpload(key);
  },
  'PUT /entries/:id/images/:key': async ({ mum }) => {
    const { entryId } = await newTodo(mum);
    const key = await keepUpload(newPhoto());
    return () => entries.addImage(entryId, key);
  },
  'DELETE /entries/:id/images/:key': async ({ mum }) => {
    const key = await keepUpload(newPhoto());
    await sendUpload(key);
    const { entryId } = await newTodo(mum, { imageKeys: [key] });
    return () => entries.removeImage(entryId, key);
  },
  'POST /members/:id/badges/:badgeCode/praise': async ({ kid }) => {
    await kid.api.put(`/occurrences/${(await newTodo(kid)).entryId}`, { status: 'done' });
    const { badges } = (await kid.api.get('/leaderboard')).data.members.find(({ id }) => id === kid.id);
    return mutating(() => usePraise(kid.id, badges[0].badgeCode));
  },

  'PUT /messages/:id': () => () => messages.queueText(null, 'Hello'),
  'DELETE /messages/:id': async ({ mum }) => {
    const message = await put(mum, '/messages', { text: 'Later', sendAt: inAnHour() });
    return () => messages.cancelScheduled(message);
  },
  'POST /messages/:id/cancel': async ({ mum }) => {
    const message = await put(mum, '/messages', { text: 'Later', sendAt: inAnHour() });
    return () => messages.cancelScheduled({ ...message, operation: { id: 'whose reply was lost' } });
  },
  'POST /messages/:id/read': async ({ kid }) => {
    const { id } = await put(kid, '/messages', { text: 'Hello' });
    return () => messages.queueReadMark(id);
  },

  'PUT /check-ins/:id, a check-in': () => () => checkIns.checkIn('pickUp'),
  'PUT /check-ins/:id, a request':
    ({ kid }) =>
    () =>
      checkIns.askToCheckIn(kid.id),
  'PUT /check-ins/:id, a call for help': () => checkIns.prepareCallForHelp(),
  'POST /check-ins/:id/answer': async ({ kid }) => {
    const checkIn = await put(kid, '/check-ins', { kind: 'help' });
    return () => checkIns.answerCheckIn(checkIn);
  },
  'POST /check-ins/:id/end': async ({ mum }) => {
    const checkIn = await put(mum, '/check-ins', { kind: 'help' });
    return () => checkIns.endCheckIn(checkIn);
  },
};

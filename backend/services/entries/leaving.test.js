import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findRecord } from '../../models/entries/entries.js';
import { addEntry, filesOf, putFields, readEntry, tick, uploadImage } from '../../testing/entries.js';
import { startTestApp } from '../../testing/testApp.js';
import { inFamilyTransaction } from '../transactions.js';
import { publish } from './records.js';

const server = await startTestApp();
after(() => server.close());

const files = (member) => filesOf(server.context.config.dataDir, member);

test('a member who leaves is taken off entries, and the images they added stay', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const entry = await addEntry(bob, { assigneeIds: [ann.id, bob.id], imageKeys: [await uploadImage(bob)] });
  await bob.ok('DELETE', `/members/${bob.id}`);
  assert.deepEqual(await readEntry(ann, entry), { ...entry, assigneeIds: [ann.id] });
  await ann.ok('GET', `/media/${entry.imageKeys[0]}`);
});

for (const hasLeft of [false, true]) {
  test(`deleting an account ${hasLeft ? 'after' : 'without'} leaving removes what is theirs alone`, async () => {
    const [ann, bob] = await server.family('Ann', 'Bob');
    const [anns, bobs] = [await uploadImage(ann), await uploadImage(bob)];
    const own = await addEntry(bob, { imageKeys: [await uploadImage(bob)] });
    const forAnn = await addEntry(bob, { assigneeIds: [ann.id], imageKeys: [bobs] });
    const forBob = await addEntry(ann, { assigneeIds: [bob.id], imageKeys: [anns, bobs] });
    const { cursor } = await ann.ok('GET', '/entries/changes');
    if (hasLeft) await bob.ok('DELETE', `/members/${bob.id}`);
    await bob.ok('DELETE', '/me');

    assert.deepEqual(await readEntry(ann, forAnn), { ...forAnn, createdBy: null, imageKeys: [] });
    assert.deepEqual(await readEntry(ann, forBob), { ...forBob, assigneeIds: [], imageKeys: [anns] });
    const { entries, deletedIds } = await ann.ok('GET', `/entries/changes?cursor=${cursor}`);
    assert.deepEqual([entries.length, deletedIds, (await files(ann)).length], [2, [own.id], 2]);
  });
}

test("the last one out takes the family's files", async () => {
  const [ann] = await server.family('Ann');
  await addEntry(ann, { imageKeys: [await uploadImage(ann)] });
  await ann.ok('DELETE', `/members/${ann.id}`);
  assert.deepEqual(await files(ann), []);
});

for (const hasLeft of [false, true]) {
  test(`entries for anyone outlive their author's account ${hasLeft ? 'after' : 'without'} leaving`, async () => {
    const [ann, bob] = await server.family('Ann', 'Bob');
    const [forAnyone, adopted] = [await addEntry(bob, { assigneeIds: [] }), await addEntry(bob)];
    if (hasLeft) await bob.ok('DELETE', `/members/${bob.id}`);
    await putFields(ann, adopted, hasLeft ? { note: 'Still needed' } : { assigneeIds: [] });
    await bob.ok('DELETE', '/me');
    for (const entry of [forAnyone, adopted]) assert.equal((await readEntry(ann, entry)).createdBy, null);
  });
}

test('no inbox names an entry that went with an account', async () => {
  const [ann, bob, cat] = await server.family('Ann', 'Bob', 'Cat');
  await tick(ann, await addEntry(bob, { title: 'Therapy' }));
  const isNamed = async () => JSON.stringify(await cat.ok('GET', '/notifications')).includes('Therapy');
  assert.equal(await isNamed(), true);
  await bob.ok('DELETE', '/me');
  assert.equal(await isNamed(), false);
});

test('a member with more entries than one page holds is taken off them all', async () => {
  const [ann, bob] = await server.family('Ann', 'Bob');
  const record = await findRecord(server.context.db.read, (await addEntry(bob, { assigneeIds: [ann.id, bob.id] })).id);
  const copies = Array.from({ length: 250 }, () => ({ ...record, id: randomUUID() }));
  await inFamilyTransaction(server.context, ann.familyId, (transaction) => publish(transaction, copies));
  await bob.ok('DELETE', '/me');
  const feed = await ann.ok('GET', '/entries/changes');
  assert.deepEqual([feed.entries.length, JSON.stringify(feed).includes(bob.id)], [251, false]);
});

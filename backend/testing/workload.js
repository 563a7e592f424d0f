import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '@family/rules/time/durations';
import { formWith, picture } from './entries.js';
import { until } from './until.js';
import { eventTypes, familyWithHome, fixAt, routePath } from './walking.js';

const STEPS_PER_PHOTO = 5;
const POINTS_PER_TODO = 10;

async function readAll(member, path, list) {
  const items = [];
  let cursor = '';
  do {
    const page = await member.ok('GET', `${path}cursor=${cursor}`);
    items.push(...page[list]);
    cursor = page.nextCursor;
  } while (cursor);
  return items.reverse();
}

/**
 * A child's phone that never rests: at each step it crosses the edge of Home, sends a message, and adds and ticks a
 * to-do. Like the app's queue, it repeats a write until it is acknowledged, and never after.
 */
class BusyPhone {
  steps = [];
  acknowledged = 0;
  /** Each status other than success that it has been given, and `offline` for no reply. */
  setbacks = new Set();
  isStopping = false;

  constructor({ parent, child }, startedAt) {
    Object.assign(this, { parent, child, startedAt });
  }

  async #send(method, path, body) {
    for (;;) {
      const reply = await this.child.call(method, path, body).catch(() => ({ status: 'offline' }));
      if (reply.status < 300) return (this.acknowledged += 1);
      this.setbacks.add(reply.status);
      assert.ok(['offline', 429, 503].includes(reply.status), `${method} ${path}: ${JSON.stringify(reply.body)}`);
      await sleep(50, undefined, { ref: false });
    }
  }

  async run() {
    const image = await picture().jpeg().toBuffer();
    while (!this.isStopping) {
      const index = this.steps.length;
      const id = randomUUID();
      const point = fixAt(index % 2 === 0 ? 900 : 10, this.startedAt + index * SECOND);
      const imageKeys = index % STEPS_PER_PHOTO === 0 ? [randomUUID()] : [];
      await this.#send('POST', '/locations', { points: [point] });
      await this.#send('PUT', `/messages/${id}`, { text: `Step ${index}` });
      for (const key of imageKeys) await this.#send('POST', `/media?key=${key}`, formWith(image));
      await this.#send('PUT', `/entries/${id}`, { type: 'todo', title: `Step ${index}`, imageKeys });
      await this.#send('PUT', `/occurrences/${id}`, { status: 'done' });
      this.steps.push({ id, point, imageKeys });
    }
  }

  /** Fails unless the parent sees each step exactly once, with all that should follow from it. */
  async verify() {
    const { parent, child, steps } = this;
    const ids = steps.map(({ id }) => id);
    const crossings = steps.slice(1).map((_, index) => (index % 2 === 0 ? 'arrive' : 'depart'));
    const inbox = await readAll(parent, '/notifications?', 'notifications');
    const told = (kind) => inbox.filter(({ data }) => data.kind === kind);
    const { points } = await parent.ok('GET', routePath(child));
    const messages = await readAll(parent, '/messages?with=everyone&', 'messages');
    const { members } = await parent.ok('GET', '/leaderboard');

    assert.deepEqual(
      points.map(({ recordedAt }) => recordedAt),
      steps.map(({ point }) => point.recordedAt),
    );
    assert.deepEqual(await eventTypes(parent, child), crossings);
    assert.deepEqual(
      told('spot').map(({ data }) => data.type),
      crossings,
    );
    assert.deepEqual(
      messages.map(({ id }) => id),
      ids,
    );
    assert.deepEqual([told('message').length, told('todo').length], [ids.length, ids.length]);
    assert.equal(members.find(({ id }) => id === child.id).totalPoints, ids.length * POINTS_PER_TODO);
    for (const key of steps.flatMap(({ imageKeys }) => imageKeys)) await parent.ok('GET', `/media/${key}`);
  }
}

/** Several families, each with a busy phone. */
export async function startWorkload(server, familyCount) {
  const families = [];
  for (let count = 0; count < familyCount; count++) {
    const family = await familyWithHome(server);
    await family.parent.ok('POST', '/billing/purchase', {});
    families.push(family);
  }
  // Points count only from when sharing went on, and must not be ahead of the server's clock.
  const startedAt = server.now() + SECOND;
  await server.advance(6 * HOUR);
  const phones = families.map((family) => new BusyPhone(family, startedAt));
  let failure;
  const running = phones.map((phone) => phone.run().catch((error) => (failure ??= error)));

  return {
    phones,
    setbacks: () => new Set(phones.flatMap(({ setbacks }) => [...setbacks])),

    /** Waits until every phone has had this many more writes acknowledged. */
    async progress(writes) {
      const goals = phones.map(({ acknowledged }) => acknowledged + writes);
      const isDone = () => failure || phones.every(({ acknowledged }, index) => acknowledged >= goals[index]);
      await until(isDone, 'the phones to make progress', 120_000);
      if (failure) throw failure;
    },

    async stopAndVerify() {
      for (const phone of phones) phone.isStopping = true;
      await Promise.all(running);
      if (failure) throw failure;
      for (const phone of phones) await phone.verify();
    },
  };
}

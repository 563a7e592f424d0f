import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createWriteTurns } from './writeTurns.js';

/** `work(name)` gives work that stays under way until `end(name)`. */
function stage() {
  const running = new Map();
  return {
    work: (name) => () => new Promise((resolve) => running.set(name, resolve)),
    end(name) {
      running.get(name)();
      running.delete(name);
    },
    async underWay() {
      await settle();
      return [...running.keys()];
    },
  };
}

test('calls share a turn until another writer wants one, and then nobody overtakes', async () => {
  const [turns, { work, end, underWay }] = [createWriteTurns(), stage()];
  turns.lend(work('first'));
  await underWay();
  turns.lend(work('second'));
  turns.take(work('writer'));
  turns.lend(work('third'));
  turns.lend(work('fourth'));
  assert.deepEqual(await underWay(), ['first', 'second']);
  end('first');
  assert.deepEqual(await underWay(), ['second']);
  end('second');
  assert.deepEqual(await underWay(), ['writer']);
  end('writer');
  assert.deepEqual(await underWay(), ['third', 'fourth']);
});

test('a call that fails gives the turn back, and the next one waits for a turn of its own', async () => {
  const [turns, { work, underWay }] = [createWriteTurns(), stage()];
  await assert.rejects(
    turns.lend(() => Promise.reject(new Error('the thread died'))),
    /died/,
  );
  turns.take(work('writer'));
  turns.lend(work('next'));
  assert.deepEqual(await underWay(), ['writer']);
});

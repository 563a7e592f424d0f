import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_KINDS } from './kinds.js';
import { canWord, wordAlert } from './wording.js';

const bodyOf = (data) => wordAlert(data, { name: 'A', clock: String }).body;

test('a crossing is told with only as much as is known of its time', () => {
  const crossing = { kind: 'spot', spotName: 'School', at: '18:40' };
  const bodies = [null, '12:00'].flatMap((notBefore) =>
    ['depart', 'arrive'].map((type) => bodyOf({ ...crossing, type, notBefore })),
  );
  assert.deepEqual(bodies, [
    'A left School 18:40',
    'A arrived at School 18:40',
    'A left School between 12:00 and 18:40',
    'A arrived at School by 18:40',
  ]);
});

test('every kind and type that the server raises has words', () => {
  const raised = Object.entries(ALERT_KINDS).filter(([kind]) => kind !== 'reminder');
  const all = raised.flatMap(([kind, { types = { any: {} } }]) => Object.keys(types).map((type) => ({ kind, type })));
  assert.deepEqual(
    all.filter((data) => !canWord({ ...data, nickname: 'A' })),
    [],
  );
});

test("release 1.0's alerts and a newer server's keep the words that they came with", () => {
  const unknown = [
    { kind: 'spot', type: 'arrive' },
    { kind: 'weather', nickname: 'A' },
    { kind: 'late', type: 'early', nickname: 'A' },
  ];
  assert.deepEqual(unknown.filter(canWord), []);
});

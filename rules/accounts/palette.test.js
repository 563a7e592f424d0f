import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCENT_COLORS, MEMBER_COLORS } from './palette.js';

// Distances are in OKLab, times 100, where about 2 is the smallest difference that people notice.
const CLEARLY_APART = 13;
const APART_WITH_DEFICIENCY = 10;

const RGB_TO_CONES = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const CONES_TO_OKLAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];

// Machado's simulation of each deficiency at full severity, on linear RGB.
const DEFICIENCIES = {
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
};

const multiply = (matrix, vector) => matrix.map((row) => row.reduce((sum, cell, i) => sum + cell * vector[i], 0));

const linearRgb = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

function perceive(hex, deficiency) {
  const rgb = deficiency ? multiply(deficiency, linearRgb(hex)) : linearRgb(hex);
  const inGamut = rgb.map((value) => Math.min(1, Math.max(0, value)));
  return multiply(CONES_TO_OKLAB, multiply(RGB_TO_CONES, inGamut).map(Math.cbrt));
}

function distance([one, other], deficiency) {
  const [a, b] = [perceive(one, deficiency), perceive(other, deficiency)];
  return 100 * Math.hypot(...a.map((value, i) => value - b[i]));
}

const pairsOf = (colors) => colors.flatMap((one, i) => colors.slice(i + 1).map((other) => [one, other]));
const closerThan = (least, pairs, deficiency) => pairs.filter((pair) => distance(pair, deficiency) < least);

test('there are 12 presets, in upper-case hex', () => {
  assert.equal(MEMBER_COLORS.filter((color) => /^#[0-9A-F]{6}$/.test(color)).length, 12);
});

test('the presets stay apart from each other', () => {
  assert.deepEqual(closerThan(CLEARLY_APART, pairsOf(MEMBER_COLORS)), []);
});

test('the presets stay apart from the accent', () => {
  const pairs = MEMBER_COLORS.flatMap((color) => ACCENT_COLORS.map((accent) => [color, accent]));
  assert.deepEqual(closerThan(CLEARLY_APART, pairs), []);
});

for (const [name, deficiency] of Object.entries(DEFICIENCIES)) {
  test(`the first six stay apart with ${name}`, () => {
    assert.deepEqual(closerThan(APART_WITH_DEFICIENCY, pairsOf(MEMBER_COLORS.slice(0, 6)), deficiency), []);
  });
}

test('the measure catches a red and a green that only deuteranopia confuses', () => {
  const pair = ['#D9603B', '#5FA03B'];
  assert.ok(distance(pair) > CLEARLY_APART);
  assert.ok(distance(pair, DEFICIENCIES.deuteranopia) < APART_WITH_DEFICIENCY);
});

import { CHARACTER_COUNT } from '@family/rules/accounts/familySchemas';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import Color from 'color';
import { themes } from '.';
import { CHARACTER_NAMES, characterSvg } from './characters';

const unreadable = (inks, grounds) =>
  inks.flatMap((ink) =>
    grounds.filter((ground) => Color(ink).contrast(Color(ground)) < 4.5).map((ground) => `${ink} on ${ground}`),
  );

describe.each(Object.entries(themes))('the %s theme', (_, { color, tones, memberShades }) => {
  const shades = [...MEMBER_COLORS.map((member) => memberShades(member)), ...Object.values(tones)];

  test('every text colour has a contrast of 4.5 on every ground', () => {
    const inks = [color.ink, color.inkSoft, ...shades.map(({ ink }) => ink)];
    const tinted = shades.map(({ fill, tint }) => Color(color.pane).mix(Color(fill), Color(tint).alpha()).hex());
    const grounds = [color.page, color.pageWash, color.pane, color.sheet, ...shades.map(({ wash }) => wash), ...tinted];
    expect(unreadable(inks, grounds)).toEqual([]);
  });

  test('text on a solid colour has a contrast of 4.5', () => {
    expect(shades.flatMap(({ fill, onFill }) => unreadable([onFill], [fill]))).toEqual([]);
    expect(unreadable([color.onAccent], [color.accent, color.alertDot])).toEqual([]);
  });

  test("a member's text shade keeps the hue of their colour", () => {
    for (const member of MEMBER_COLORS) {
      expect(Math.abs(Color(memberShades(member).ink).hue() - Color(member).hue())).toBeLessThan(3);
    }
  });
});

test("every character that the server accepts is its own figure in the member's colour, in each mood", () => {
  const drawings = CHARACTER_NAMES.flatMap((_, character) =>
    ['awake', 'dozing', 'incognito'].map((mood) => characterSvg(character, MEMBER_COLORS[3], mood)),
  );
  expect(new Set(drawings).size).toBe(CHARACTER_COUNT * 3);
  expect(drawings.filter((svg) => !svg.includes(MEMBER_COLORS[3]) || /undefined|NaN/.test(svg))).toEqual([]);
});

import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { conflict, invalid } from '../../errors.js';

/** The colour that a member gets beside the `others`: the one asked for, or else the first free preset. */
export function assignColor(wanted, others) {
  const free = MEMBER_COLORS.filter((preset) => others.every(({ color }) => color !== preset));
  if (wanted === undefined) return free[0] ?? MEMBER_COLORS[others.length % MEMBER_COLORS.length];
  const color = wanted.trim().toUpperCase();
  if (!MEMBER_COLORS.includes(color)) throw invalid(`Colour must be one of ${MEMBER_COLORS.join(', ')}`, 'color');
  if (free.length > 0 && !free.includes(color)) {
    throw conflict('color_taken', 'Someone in the family already has this colour', 'color');
  }
  return color;
}

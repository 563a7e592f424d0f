import { nicknameKey } from '@family/rules/accounts/nicknames';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { iso } from '@family/rules/time/iso';
import { conflict, invalid } from '../../errors.js';
import { listMembers } from '../../models/accounts/users.js';

/** The colour that a member gets beside the `others`: the one asked for, or else the first free preset. */
function assignColor(wanted, others) {
  const free = MEMBER_COLORS.filter((preset) => others.every(({ color }) => color !== preset));
  if (wanted === undefined) return free[0] ?? MEMBER_COLORS[others.length % MEMBER_COLORS.length];
  const color = wanted.trim().toUpperCase();
  if (!MEMBER_COLORS.includes(color)) throw invalid(`Colour must be one of ${MEMBER_COLORS.join(', ')}`, 'color');
  if (free.length > 0 && !free.includes(color)) {
    throw conflict('color_taken', 'Someone in the family already has this colour', 'color');
  }
  return color;
}

function requireFreeNickname(nickname, others) {
  if (others.some((other) => nicknameKey(other.nickname) === nicknameKey(nickname))) {
    throw conflict('nickname_taken', 'Someone in the family already has this nickname', 'nickname');
  }
}

/** The fields to store for someone who is new beside the `others`. */
export function newProfile({ nickname, color, character, phoneNumber }, others) {
  requireFreeNickname(nickname, others);
  return { nickname, character, phoneNumber, color: assignColor(color, others) };
}

/** The fields to store for a change to a member's profile. A nickname or colour that they already share may stay. */
export async function changedProfile(tx, member, { nickname, color, character, phoneNumber }) {
  const others = (await listMembers(tx, member.familyId)).filter(({ id }) => id !== member.id);
  if (nickname !== undefined && nicknameKey(nickname) !== nicknameKey(member.nickname)) {
    requireFreeNickname(nickname, others);
  }
  const keepsColor = color === undefined || color.toUpperCase() === member.color;
  return { nickname, character, phoneNumber, color: keepsColor ? member.color : assignColor(color, others) };
}

/** What the whole family may know of a member. */
export const viewProfile = ({ id, nickname, color, character, phoneNumber, hasPhone, email, pairedAt }) => ({
  ...{ id, nickname, color, character, phoneNumber, hasPhone },
  hasAddress: email !== null,
  pairedAt: iso(pairedAt),
});

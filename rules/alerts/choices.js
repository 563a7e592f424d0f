import { toWallTime } from '../time/days.js';

// A reader's choices of crossings are a list of `{memberId?, spotId?, type?, wanted}`. A part that is left out means
// "any", so it covers later members and spots too. The last choice that covers a crossing decides.

const PARTS = ['memberId', 'spotId', 'type'];

export const EVERYTHING = { crossings: [], quietHours: null, silenceHours: {} };

const covers = (choice, other) => PARTS.every((part) => !choice[part] || choice[part] === other[part]);

export const wantsCrossing = (choices, crossing) =>
  choices.filter((choice) => covers(choice, crossing)).at(-1)?.wanted ?? true;

/** Adds a choice, and drops the earlier ones that it overrules. */
const withChoice = (choices, choice) => [...choices.filter((earlier) => !covers(choice, earlier)), choice];

/** Quiet hours are `{from, until, timeZone}`, with times as "22:00", and may run past midnight. */
export function isQuietAt(quietHours, time) {
  if (!quietHours) return false;
  const { from, until, timeZone } = quietHours;
  const clock = new Date(toWallTime(time, timeZone)).toISOString().slice(11, 16);
  return from < until ? clock >= from && clock < until : clock >= from || clock < until;
}

/** A reader's choices after a change that fits `choiceChangeSchema`. */
export function changeChoices(choices, { crossing, quietHours = choices.quietHours, silence }) {
  const hours = Object.entries({ ...choices.silenceHours, ...(silence && { [silence.memberId]: silence.hours }) });
  return {
    crossings: crossing ? withChoice(choices.crossings, crossing) : choices.crossings,
    quietHours,
    silenceHours: Object.fromEntries(hours.filter(([, count]) => count !== null)),
  };
}

/** The choices without those that name a member or a spot that `isGone`. */
export const pruneChoices = ({ crossings, quietHours, silenceHours }, isGone) => ({
  crossings: crossings.filter(({ memberId, spotId }) => ![memberId, spotId].some((id) => id && isGone(id))),
  quietHours,
  silenceHours: Object.fromEntries(Object.entries(silenceHours).filter(([memberId]) => !isGone(memberId))),
});

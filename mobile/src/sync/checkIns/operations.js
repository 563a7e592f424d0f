import { SECOND } from '@family/rules/time/durations';
import { postAnswer, postEnd, putCheckIn } from '../../api/checkIns';
import { unlessMissing } from '../../api/ApiError';

// Every payload has the check-in's `id`.
export const CALL = 'checkIn.call';
export const SAFE = 'checkIn.safe';
export const SEND = 'checkIn.send';
export const END = 'checkIn.end';
export const ANSWER = 'checkIn.answer';

// A call for help waits behind nothing, and "I'm safe" never overtakes it.
const HELP = { lane: 'help', stepsAside: false, longestWaitMs: 5 * SECOND };
const USUAL = { lane: 'checkIns', longestWaitMs: 15 * SECOND };

const end = (checkIn) => postEnd(checkIn).catch(unlessMissing);

export const CHECK_IN_OPERATIONS = {
  [CALL]: { ...HELP, send: putCheckIn },
  [SAFE]: { ...HELP, send: end },
  [SEND]: { ...USUAL, send: putCheckIn },
  [END]: { ...USUAL, send: end },
  [ANSWER]: { ...USUAL, send: (checkIn) => postAnswer(checkIn).catch(unlessMissing) },
};

import { ENTRY_CHANGES } from '../entries/changeWording.js';

// The words of every alert, for the server's `title` and `body` and for the app. Each takes the alert's data and a
// `voice`: the `name` of the member whom it is about, whether they are the reader (`isOwn`), and a `clock` for instants.

export const nameCrossing = ({ type, spotName }) => `${type === 'arrive' ? 'arrived at' : 'left'} ${spotName}`;

/** With `notBefore`, all that is known is that it happened between then and `at`. */
export function timeCrossing({ type, at, notBefore }, clock) {
  if (!notBefore) return clock(at);
  return type === 'arrive' ? `by ${clock(at)}` : `between ${clock(notBefore)} and ${clock(at)}`;
}

/** "left School 15:42" */
export const wordCrossing = (crossing, clock) => `${nameCrossing(crossing)} ${timeCrossing(crossing, clock)}`;

/** "Last seen at School 15:20, battery 4%" */
export function wordSighting({ hidden, lastSeen }, clock) {
  if (hidden) return 'Location hidden';
  if (!lastSeen) return 'No position yet';
  const { placeName, isSpot, at, batteryPct } = lastSeen;
  const place = placeName ? `${isSpot ? `at ${placeName}` : placeName.replace(/^Near /, 'near ')} ` : '';
  return `Last seen ${place}${clock(at)}${batteryPct == null ? '' : `, battery ${batteryPct}%`}`;
}

const FAMILY = {
  joined: (name) => `${name} joined the family`,
  added: (name) => `${name} was added to the family`,
  paired: (name) => `A phone was paired for ${name}`,
  left: (name) => `${name} left the family`,
  removed: (name) => `${name} was removed from the family`,
  deleted: () => 'A member deleted their account and left the family',
  erased: () => 'A member with no e-mail address was removed, and their account deleted',
  organiser: (name, { isOwn }) => `${isOwn ? 'You are' : `${name} is`} now the organiser`,
  renamed: (name, voice, { familyName }) => `${name} renamed the family to ${familyName}`,
  timeZone: (name, voice, { timeZone }) => `${name} set the family's time zone to ${timeZone}`,
};

const LATE = {
  notArrived: (name, { placeName, start }, clock) => `${name} has not arrived at ${placeName} for ${clock(start)}`,
  noSign: (name, data, clock) =>
    `No sign of ${name} at ${data.placeName} for ${clock(data.start)}. ${wordSighting(data, clock)}`,
  arrived: (name, { placeName, at }, clock) => `${name} arrived at ${placeName} ${clock(at)}`,
};

const CHECK_INS = {
  here: (name) => ['Check-in', `${name} checked in`],
  pickUp: (name) => ['Pick me up', `${name} asks to be picked up`],
  request: (name) => ['Check in, please', `${name} asks you to check in`],
  help: (name) => ['Call for help', `${name} needs help`],
  answered: (name) => ['Answered', `${name} is on it`],
  safe: (name) => ['All clear', `${name} is safe`],
};

const WORDS = {
  spot: (data, { name, clock }) => [
    data.late ? `${data.spotName} (delayed)` : data.spotName,
    `${name} ${wordCrossing(data, clock)}`,
  ],
  message: ({ preview }, { name }) => [name, preview],
  todo: ({ entryTitle }, { name }) => ['To-do done', `${name} completed ${entryTitle}`],
  entry: (data, voice) => [data.entryTitle ?? 'Calendar', ENTRY_CHANGES[data.type](voice.name, data, voice)],
  badge: ({ type, points }, { name, isOwn }) =>
    type === 'praised'
      ? ['Praise', `${name} praised your ${points}-point badge`]
      : ['New badge', `${isOwn ? 'You' : name} earned the ${points}-point badge`],
  family: (data, voice) => [data.familyName, FAMILY[data.type](voice.name, voice, data)],
  late: (data, { name, clock }) => [data.entryTitle, LATE[data.type](name, data, clock)],
  silence: (data, { name, clock }) =>
    data.type === 'back'
      ? ['All clear', `${name}'s phone is back ${clock(data.at)}`]
      : ['Phone silent', `${name}'s phone has gone silent. ${wordSighting(data, clock)}`],
  battery: ({ type, batteryPct }, { name }) =>
    type === 'charged'
      ? ['All clear', `${name}'s phone is charged to ${batteryPct}%`]
      : ['Low battery', `${name}'s battery is at ${batteryPct}%`],
  checkIn({ type, placeName, at, late }, { name, clock }) {
    const [title, body] = CHECK_INS[type](name);
    return [title, [body, placeName, late && `Pressed at ${clock(at)}`].filter(Boolean).join('. ')];
  },
  signIn: ({ deviceName }) => ['New sign-in', `Your account was signed in on ${deviceName ?? 'another device'}`],
  restored: () => [
    'Restored from a backup',
    'The newest changes may be missing, and sharing is off for everyone. Check who is in the family, then switch yours on',
  ],
  test: () => ['Test alert', 'Alerts reach this device'],
};

// Mail passes through other people's servers, so it holds no position, place or title.
const MAIL = {
  late: (name, { type }) => (type === 'noSign' ? `No sign of ${name} at a plan` : `${name} has not arrived for a plan`),
  silence: (name) => `${name}'s phone has gone silent`,
  battery: (name) => `${name}'s battery is low`,
  checkIn: (name) => `${name} needs help`,
};

export function wordMail(data, appUrl) {
  const subject = MAIL[data.kind](data.nickname, data);
  return { subject, text: `${subject}.\n\nOpen Family Location Planner to see more and to answer:\n${appUrl}` };
}

const TYPED = { entry: ENTRY_CHANGES, family: FAMILY, late: LATE, checkIn: CHECK_INS };

/** False for an alert that release 1.0 stored, whose data is too little, and for one from a newer server. */
export const canWord = ({ kind, type, nickname }) =>
  nickname !== undefined && kind in WORDS && (!TYPED[kind] || type in TYPED[kind]);

export function wordAlert(data, voice) {
  const [title, body] = WORDS[data.kind](data, voice);
  return { title, body };
}

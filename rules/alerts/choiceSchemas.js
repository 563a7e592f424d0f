import { object } from 'yup';
import { flag, identifier, timeZone, verbatim, wholeBetween } from '../fields.js';

const clockTime = (label) =>
  verbatim(label)
    .required(`${label} is required`)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, `${label} must be a time such as 22:00`);

const quietHours = object({
  from: clockTime('The start'),
  until: clockTime('The end'),
  timeZone: timeZone().required('Time zone is required'),
}).test('length', 'Quiet hours must end at another time than they start', (it) => !it || it.from !== it.until);

/** Each part changes one thing and leaves the rest, so that two devices never undo each other. */
export const choiceChangeSchema = object({
  crossing: object({
    memberId: identifier('memberId').min(1),
    spotId: identifier('spotId').min(1),
    type: verbatim('type').oneOf(['arrive', 'depart']),
    wanted: flag('wanted').required(),
  }).default(undefined),
  quietHours: quietHours.nullable().default(undefined),
  silence: object({
    memberId: identifier('memberId').required(),
    hours: wholeBetween('Hours', 1, 48).nullable().defined(),
  }).default(undefined),
});

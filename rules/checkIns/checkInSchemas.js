import { mixed, object } from 'yup';
import { identifier, instant, verbatim } from '../fields.js';
import { CHECK_IN_KINDS } from './kinds.js';

export const checkInSchema = object({
  kind: verbatim('Kind')
    .oneOf(Object.keys(CHECK_IN_KINDS), 'Kind must be here, pickUp, help or request')
    .required('Kind is required'),
  // Read like an uploaded point, so that a bad one is dropped and never stops a call for help.
  point: mixed().nullable(),
  // For one that waited in a phone's queue.
  pressedAt: instant('Time of pressing').nullable(),
  askedId: identifier('Member')
    .nullable()
    .when('kind', ([kind], schema) => (kind === 'request' ? schema.required('Choose whom to ask') : schema.strip())),
});

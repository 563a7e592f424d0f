import { object } from 'yup';
import { deviceFields, email, newPassword, password } from './accountSchemas.js';
import { inviteFields } from './familySchemas.js';
import { MINUTE } from '../time/durations.js';
import { flag, text } from '../fields.js';

export const LINK_MINUTES = 15;
export const LINK_LIFE_MS = LINK_MINUTES * MINUTE;

const token = text('Link', 200).required('The link is incomplete');

/** A password field that was left empty counts as not given. */
const optional = (field) => field.transform((value) => (value === '' ? undefined : value)).optional();

export const linkRequestSchema = object({ email, resetsPassword: flag('resetsPassword'), ...inviteFields });
export const linkSchema = object({ token });
export const linkFormSchema = object({
  password: optional(password),
  newPassword: optional(newPassword),
  ...inviteFields,
});
export const redeemSchema = linkFormSchema.shape({
  token,
  endPassword: flag('endPassword'),
  keepAsker: flag('keepAsker'),
  ...deviceFields,
});

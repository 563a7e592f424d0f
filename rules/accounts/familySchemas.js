import { object } from 'yup';
import { identifier, name, text, timeZone, verbatim, wholeBetween } from '../fields.js';
import { codeKey, typedCode } from './codes.js';

export const CHARACTER_COUNT = 10;

// A number copied from a phone's contacts comes with direction marks and unusual spaces and dashes.
const tidyNumber = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

const isDiallable = (number) => /^\+?\d{3,20}$/.test(number.replace(/[ ()./-]/g, ''));

/** Kept as it was written. Left empty, it is removed. */
const phoneNumber = text('Phone number', 32, tidyNumber)
  .transform((number) => (number === '' ? null : number))
  .nullable()
  .test('number', 'Use digits, such as +44 7700 900123', (number) => typeof number !== 'string' || isDiallable(number));

export const profileFields = {
  nickname: name('Nickname', 20),
  color: verbatim('Colour'),
  character: wholeBetween('Character', 0, CHARACTER_COUNT - 1),
  phoneNumber,
};

export const profileSchema = object({
  ...profileFields,
  nickname: profileFields.nickname.required('Nickname is required'),
  character: profileFields.character.required('Choose a character'),
});

const familyName = name('Family name', 40);

export const inviteFields = { inviteCode: typedCode('Invite code'), inviteKey: codeKey() };

const invite = { ...inviteFields, inviteCode: inviteFields.inviteCode.required('Enter the invite code') };

export const createFamilySchema = profileSchema.shape({
  name: familyName.required('Family name is required'),
  timeZone: timeZone().required('Time zone is required'),
});

export const inviteSchema = object(invite);
export const joinFamilySchema = profileSchema.shape(invite);

/** With an `id` of the phone's making, a repeat adds nobody. */
export const newMemberSchema = profileSchema.shape({ id: identifier('id').uuid('id must be a UUID') });
export const memberChangeSchema = object(profileFields);

export const familyChangeSchema = object({
  name: familyName,
  timeZone: timeZone(),
  organiserId: identifier('Organiser'),
});

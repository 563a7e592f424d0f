import { object } from 'yup';
import { identifier, name, timeZone, verbatim, wholeBetween } from '../fields.js';

export const CHARACTER_COUNT = 10;

export const profileFields = {
  nickname: name('Nickname', 20),
  color: verbatim('Colour'),
  character: wholeBetween('Character', 0, CHARACTER_COUNT - 1),
};

export const profileSchema = object({
  ...profileFields,
  nickname: profileFields.nickname.required('Nickname is required'),
  character: profileFields.character.required('Choose a character'),
});

const familyName = name('Family name', 40);

/** Any case, and any spaces or dashes that came with a pasted code. */
const inviteCode = verbatim('Invite code')
  .transform((value) =>
    typeof value === 'string' ? value.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase() : value,
  )
  .required('Enter the invite code');

export const createFamilySchema = profileSchema.shape({
  name: familyName.required('Family name is required'),
  timeZone: timeZone().required('Time zone is required'),
});

export const inviteSchema = object({ inviteCode });
export const joinFamilySchema = profileSchema.shape({ inviteCode });

export const familyChangeSchema = object({
  name: familyName,
  timeZone: timeZone(),
  organiserId: identifier('Organiser'),
});

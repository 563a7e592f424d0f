import { object, string } from 'yup';
import { flag, instant, name, text, verbatim } from '../fields.js';
import { inviteFields, profileFields } from './familySchemas.js';

export const DEVICE_ISSUES = ['permission', 'foregroundOnly', 'approximate', 'servicesOff'];
export const ALERT_TOGGLES = ['arrivals', 'departures', 'todos', 'messages', 'family', 'warnings'];

const MAX_ADDRESS = 254;
export const MAX_DEVICE_NAME = 60;

// No sign-in link would ever reach "ann@gmail".
const addressShape = string().email().matches(/@.+\./);

// yup runs every test and transform, even after the length has failed, and these take quadratic time.
const isShort = (value) => typeof value === 'string' && value.length <= MAX_ADDRESS;

export const email = text('E-mail', MAX_ADDRESS)
  .transform((value) => (isShort(value) ? value.normalize('NFKC').toLowerCase() : value))
  .required('Enter your e-mail address')
  .test(
    'address',
    'That does not look like an e-mail address',
    (value) => !value || (isShort(value) && addressShape.isValidSync(value)),
  );

export const password = verbatim('Password')
  .required('Enter a password')
  .max(200, 'A password can have at most 200 characters');

export const newPassword = password.min(8, 'Use at least 8 characters');

export const deviceName = name('Device name', MAX_DEVICE_NAME);

export const signInSchema = object({ email, password, deviceName });
export const newCredentialsSchema = object({ email, password: newPassword });
export const signUpSchema = newCredentialsSchema.shape({ deviceName, ...inviteFields });

export const meChangeSchema = object({
  ...profileFields,
  shareLocation: flag('Sharing'),
  changedAt: instant('changedAt'),
  hiddenUntil: instant('hiddenUntil').nullable(),
  resume: flag('resume'),
  notify: object(Object.fromEntries(ALERT_TOGGLES.map((toggle) => [toggle, flag(toggle)]))).default(undefined),
});

export const deviceSchema = object({ issue: verbatim('Issue').oneOf(DEVICE_ISSUES).nullable().defined() });

export const pushTokenSchema = object({ token: text('Token', 500).required('Token is required') });

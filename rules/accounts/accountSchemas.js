import { object } from 'yup';
import { flag, instant, name, text, verbatim } from '../fields.js';
import { inviteFields, profileFields } from './familySchemas.js';

export const DEVICE_ISSUES = ['permission', 'foregroundOnly', 'approximate', 'servicesOff', 'notRunning'];
export const ALERT_TOGGLES = ['arrivals', 'departures', 'entries', 'todos', 'messages', 'family', 'warnings'];

const NOT_AN_ADDRESS = 'That does not look like an e-mail address';

export const email = text('E-mail', 254, (typed) => typed.normalize('NFKC').toLowerCase())
  .required('Enter your e-mail address')
  .email(NOT_AN_ADDRESS)
  // No sign-in link would ever reach "ann@gmail".
  .matches(/@.+\./, { message: NOT_AN_ADDRESS, excludeEmptyString: true });

export const password = verbatim('Password')
  .required('Enter a password')
  .max(200, 'A password can have at most 200 characters');

export const newPassword = password.min(8, 'Use at least 8 characters');

export const deviceName = name('Device name', 60);

/** What every way of signing in may say of the device. With the same `retryKey`, a repeat gets the same sign-in. */
export const deviceFields = {
  deviceName,
  retryKey: text('retryKey', 64).min(32, 'retryKey needs at least 32 random characters'),
};

export const deviceNameSchema = object({ deviceName: deviceName.required('Device name is required') });
export const signInSchema = object({ email, password, ...deviceFields });
export const newCredentialsSchema = object({ email, password: newPassword });
export const signUpSchema = newCredentialsSchema.shape({ ...deviceFields, ...inviteFields });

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

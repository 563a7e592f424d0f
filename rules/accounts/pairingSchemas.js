import { object } from 'yup';
import { text } from '../fields.js';
import { MINUTE } from '../time/durations.js';
import { deviceName } from './accountSchemas.js';
import { codeKey, typedCode } from './codes.js';

export const PAIRING_MINUTES = 10;
export const PAIRING_LIFE_MS = PAIRING_MINUTES * MINUTE;

export const pairingCodeSchema = object({
  code: typedCode('Pairing code').required('Enter the pairing code'),
  key: codeKey(),
});

export const pairSchema = pairingCodeSchema.shape({
  deviceName,
  retryKey: text('retryKey', 64).min(32, 'retryKey needs at least 32 random characters'),
});

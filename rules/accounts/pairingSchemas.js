import { object } from 'yup';
import { MINUTE } from '../time/durations.js';
import { deviceFields } from './accountSchemas.js';
import { codeKey, typedCode } from './codes.js';

export const PAIRING_MINUTES = 10;
export const PAIRING_LIFE_MS = PAIRING_MINUTES * MINUTE;

export const pairingCodeSchema = object({
  code: typedCode('Pairing code').required('Enter the pairing code'),
  key: codeKey(),
});

export const pairSchema = pairingCodeSchema.shape(deviceFields);

import { object } from 'yup';
import { verbatim } from '../fields.js';

/** What a phone knows of a purchase. Local billing needs none of it. */
export const purchaseSchema = object({
  store: verbatim('Store').oneOf(['apple', 'google'], 'Store must be apple or google'),
  reference: verbatim('Reference').max(4096, 'Reference is too long'),
});

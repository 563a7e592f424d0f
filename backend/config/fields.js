import { number, string } from 'yup';

const isWebAddress = (value) => value === undefined || (/^https?:\/\//i.test(value) && URL.canParse(value));

export const webAddress = () =>
  string().trim().test('url', '${path} must start with http:// or https://', isWebAddress);

export const amount = () => number().typeError('${path} must be a number');

/** A setting that must be given whenever `other` is. */
export const neededWith = (other) =>
  string()
    .trim()
    .when(other, { is: Boolean, then: (field) => field.required(`\${path} is needed with ${other}`) });

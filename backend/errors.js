import lodash from 'lodash';

// Some messages quote what was sent.
const shorten = (message) => lodash.truncate(message?.slice(0, 1000), { length: 300 });

/** A request that the server turns down on purpose. Its message is written for the user. */
export class HttpError extends Error {
  constructor(status, code, message, fields) {
    super(shorten(message));
    Object.assign(this, { status, code, fields: fields && lodash.mapValues(fields, shorten) });
  }
}

export const invalid = (message, field) => new HttpError(400, 'invalid', message, field && { [field]: message });
export const signedOut = (message = 'Sign in to continue') => new HttpError(401, 'signed_out', message);
export const needsPlan = (code, message) => new HttpError(402, code, message);
export const forbidden = (message) => new HttpError(403, 'forbidden', message);
export const noFamily = () => new HttpError(403, 'no_family', 'Create or join a family first');
export const notFound = (message = 'Not found') => new HttpError(404, 'not_found', message);
export const conflict = (code, message, field) => new HttpError(409, code, message, field && { [field]: message });
export const tooLarge = (message) => new HttpError(413, 'too_large', message);
export const tooFast = (message = 'Too many requests. Try again in a minute', waitS) =>
  Object.assign(new HttpError(429, 'too_fast', message), { waitS });
export const unavailable = (message = 'The server is busy. Try again soon') =>
  new HttpError(503, 'unavailable', message);
export const clockBehind = () =>
  new HttpError(503, 'clock_behind', "The server's clock is behind. Ask whoever runs it to set it right");

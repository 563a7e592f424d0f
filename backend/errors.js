/** A request that the server turns down on purpose. Its message is written for the user. */
export class Refusal extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const invalid = (message, field) => new Refusal(400, 'invalid', message, field && { [field]: message });
export const signedOut = (message = 'Sign in to continue') => new Refusal(401, 'signed_out', message);
export const needsPlan = (code, message) => new Refusal(402, code, message);
export const forbidden = (message) => new Refusal(403, 'forbidden', message);
export const noFamily = () => new Refusal(403, 'no_family', 'Create or join a family first');
export const notFound = (message = 'Not found') => new Refusal(404, 'not_found', message);
export const conflict = (code, message, field) => new Refusal(409, code, message, field && { [field]: message });
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooFast = (message = 'Too many requests. Try again in a minute') => new Refusal(429, 'too_fast', message);
export const unavailable = (message = 'The server is busy. Try again soon') => new Refusal(503, 'unavailable', message);

import { isOutage } from '../database/outage.js';
import { HttpError, invalid, notFound, tooLarge, unavailable } from '../errors.js';

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) return tooLarge('The request is too large');
  if (error.statusCode === 404) return notFound();
  if (error.statusCode >= 400 && error.statusCode < 500) return invalid(error.message);
  if (isOutage(error)) return unavailable('The server cannot reach its storage. Try again soon');
  return new HttpError(500, 'internal', 'Something went wrong on the server');
}

export function sendHttpError(reply, { status, code, message, fields, waitS }) {
  if (waitS) reply.header('retry-after', waitS);
  if (status === 503) reply.header('retry-after', 5);
  return reply.code(status).send({ error: { code, message, fields } });
}

/** For requests that fail before they reach a route, such as one with a broken URL. */
export const answerFrameworkError = (error, _request, reply) => sendHttpError(reply, toHttpError(error));

export function answerErrors(app, { log }) {
  app.setErrorHandler((error, request, reply) => {
    const answer = toHttpError(error);
    if (answer !== error && answer.status >= 500) {
      log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
    }
    return sendHttpError(reply, answer);
  });
}

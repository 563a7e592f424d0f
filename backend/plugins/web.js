import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { notFound } from '../errors.js';
import { sendHttpError } from './errors.js';

// The build names these files after their content.
const NEVER_CHANGES = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setHeaders(reply, path) {
  reply.setHeader('cache-control', NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  reply.setHeader('x-content-type-options', 'nosniff');
  reply.setHeader('content-security-policy', "script-src 'self'; object-src 'none'; frame-ancestors 'none'");
  // Sign-in and invite links carry their secret in the address.
  reply.setHeader('referrer-policy', 'strict-origin');
}

/** Serves the browser version, if it is built. The app reads the path itself, so every page is `index.html`. */
export async function serveWebApp(app, { config: { webDir } }) {
  const isBuilt = existsSync(join(webDir, 'index.html'));
  if (isBuilt)
    await app.register(fastifyStatic, { root: webDir, cacheControl: false, preCompressed: true, setHeaders });

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage = method === 'GET' && !url.startsWith('/api/') && headers.accept?.includes('text/html');
    if (!isPage) return sendHttpError(reply, notFound());
    if (!isBuilt) return sendHttpError(reply, notFound('The browser version is not built. Run `npm run build`'));
    return reply.removeHeader('cache-control').sendFile('index.html');
  });
}

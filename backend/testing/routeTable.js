import { readdirSync } from 'node:fs';

const FOLDER = new URL('routes/', import.meta.url);
const subjects = await Promise.all(readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER))));

/**
 * Every route, with who may call it and a request that works for the household's child:
 * `'METHOD /path': [answers, (household) => ({ params, query, body }), who it works for if not the child]`.
 */
export const ROUTES = Object.assign({}, ...subjects.map(({ routes }) => routes));

export const nameOf = ({ method, url }) => `${method} ${url.replace(/^\/api/, '')}`;

/** The arguments for `Client.call`. */
export function toCall(name, { params, query, body } = {}) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, key) => params[key]);
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path, body];
}

export const exampleOf = async (name, household) => (await ROUTES[name][1]?.(household)) ?? {};

import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE, isShipped, readJson, ROOT, sourceFiles, WEB_BUILD } from './paths.js';
import { runNpm } from './run.js';

const STAGE = join(CACHE, 'package');
const RULES = '@family/rules';
const RULES_FOLDER = `node_modules/${RULES}`;

const readOwn = (path) => readJson(join(ROOT, path));
const stageJson = (path, value) => writeFileSync(join(STAGE, path), JSON.stringify(value, null, 2));

/** The server's dependencies, at the versions that the tests ran with. */
function lockedDependencies() {
  const { packages } = readOwn('package-lock.json');
  const versionOf = (name) => (packages[`backend/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version;
  const wanted = { ...packages.rules.dependencies, ...packages.backend.dependencies };
  return Object.fromEntries(Object.entries(wanted).map(([name, range]) => [name, versionOf(name) ?? range]));
}

/**
 * The npm commands that install the tarball in an empty folder. Without a package.json there, npm would install into any
 * project that it finds further up, and only that file can allow the script that gives SQLite its binary.
 */
export const installCommands = (tarball) => [
  ['init', '--yes'],
  ['pkg', 'set', '--json', 'allowScripts.better-sqlite3=true'],
  ['install', tarball],
];

/** Packs the server, the rules and the built browser version, and returns the tarball's path. */
export async function makeTarball(destination) {
  rmSync(STAGE, { recursive: true, force: true });
  const files = ['README.md', 'CHANGELOG.md', ...['backend', 'rules', 'docs'].flatMap(sourceFiles).filter(isShipped)];
  for (const path of files.filter((file) => !file.endsWith('package.json'))) {
    cpSync(join(ROOT, path), join(STAGE, path.replace(/^rules\//, `${RULES_FOLDER}/`)));
  }
  cpSync(WEB_BUILD, join(STAGE, 'mobile/dist'), { recursive: true });

  const { name, version, description, type, engines, overrides } = readOwn('package.json');
  const bin = { [name]: 'backend/cli.js' };
  // A package's own `overrides` do not apply, so this one is listed: Fastify's newer choice of it needs Node 22.
  const dependencies = { ...lockedDependencies(), 'light-my-request': overrides['light-my-request'] };
  stageJson('package.json', {
    name,
    version,
    description,
    type,
    engines,
    bin,
    dependencies,
    bundleDependencies: [RULES],
  });
  // npm would expect a bundled package's own dependencies in the tarball too.
  stageJson(`${RULES_FOLDER}/package.json`, { ...readOwn('rules/package.json'), dependencies: undefined });

  mkdirSync(destination, { recursive: true });
  await runNpm(['pack', '--pack-destination', destination], { cwd: STAGE, quiet: true });
  return join(destination, `${name}-${version}.tgz`);
}

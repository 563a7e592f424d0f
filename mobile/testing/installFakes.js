import { readdirSync } from 'node:fs';
import path from 'node:path';

// Each file under fakes/ stands in for the module that has its path as a name.
const FAKES = path.join(__dirname, 'fakes');

for (const file of readdirSync(FAKES, { recursive: true }).filter((name) => name.endsWith('.js'))) {
  jest.doMock(file.slice(0, -'.js'.length).replaceAll(path.sep, '/'), () => require(path.join(FAKES, file)));
}

// The tests' own server is never behind a proxy.
process.env.no_proxy = '127.0.0.1';

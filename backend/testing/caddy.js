import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { until } from './until.js';

// On loopback alone, with certificates from an authority of its own that nothing else is made to trust.
const OPTIONS = `{
  admin off
  default_bind 127.0.0.1
  local_certs
  skip_install_trust
  auto_https disable_redirects
  servers {
    protocols h1 h2
  }
}
`;

/** Runs the real Caddy on a site's configuration, with all its files in `folder`. */
export async function startCaddy(folder, site) {
  const file = join(folder, 'Caddyfile.test');
  await writeFile(file, OPTIONS + site);
  const caddy = spawn('caddy', ['run', '--adapter', 'caddyfile', '--config', file], {
    env: { PATH: process.env.PATH, HOME: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(caddy, 'spawn');
  let log = '';
  caddy.stderr.on('data', (chunk) => (log += chunk));
  const hasCertificate = () => !log.includes('acquiring lock') || log.includes('certificate obtained');
  await until(() => caddy.exitCode !== null || (log.includes('serving initial') && hasCertificate()), 'Caddy');
  if (caddy.exitCode !== null) throw new Error(`Caddy did not start:\n${log}`);
  return { stop: () => caddy.kill('SIGKILL') && once(caddy, 'exit') };
}

export const authorityIn = (folder) => join(folder, '.local/share/caddy/pki/authorities/local/root.crt');

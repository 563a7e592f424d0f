import { userInfo } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@family/rules/limits';

const CLI = join(import.meta.dirname, '../../cli.js');
const LARGEST_BODY_MB = LIMITS.imageBytes / 2 ** 20 + 1;

// systemd reads % as the start of one of its own codes, and $ in a command as a variable.
const escaped = (path) => path.replaceAll('%', '%%');
const quoted = (word) => JSON.stringify(escaped(word).replaceAll('$', () => '$$'));

/** The settings are read from the working folder. */
const running = (folder, command) => `User=${userInfo().username}
WorkingDirectory=${escaped(folder)}
ExecStart=${quoted(process.execPath)} ${quoted(CLI)} ${command}
UMask=0077
NoNewPrivileges=true`;

/** What systemd and Caddy need to run the installation in `folder`, by file name. */
export const deployFiles = (folder, { publicUrl, port }) => ({
  'family.service': `[Unit]
Description=Family Location Planner
Wants=network-online.target time-sync.target
After=network-online.target time-sync.target

[Service]
${running(folder, 'start')}
Restart=always
RestartSec=5

[Install]
WantedBy=multi-user.target
`,

  'family-backup.service': `[Unit]
Description=Family Location Planner backup

[Service]
Type=oneshot
${running(folder, 'backup')}
Nice=10
`,

  'family-backup.timer': `[Unit]
Description=Family Location Planner nightly backup

[Timer]
OnCalendar=04:00
Persistent=true

[Install]
WantedBy=timers.target
`,

  Caddyfile: `# No access log: addresses can hold coordinates, invite codes and sign-in links.
${publicUrl} {
\trequest_body {
\t\tmax_size ${LARGEST_BODY_MB}MiB
\t}
\treverse_proxy 127.0.0.1:${port}
}
`,
});

import { ensureWebBuild } from './lib/expo.js';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { main, step } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  await ensureGazetteer();
  // Imported late: on a fresh clone its libraries have only just been installed.
  const { openDemo } = await import('./demo/index.js');
  const demo = await openDemo();
  const stop = () => demo.close().then(() => process.exit(0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
  const [you, ...others] = await step('Moving the demo family in', demo.moveIn).catch(async (error) => {
    await demo.close();
    throw error;
  });

  console.log(`
The demo is running at ${demo.url}

  E-mail:    ${you.credentials.email}
  Password:  ${you.credentials.password}

Sign in and watch: Sam arrives somewhere within a minute.
In a private window you can be someone else, with the same password:
${others.map(({ credentials }) => credentials.email).join(', ')}

Press Ctrl+C to stop. Everything is then thrown away.`);
});

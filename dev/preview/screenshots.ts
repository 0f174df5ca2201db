import path from 'node:path';
import { parseArgs } from 'node:util';
import { seedDemo } from '../demo/seed';
import { DEV_DIR } from '../paths';
import { dropDatabasesStartingWith } from '../server/databases';
import { startTestServer } from '../server/testServer';
import { exportPreview, startPreview } from './browser';
import { createHands } from './hands';
import { SCENES } from './scenes';

// npm run screenshots -- [area or scene ...] [--narrow-german] [--reuse-export]
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'narrow-german': { type: 'boolean' }, 'reuse-export': { type: 'boolean' } },
});
const phone = values['narrow-german']
  ? { language: 'de', viewport: { width: 320, height: 640 } }
  : { language: 'en', viewport: { width: 390, height: 844 } };
const folder = path.join(DEV_DIR, 'screenshots', `${phone.language}-${phone.viewport.width}`);
const scenes = Object.entries(SCENES).flatMap(([area, list]) =>
  list.filter(({ name }) => positionals.length === 0 || positionals.includes(area) || positionals.includes(name)),
);

if (!values['reuse-export']) await exportPreview();
const database = `eightcount_screenshots_${process.pid}_`;
const server = await startTestServer(database);
const preview = await startPreview();

try {
  server.work();
  const demo = await seedDemo(server, server.url);

  for (const scene of scenes) {
    const page = await preview.open({
      apiUrl: server.url,
      token: scene.as && demo.logins[scene.as].token,
      link: await scene.link?.(demo),
      viewport: phone.viewport,
      locale: `${phone.language}-DE`,
    });
    page.setDefaultTimeout(20_000);
    page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));

    await scene.play(createHands(page, demo, phone.language, folder)).catch(async (error: Error) => {
      console.error(`${scene.name} failed: ${error.message.slice(0, 400)}`);
      await page.screenshot({ path: path.join(folder, `${scene.name}-FAILED.png`) });
      process.exitCode = 1;
    });
    await page.close();
  }
  console.log(`Played ${scenes.length} scenes into ${folder}`);
} finally {
  await preview.close();
  await server.stop();
  await dropDatabasesStartingWith(database);
}

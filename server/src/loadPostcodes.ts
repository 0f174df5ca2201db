import { statSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from './config/settings';
import { loadPostalFile } from './controllers/places/loadPostal';
import { openDatabase, openPool } from './core/database';
import { createLog } from './core/log';
import { migrate } from './migrate';
import { hasPlaces } from './queries/places/load';

async function main(fileName: string | undefined): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl || !fileName)
    throw new SetupError('Usage: DATABASE_URL=… npm run load-postcodes -w server -- DE.txt');
  // npm runs this in server/, and says in INIT_CWD where the command was typed.
  const file = path.resolve(process.env.INIT_CWD ?? '', fileName);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new SetupError(`There is no file at ${file}.`);

  const log = createLog('warn');
  await migrate(databaseUrl, log);
  const db = openDatabase(openPool(databaseUrl, 1, log));
  try {
    if (!(await hasPlaces(db))) throw new SetupError('Start the server once first, so that it loads the towns.');
    const count = await loadPostalFile(db, file);
    if (count === 0) throw new SetupError(`${fileName} holds no postcodes in GeoNames' format. Is it still zipped?`);
    console.log(`Loaded ${count} postcodes.`);
  } finally {
    await db.destroy();
  }
}

await main(process.argv[2]).catch((error) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});

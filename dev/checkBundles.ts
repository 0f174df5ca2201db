import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS } from './logins';
import { ROOT_DIR } from './paths';

const HERMES_MAGIC = 'c61fbc03';
// Only NativeWind's compiled styles spell a colour's variable out. Its module is empty until Tailwind has run.
const COMPILED_COLOR = '--accent-pressed';
const FROM_DEV = /^[./]*dev\/|@eightcount\/dev|react-native-web\/|expo-dev-/;

/** Proves from a production bundle's source map and bytes that it holds the app and its styles, and nothing from dev/. */
function check(platform: string): void {
  const folder = path.join(ROOT_DIR, 'client/dist/_expo/static/js', platform);
  const file = path.join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? 'missing.hbc');
  const bundle = readFileSync(file);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));

  if (bundle.toString('hex', 0, 4) !== HERMES_MAGIC) throw new Error(`The ${platform} bundle isn't Hermes bytecode`);
  if (!sources.includes('/client/src/App.tsx')) throw new Error(`The ${platform} source map doesn't name the app`);
  if (!bundle.includes(COMPILED_COLOR)) throw new Error(`The ${platform} bundle has no styles`);

  const leaks = [
    ...sources.filter((source) => FROM_DEV.test(source)),
    ...[...Object.values(TEST_LOGINS), '/dev/billing'].filter((text) => bundle.includes(text)),
  ];
  if (leaks.length > 0) throw new Error(`The ${platform} bundle holds dev code: ${leaks.join(', ')}`);
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode from ${sources.length} modules, none from dev/`,
  );
}

check('ios');
check('android');

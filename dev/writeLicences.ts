import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIR } from './paths';

// Writes what the Licences screen shows: the app's own dependencies, and every package in its built bundles.

interface Terms {
  licence: string;
  text: string;
  /** By the name of each package that has these terms. */
  copyrights: Record<string, string>;
}

const CLIENT_DIR = path.join(ROOT_DIR, 'client');
const BUILD_DIR = path.join(CLIENT_DIR, 'dist');
const PACKAGE_FOLDER = /(?!\/).*node_modules\/(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^[# \t]*Copyright (\([cC]\)|©|\d).*$/gm;
const HEADING_LINE = /^[#( \t]*(The )?(MIT|ISC) License.*$/gim;

const readJson = <Content>(...parts: string[]): Content => JSON.parse(readFileSync(path.join(...parts), 'utf8'));

function listPackageFolders(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>(CLIENT_DIR, 'package.json');
  const direct = Object.keys(dependencies).map((name) =>
    existsSync(path.join(CLIENT_DIR, 'node_modules', name)) ? `client/node_modules/${name}` : `node_modules/${name}`,
  );
  const bundled = readdirSync(BUILD_DIR, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => readJson<{ sources: string[] }>(BUILD_DIR, file).sources)
    .flatMap((source) => PACKAGE_FOLDER.exec(source) ?? []);
  return [...new Set([...direct, ...bundled])].filter((folder) => !folder.includes('@eightcount')).sort();
}

function readLicenceFile(folder: string): string {
  const file = readdirSync(folder).find((name) => /^licen[cs]e/i.test(name));
  return file ? readFileSync(path.join(folder, file), 'utf8') : '';
}

/** Without its hard line breaks, a text fits a phone, and many packages share the very same one. */
function reflow(text: string): string {
  const paragraphs = text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

if (!existsSync(BUILD_DIR)) throw new Error('Run `npm run build` first: the list is made from its source maps.');

const allTerms = new Map<string, Terms>();
for (const folder of listPackageFolders()) {
  const { name, license: licence } = readJson<{ name: string; license: string }>(ROOT_DIR, folder, 'package.json');
  const file = readLicenceFile(path.join(ROOT_DIR, folder));
  const text = reflow(file.replace(COPYRIGHT_LINE, '').replace(HEADING_LINE, ''));
  const terms = allTerms.get(licence + text) ?? { licence, text, copyrights: {} };
  terms.copyrights[name] = (file.match(COPYRIGHT_LINE) ?? []).map((line) => line.replace(/^\W+/, '').trim()).join('\n');
  allTerms.set(licence + text, terms);
}

const output = path.join(CLIENT_DIR, 'src/screens/account/licences.json');
writeFileSync(output, `${JSON.stringify([...allTerms.values()], null, 2)}\n`);
console.log(`Wrote ${output}`);

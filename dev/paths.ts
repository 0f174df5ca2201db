import path from 'node:path';

export const DEV_DIR = import.meta.dirname;
export const ROOT_DIR = path.dirname(DEV_DIR);

/** Ignored by git: the dev server's media, rendered clips, the exported preview. */
export const DATA_DIR = path.join(DEV_DIR, '.data');

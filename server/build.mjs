import { build } from 'esbuild';

// Plain JavaScript starts quicker than TypeScript that is compiled on the fly, and in far less memory.
await build({
  entryPoints: ['src/main.ts', 'src/loadPostcodes.ts'],
  absWorkingDir: import.meta.dirname,
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20.19',
  packages: 'external',
});

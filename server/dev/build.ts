import { build } from 'esbuild';
import manifest from '../package.json';

await build({
  entryPoints: ['src/main.ts', 'src/moderator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@atobanashi/contract'),
});

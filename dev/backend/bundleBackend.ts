import { join } from 'node:path';

import { context as createBuildContext } from 'esbuild';

import { PROJECT_DIRECTORY } from './paths';

/** Bundles the functions and the dev server into `outputDirectory`. Both reload when their bundle changes. */
export async function bundleBackend(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  const build = await createBuildContext({
    entryPoints: {
      'functions/index': join(PROJECT_DIRECTORY, 'dev/functions/index.ts'),
      server: join(PROJECT_DIRECTORY, 'dev/server/index.ts'),
    },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  await build.rebuild();
  await (shouldWatch ? build.watch() : build.dispose());
}

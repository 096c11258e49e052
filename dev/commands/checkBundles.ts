// Fails if the source map of a production bundle lists a module from dev/ or tests/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const BUNDLE_DIRECTORIES = ['dist/_expo/static/js/ios', 'dist/_expo/static/js/android', 'functions/dist'];
const DEV_MODULE_PATTERN = /^[./]*(dev|tests)\//;
const DOMAIN_MODULE_PATTERN = /^[./]*domain\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => sourceMapSchema.parse(JSON.parse(readFileSync(join(directory, name), 'utf8'))).sources,
    );
  if (!sources.some((source) => DOMAIN_MODULE_PATTERN.test(source))) {
    throw new Error(`${directory} has no source map with paths relative to the project's root`);
  }

  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) throw new Error(`${directory} contains dev modules: ${devModules.join(', ')}`);
  console.log(`${directory}: ${sources.length} modules, none from dev/`);
}

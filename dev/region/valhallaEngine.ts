import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { Actor } from '@valhallajs/valhallajs';
import { z } from 'zod';

import { PROJECT_DIRECTORY } from '@/dev/backend/paths';

import { getExtractPath, getRegionCacheDirectory } from './osmExtract';

const CLI_PATH = join(PROJECT_DIRECTORY, 'node_modules/.bin/valhalla');
const CONFIG_FILE_NAME = 'config.json';

const configSchema = z.looseObject({ mjolnir: z.looseObject({}) });

async function runValhallaCommand(...args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(CLI_PATH, args, { maxBuffer: Infinity });
  return stdout;
}

async function buildTiles(directory: string): Promise<void> {
  const configPath = join(directory, CONFIG_FILE_NAME);
  // The package's `getConfig` passes an option that its own script rejects.
  const config = await runValhallaCommand(
    'build_config',
    `--mjolnir-tile-dir=${directory}`,
    `--mjolnir-admin=${join(directory, 'admins.sqlite')}`,
    '--mjolnir-tile-extract=',
    '--logging-type=',
  );
  await writeFile(configPath, config);
  // Without the administrative areas, traffic drives on the left everywhere.
  await runValhallaCommand('build_admins', '--config', configPath, getExtractPath());
  await runValhallaCommand('build_tiles', '--config', configPath, getExtractPath());
}

/** Builds beside `directory` and renames, so that concurrent dev servers never read a partial build. */
async function buildTilesAtomically(directory: string): Promise<void> {
  await mkdir(dirname(directory), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${directory}-`);
  try {
    await buildTiles(temporaryDirectory);
    await rename(temporaryDirectory, directory);
  } catch (error) {
    const wasBuiltByAnotherProcess = existsSync(directory);
    if (!wasBuiltByAnotherProcess) throw error;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** Starts Valhalla in this process, on tiles that are built from the extract on first use. */
export async function startValhallaEngine(): Promise<Actor> {
  const directory = join(getRegionCacheDirectory(), 'valhalla');
  if (!existsSync(directory)) await buildTilesAtomically(directory);

  const config = configSchema.parse(JSON.parse(await readFile(join(directory, CONFIG_FILE_NAME), 'utf8')));
  return new Actor({ ...config, mjolnir: { ...config.mjolnir, tile_dir: directory } });
}

import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readlink, rename, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

import { getMediaLayout } from '../mediaLayout.ts';
import { createValhallaConfig } from './valhallaConfig.ts';

export interface RouteGraph {
  /** Changes when the extract or the build settings change. */
  graphId: string;
  isCached: boolean;
}

const CURRENT_LINK_NAME = 'current';
const runProgram = promisify(execFile);

async function computeGraphId(pbfPath: string): Promise<string> {
  const hash = createHash('md5').update(JSON.stringify(createValhallaConfig('')));
  await pipeline(createReadStream(pbfPath), hash, { end: false });
  return hash.digest('hex');
}

/** The package's own launcher reports success when the builder dies of a signal. */
async function findBuilderPath(): Promise<string> {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const launcherPath = path.join(path.dirname(entryPath), 'bin', 'valhalla-cli.js');
  const { stdout } = await runProgram(process.execPath, [launcherPath, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

async function buildTiles(pbfPath: string, graphDirectory: string): Promise<void> {
  const temporaryDirectory = `${graphDirectory}.${randomUUID()}.tmp`;
  await mkdir(temporaryDirectory, { recursive: true });
  try {
    const config = JSON.stringify(createValhallaConfig(temporaryDirectory));
    await runProgram(await findBuilderPath(), ['--inline-config', config, path.resolve(pbfPath)]);
    await rename(temporaryDirectory, graphDirectory);
  } catch (cause) {
    const { stderr, message } = cause as Error & { stderr?: string };
    throw new Error(
      `${pbfPath}: cannot build a route graph from this OpenStreetMap PBF: ` +
        (stderr?.trim() || message.split('\n')[0]),
      { cause },
    );
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

/** Returns the directory of the graph in use, or `null` if none was built. */
export async function findCurrentGraphDirectory(mediaDirectory: string): Promise<string | null> {
  const { routingDirectory } = getMediaLayout(mediaDirectory);
  try {
    const graphId = await readlink(path.join(routingDirectory, CURRENT_LINK_NAME));
    return path.resolve(routingDirectory, graphId);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Keeps the previous graph, which running requests may still read, and deletes older ones. */
async function switchGraph(mediaDirectory: string, graphId: string): Promise<void> {
  const { routingDirectory } = getMediaLayout(mediaDirectory);
  const previousId = path.basename((await findCurrentGraphDirectory(mediaDirectory)) ?? '');
  if (previousId === graphId) return;

  const temporaryLinkPath = path.join(routingDirectory, `${randomUUID()}.tmp`);
  await symlink(graphId, temporaryLinkPath);
  await rename(temporaryLinkPath, path.join(routingDirectory, CURRENT_LINK_NAME));

  for (const name of await readdir(routingDirectory)) {
    if ([CURRENT_LINK_NAME, graphId, previousId].includes(name)) continue;
    await rm(path.join(routingDirectory, name), { recursive: true, force: true });
  }
}

/**
 * Builds the graph of `pbfPath` unless it exists, and makes it the one that every router on
 * `mediaDirectory` uses. Call it under the publisher lock.
 */
export async function buildRouteGraph(
  pbfPath: string,
  mediaDirectory: string,
): Promise<RouteGraph> {
  const graphId = await computeGraphId(pbfPath);
  const graphDirectory = path.resolve(getMediaLayout(mediaDirectory).routingDirectory, graphId);
  const isCached = existsSync(graphDirectory);
  if (!isCached) await buildTiles(pbfPath, graphDirectory);
  await switchGraph(mediaDirectory, graphId);
  return { graphId, isCached };
}

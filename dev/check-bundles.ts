import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from './stack/config';
import { buildExpoProcess } from './stack/frontend';
import { runProcess, runScript } from './stack/processes';

const PLATFORMS = ['android', 'ios'];
const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js');

/** Returns the bundled files as paths from the repository root, such as `/src/root.tsx`. */
async function readSourcePaths(platform: string): Promise<string[]> {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sourcePaths: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMap: { sources: string[] } = JSON.parse(
      await readFile(path.join(directory, fileName), 'utf8'),
    );
    sourcePaths.push(...sourceMap.sources);
  }
  return sourcePaths;
}

async function assertNoDevelopmentSources(platform: string): Promise<void> {
  const sourcePaths = await readSourcePaths(platform);
  if (!sourcePaths.some((sourcePath) => sourcePath.startsWith('/src/'))) {
    throw new Error(`The ${platform} source map lists no path under /src/, so its paths cannot be checked.`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${developmentPaths.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sourcePaths.length} source files, none from dev/.`);
}

runScript(async () => {
  const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  // The Hermes compiler has no Linux build for Arm, and the check needs only the source maps.
  await runProcess(buildExpoProcess('export', `export ${platformFlags} --source-maps --no-bytecode`));
  for (const platform of PLATFORMS) await assertNoDevelopmentSources(platform);
});

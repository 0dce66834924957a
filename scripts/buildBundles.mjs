/** `npm run bundle`: builds both release bundles, compiles them, and checks that dev/ is absent. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getPackageBinary, runCommand } from '../dev/stack/processes.mjs';
import { ROOT_DIRECTORY, runMain, SetupError } from '../dev/stack/settings.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function assertNoDevSources(sourceMapPath) {
  const sourcePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sections.flatMap(section => section.map.sources)
    .map(source => path.relative(ROOT_DIRECTORY, source));
  // Without this, a change in the map's path format would make the next check pass vacuously.
  if (!sourcePaths.includes('App.js')) {
    throw new SetupError(`${sourceMapPath} does not list App.js.`);
  }
  const devPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith(`dev${path.sep}`));
  if (devPaths.length > 0) {
    throw new SetupError(`${sourceMapPath} lists files under dev/: ${devPaths.join(', ')}`);
  }
}

async function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand(getPackageBinary('react-native'), [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevSources(sourceMapPath);
  // hermes-compiler ships no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(`Not compiling the ${platform} bundle: hermesc does not run on ${process.arch}.`);
    return;
  }
  await runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

await runMain(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await buildBundle('ios');
  await buildBundle('android');
});

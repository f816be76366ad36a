/** Checks what can be checked of the phone builds without a platform SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, resolve, sep } from 'node:path';

import { dependencies } from '../package.json';

const MAX_BYTECODE_BYTES = 8_000_000;
const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const outputDirectory = resolve('dist/bundles');
const hermescPath = resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCli(...cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

function checkAutolinking() {
  const config: CliConfig = JSON.parse(runCli('config'));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const name of nativePackages) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`autolinking: ${nativePackages.length} native packages`);
}

function checkCodegen(platform: Platform) {
  const codegenDirectory = join(outputDirectory, `${platform}-codegen`);
  runCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  );
  const headerCount = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(fileName => fileName.endsWith('.h')).length;
  assert(headerCount > 0, `codegen wrote no headers for ${platform}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

function buildBundle(platform: Platform): string {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  runCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Gradle and Xcode builds, which leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${join(outputDirectory, `${platform}-assets`)}`,
  );
  return bundlePath;
}

function checkSources(platform: Platform, bundlePath: string) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  assert(
    sources.includes(resolve('index.js')),
    `${bundlePath}.map must list sources by absolute path`,
  );
  const devSources = sources.filter(path =>
    path.startsWith(resolve('dev') + sep),
  );
  assert.deepEqual(
    devSources,
    [],
    `${platform} bundle includes ${devSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkBytecodeSize(platform: Platform, bundlePath: string) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
  );
}

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildBundle(platform);
  checkSources(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
}

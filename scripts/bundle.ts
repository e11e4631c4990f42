import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { findDevelopmentModules, findUnlinkedLibraries, type BundledModule } from './releaseChecks';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const CODEGEN_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

// These bundles are checked and never installed, so they need no reachable server.
const env = { API_URL: 'https://api.kivam.invalid', ...process.env };

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { env, encoding: 'utf8', maxBuffer: Infinity });
}

function readBundledModules(sourceMapPath: string): BundledModule[] {
  const sourceMap: { sources: string[]; sourcesContent: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map((sourcePath, index) => ({
    path: path.relative('.', sourcePath),
    source: sourceMap.sourcesContent[index],
  }));
}

function buildBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'map', 'hbc'].map((extension) =>
    path.join(directory, `index.${extension}`),
  );
  mkdirSync(directory, { recursive: true });

  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  const developmentModules = findDevelopmentModules(readBundledModules(sourceMapPath));
  assert(
    developmentModules.length === 0,
    `The ${platform} bundle has development code or a test login in: ${developmentModules.join(', ')}`,
  );

  // The native builds pass the same flags. `-output-source-map` moves debug information out of the bytecode.
  runCommand(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
  const { size } = statSync(bytecodePath);
  assert(size <= MAX_BYTECODE_BYTES, `${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

function checkNativeLibraries(platform: string): void {
  const names = Object.keys(dependencies).filter((name) => existsSync(`node_modules/${name}/android`));
  const config = JSON.parse(runCommand('react-native', ['config', `--platform=${platform}`]));
  const unlinkedNames = findUnlinkedLibraries(names, config.dependencies, platform);
  assert(unlinkedNames.length === 0, `Autolinking on ${platform} does not find: ${unlinkedNames.join(', ')}`);

  runCommand('node', [
    CODEGEN_PATH,
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platform, 'codegen')}`,
  ]);
  console.log(`${platform}: ${names.length} native libraries autolinked, codegen passed`);
}

for (const platform of PLATFORMS) {
  checkNativeLibraries(platform);
  buildBundle(platform);
}

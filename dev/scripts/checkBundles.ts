// Checks what can be checked of the phone builds without a native SDK.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'];
const CLI_PATH = 'node_modules/react-native/cli.js';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. Throws, with the error output, when the program fails. */
function runProgram(program: string, programArguments: string[]): string {
  return execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function checkAutolinking() {
  const config = JSON.parse(runProgram(process.execPath, [CLI_PATH, 'config']));
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android')),
  );
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (!config.project[platform] || unlinkedPackages.length > 0) {
      throw new Error(`Autolinking for ${platform} misses ${unlinkedPackages}`);
    }
  }
  console.log(`Autolinking: ${nativePackages.length} native packages`);
}

function checkCodegen(platform: string, outputDirectory: string) {
  const output = runProgram(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(outputDirectory, `codegen-${platform}`)}`,
  ]);
  if (!output.includes('KithbookSpec')) {
    throw new Error(`Codegen for ${platform} skipped KithbookSpec:\n${output}`);
  }
  console.log(`Codegen for ${platform}: done`);
}

function checkBundle(platform: string, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runProgram(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths: string[] = sourceMap.sources;
  const developmentPaths = sourcePaths
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath))
    .filter(sourcePath => /^(dev|e2e|bench)[\\/]/.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths}`);
  }

  runProgram(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath],
  );
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `Bundle for ${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kithbook-bundle-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, temporaryDirectory);
    checkBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}

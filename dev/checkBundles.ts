import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import {buildReleaseBundle} from './buildReleaseBundle';
import {PROJECT_ROOT} from './projectRoot';

const ENTRY_FILE = 'index.js';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = ['benchmarks', 'dev', 'e2e', 'test', '__tests__'];
const MAX_BUNDLE_BYTES = 5.5 * MEGABYTE;
const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string) {
  const hermesc = HERMESC_BY_HOST[process.platform];
  if (!hermesc) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  execFileSync(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', hermesc),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
}

function findForbiddenModules(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(modulePath =>
      FORBIDDEN_DIRECTORIES.some(directory =>
        modulePath.startsWith(directory + path.sep),
      ),
    );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

/** Prints the sizes, and returns a message for each violated rule. */
function checkBundle(platform: string, outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  buildReleaseBundle({entryFile: ENTRY_FILE, platform, bundlePath});
  compileBytecode(bundlePath, bytecodePath);

  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes)} of minified JS, ${formatMegabytes(bytecodeBytes)} of Hermes bytecode`,
  );

  const violations = findForbiddenModules(sourceMapPath).map(
    modulePath => `${platform}: the bundle contains ${modulePath}`,
  );
  if (bundleBytes > MAX_BUNDLE_BYTES) {
    violations.push(
      `${platform}: the bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
  return violations;
}

function checkBundles() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'thudlog-bundles-'));
  try {
    const violations = PLATFORMS.flatMap(platform =>
      checkBundle(platform, outputDirectory),
    );
    violations.forEach(violation => console.error(violation));
    process.exitCode = violations.length > 0 ? 1 : 0;
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

checkBundles();

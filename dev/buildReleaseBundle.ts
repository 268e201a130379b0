import {execFileSync} from 'node:child_process';
import {PROJECT_ROOT} from './projectRoot';

interface BundleOptions {
  /** Relative to the project root. */
  entryFile: string;
  platform: string;
  bundlePath: string;
}

/** Writes the minified bundle, and its source map to `<bundlePath>.map`. */
export function buildReleaseBundle({
  entryFile,
  platform,
  bundlePath,
}: BundleOptions) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=true',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    // The output appears only in the error of a failed build.
    {cwd: PROJECT_ROOT, encoding: 'utf8', stdio: 'pipe'},
  );
}

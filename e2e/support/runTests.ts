// Runs the given test files, or all of e2e/*.test.ts, against one server.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from '../../dev/runCommand';
import {connectServer} from './startPreview';

const TEST_DIRECTORY = path.resolve(__dirname, '..');
const NODE_ARGUMENTS = [
  '--import=tsx',
  '--test',
  '--test-concurrency=2',
  '--test-reporter=spec',
];

function listTestPaths(): string[] {
  return readdirSync(TEST_DIRECTORY)
    .filter(name => name.endsWith('.test.ts'))
    .map(name => path.join(TEST_DIRECTORY, name));
}

runCommand('test:e2e', async () => {
  const requestedPaths = process.argv.slice(2);
  const paths = requestedPaths.length > 0 ? requestedPaths : listTestPaths();
  const server = await connectServer();
  try {
    const runner = spawn(process.execPath, [...NODE_ARGUMENTS, ...paths], {
      env: {...process.env, PREVIEW_URL: server.url},
      stdio: 'inherit',
    });
    const [exitCode] = await once(runner, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await server.close();
  }
});

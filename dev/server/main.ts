import {parseArgs} from 'node:util';
import {runCommand} from '../runCommand';
import {startPreviewServer, type PreviewServer} from './startPreviewServer';

const DEFAULT_PORT = 8080;
const MAX_PORT = 65_535;

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(
      `--port (${text}) must be an integer from 0 to ${MAX_PORT}`,
    );
  }
  return Number(text);
}

async function startOnDefaultPort(): Promise<PreviewServer> {
  try {
    return await startPreviewServer(DEFAULT_PORT);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return startPreviewServer(0);
  }
}

runCommand('dev', async () => {
  const {port} = parseArgs({options: {port: {type: 'string'}}}).values;
  const {url} = await (port === undefined
    ? startOnDefaultPort()
    : startPreviewServer(parsePort(port)));
  console.log(`Thudlog preview: ${url}`);
  console.log('The first page load builds the bundle, which takes a while.');
});

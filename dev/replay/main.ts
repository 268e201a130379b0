import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {toLocalDate} from '@helpers/localDate';
import {runCommand} from '../runCommand';
import {decodeAudioFile} from './decodeAudioFile';
import {parseReplayOptions} from './parseReplayOptions';
import {simulateSession, type LaunchedApp} from './simulateSession';
import {writeExports} from './writeExports';

export type ReplayOutput = ReturnType<typeof listRecords>;

function listRecords({device, services}: LaunchedApp, startedAtMs: number) {
  const {incidentRepository, sessionRepository} = services;
  const range = {
    from: toLocalDate(startedAtMs),
    to: toLocalDate(device.clock.getNowMs()),
  };
  return {
    sessions: sessionRepository.listSessions(range),
    incidents: incidentRepository.listIncidents(range).map(incident => ({
      ...incident,
      levelSamples: incidentRepository.getLevelSamples(incident.id),
    })),
  };
}

/** Clip names are random UUIDs, and the flag refuses an existing file. */
async function writeClips(
  {device, services: {audioFiles}}: LaunchedApp,
  outputDirectory: string,
) {
  for (const {audioUri} of await audioFiles.listClips()) {
    const targetPath = path.join(outputDirectory, audioUri);
    const bytes = device.disk.readBytes(audioFiles.getClipPath(audioUri));
    mkdirSync(path.dirname(targetPath), {recursive: true});
    writeFileSync(targetPath, bytes, {flag: 'wx'});
  }
}

runCommand('replay', async () => {
  // npm runs a script in the project's root, and INIT_CWD is where it was called.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const options = parseReplayOptions(process.argv.slice(2), baseDirectory);
  const audio = await decodeAudioFile(options.audioPath, options.meteringMode);
  const app = await simulateSession(audio, options);

  mkdirSync(options.outputDirectory, {recursive: true});
  await writeClips(app, options.outputDirectory);
  if (options.shouldExport) {
    await writeExports(app, options.outputDirectory);
  }
  console.log(JSON.stringify(listRecords(app, options.startedAtMs), null, 2));
});

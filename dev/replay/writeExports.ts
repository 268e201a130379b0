import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {toLocalDate} from '@helpers/localDate';
import {resolveRange} from '@modules/export/helpers/resolveRange';
import {createArchiveFile} from '@modules/export/services/createArchiveFile';
import {createWorkbookFile} from '@modules/export/services/createWorkbookFile';
import type {LaunchedApp} from './simulateSession';

/** Writes the workbook and the archive of all records, as the Export screen does. */
export async function writeExports(
  {device, services}: LaunchedApp,
  outputDirectory: string,
) {
  const range = resolveRange(
    {preset: 'all'},
    services.incidentRepository.getDateRange(),
    toLocalDate(device.clock.getNowMs()),
  );
  for (const createFile of [createWorkbookFile, createArchiveFile]) {
    const file = await createFile({range, includesUntagged: true}, services);
    writeFileSync(
      path.join(outputDirectory, path.basename(file.path)),
      device.disk.readBytes(file.path),
    );
  }
}

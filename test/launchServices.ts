import {createAppServices} from '@app/createAppServices';
import {createFakeDevice} from '../dev/fakes/createFakeDevice';
import {readClipLevels} from './readClipLevels';

export const QUIET_DB = 35;
export const LOUD_DB = 70;
/** Longer than the default hang time plus the extraction that follows it. */
export const SETTLE_MS = 7000;
export const ALL_DATES = {from: '2000-01-01', to: '2100-01-01'};

/** Creates the app's services on a fake device. Recovery is still running. */
export function createServices({
  device = createFakeDevice(),
  settings = undefined,
} = {}) {
  const services = createAppServices(device);
  if (settings) {
    services.settingsRepository.updateSettings(settings);
  }
  return bindServices(device, services);
}

/** Launches the app without its UI, and waits for recovery. */
export async function launchServices(options = {}) {
  const app = createServices(options);
  await app.recoveryCompletion;
  return app;
}

/** Launches, starts a session and passes 3 s of quiet. */
export async function startMonitoring(options = {}) {
  const app = await launchServices(options);
  await app.controller.start();
  await app.emitQuiet(3000);
  return app;
}

function bindServices(device, services) {
  const emitQuiet = durationMs =>
    device.recorder.emitLevel({levelDb: QUIET_DB, durationMs});
  const emitNoise = (durationMs, levelDb = LOUD_DB) =>
    device.recorder.emitLevel({levelDb, durationMs});
  const readClip = incident =>
    readClipLevels(
      device.fileSystem.readBytes(
        services.audioFiles.getClipPath(incident.audioUri),
      ),
    );

  return {
    ...services,
    device,
    controller: services.monitoringController,
    emitQuiet,
    emitNoise,
    async emitIncident(durationMs = 2000) {
      await emitNoise(durationMs);
      await emitQuiet(SETTLE_MS);
    },
    getStatus: () => services.monitoringController.status$.getValue(),
    getNotice: () => services.monitoringController.notice$.getValue(),
    listIncidents: () => services.incidentRepository.listIncidents(ALL_DATES),
    listSessions: () => services.sessionRepository.listSessions(ALL_DATES),
    listErrors: () =>
      services.crashSink.listReports().map(report => report.error),
    listTemporaryFiles: () => device.fileSystem.listPaths('/documents/capture'),
    listClipFiles: () => device.fileSystem.listPaths('/documents/clips'),
    readClip,
    /** Returns the distance from the clip's first loud frame to preRollMs. */
    async getOnsetErrorMs(incident) {
      const onset = (await readClip(incident)).find(
        frame => frame.levelDb > QUIET_DB,
      );
      return Math.abs(onset.timeMs - incident.preRollMs);
    },
    lockScreen() {
      device.appLifecycle.setForeground(false);
      device.clock.setTimersSuspended(true);
    },
    /** A forced close and a new launch. `prepareDevice` runs in between. */
    relaunch(prepareDevice = _device => undefined) {
      const nextDevice = device.relaunch();
      prepareDevice(nextDevice);
      return launchServices({device: nextDevice});
    },
  };
}

import type {Root} from 'react-dom/client';
import {createAppServices} from '@app/createAppServices';
import {App} from '../../App';
import {loadSampleData} from '../sampleData/loadSampleData';
import {
  connectAudio,
  connectDownloads,
  connectErrors,
  showSystemBars,
} from './connectBrowser';
import {createPreviewDatePicker} from './createPreviewDatePicker';
import {openPersistentDevice} from './openPersistentDevice';
import type {PreviewControls} from './PreviewControls';
import {parsePreviewOptions} from './previewOptions';
import {startSimulation} from './startSimulation';

/** Renders the real App on a fake device, and sets window.preview. */
export async function launchApp(root: Root) {
  const options = parsePreviewOptions(location.search);
  const {device, isFresh, save, erase} = await openPersistentDevice(options);
  const {appLifecycle, clock, permissions, recorder} = device;
  await loadFonts();

  document.documentElement.classList.add('app');
  if (options.systemBars || window.frameElement) {
    showSystemBars(device);
  }
  connectDownloads(device);
  connectErrors(device);

  const services = createAppServices({
    ...device,
    datePicker: createPreviewDatePicker(device.datePicker.presentation),
  });
  if (isFresh && options.microphone === 'granted') {
    services.settingsRepository.completeOnboarding();
  }
  if (isFresh && options.sampleData) {
    await loadSampleData(options.sampleData, device, services);
  }

  const controls: PreviewControls = {
    ...startSimulation(recorder, options.speed),
    device,
    services,
    audio: connectAudio(device),
    erase,
    setLocked(isLocked) {
      clock.setTimersSuspended(isLocked);
      appLifecycle.setForeground(!isLocked);
    },
    setCallActive(isActive) {
      const fault = options.platform === 'ios' ? 'stalled' : 'silenced';
      recorder.setFault(isActive ? fault : null);
    },
    changeMicrophoneAccess(status) {
      const wasLocked = !appLifecycle.isForeground$.getValue();
      controls.setLocked(true);
      permissions.setMicrophoneStatus(status);
      controls.setLocked(wasLocked);
    },
    loadSampleData: name => loadSampleData(name, device, services),
    forceClose() {
      device.kill();
      return save();
    },
  };
  window.preview = controls;
  root.render(<App services={services} />);
}

/** Loads the faces in preview.css, so that the first layout uses them. */
async function loadFonts() {
  const loads: Promise<FontFace>[] = [];
  document.fonts.forEach(face => loads.push(face.load()));
  await Promise.all(loads);
}

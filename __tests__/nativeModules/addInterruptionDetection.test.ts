import {createEmitter} from '@helpers/createEmitter';
import {addInterruptionDetection} from '@nativeModules/addInterruptionDetection';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';

test('samples that repeat one position while the file does not grow are an interruption', async () => {
  const device = createFakeDevice({platform: 'ios'});
  const samples = createEmitter();
  const driver = {
    positionClock: 'audio',
    start: async path => device.fileSystem.writeBytes(path, new Uint8Array(1)),
    stop: async () => undefined,
    onLevel: samples.subscribe,
  };
  const recorder = addInterruptionDetection(driver, device);
  const handleInterruption = jest.fn();
  recorder.onInterrupted(handleInterruption);
  await recorder.start('/documents/capture.aac');

  for (let elapsedMs = 0; elapsedMs < 7000; elapsedMs += 100) {
    samples.emit({levelDbfs: -55, positionMs: 3000});
    await device.clock.advance(100);
  }

  expect(handleInterruption).toHaveBeenCalledTimes(1);
});

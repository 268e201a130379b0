import {useState} from 'react';
import {MEGABYTE} from '@modules/clips/helpers/storageLimits';
import type {PermissionStatus} from '@nativeModules/Permissions';
import {PanelSelect} from './PanelSelect';
import type {PreviewControls} from './PreviewControls';
import type {PreviewOptions} from './previewOptions';
import {SCENARIOS, type ScenarioName} from './scenarios';

type Action = (controls: PreviewControls) => unknown;

const SCENARIO_CHOICES = Object.entries(SCENARIOS).map(
  ([name, {label}]): [string, ScenarioName] => [label, name as ScenarioName],
);

interface Props {
  options: PreviewOptions;
  getControls(): PreviewControls | undefined;
  isLocked: boolean;
  onToggleLock(): void;
  onRelaunch(): void;
}

export function Panel(props: Props) {
  const {options, getControls, isLocked, onToggleLock, onRelaunch} = props;
  const [message, setMessage] = useState('');

  async function runAction(action: Action, doneMessage = '') {
    const controls = getControls();
    if (!controls) {
      setMessage('The app is still starting.');
      return;
    }
    setMessage('Working…');
    try {
      await action(controls);
      setMessage(doneMessage);
    } catch (error) {
      setMessage(String(error));
    }
  }

  function renderButton(label: string, action: Action, doneMessage?: string) {
    return (
      <button onClick={() => runAction(action, doneMessage)}>{label}</button>
    );
  }

  async function forceClose(controls: PreviewControls) {
    await controls.forceClose();
    onRelaunch();
  }

  function changePlatform(platform: PreviewOptions['platform']) {
    runAction(async controls => {
      await controls.forceClose();
      const url = new URL(location.href);
      url.searchParams.set('platform', platform);
      location.assign(url);
    });
  }

  return (
    <aside className="panel" aria-label="Simulated phone">
      <h1>Simulated phone</h1>
      <PanelSelect
        label="Sound"
        choices={SCENARIO_CHOICES}
        onChange={name => runAction(controls => controls.setScenario(name))}
      />
      <PanelSelect
        label="Time"
        choices={[
          ['Real time', 1],
          ['10× faster', 10],
          ['60× faster', 60],
          ['Held still', 0],
        ]}
        initialValue={options.speed}
        onChange={speed => runAction(controls => controls.setSpeed(speed))}
      />
      <PanelSelect<PreviewOptions['platform']>
        label="Platform"
        choices={[
          ['Android', 'android'],
          ['iOS', 'ios'],
        ]}
        initialValue={options.platform}
        onChange={changePlatform}
      />

      <h2>Faults</h2>
      <PanelSelect<Action>
        label="Microphone"
        choices={[
          ['Working', ({device}) => device.recorder.setFault(null)],
          ['Taken by a call', controls => controls.setCallActive(true)],
          ['Samples stop', ({device}) => device.recorder.setFault('stalled')],
        ]}
        onChange={runAction}
      />
      <PanelSelect
        label="Free storage"
        choices={[
          ['Plenty', undefined],
          ['300 MB', 300 * MEGABYTE],
          ['Low (150 MB)', 150 * MEGABYTE],
          ['Full (40 MB)', 40 * MEGABYTE],
        ]}
        onChange={bytes =>
          runAction(({device}) => device.disk.setFreeBytes(bytes))
        }
      />
      <div className="actions">
        {renderButton(
          'Fail next start',
          ({device}) => device.recorder.failNextStart(),
          'The recorder will fail once.',
        )}
        {renderButton(
          'Fail next share',
          ({device}) => device.shareSheet.failNextShare(),
          'Sharing will fail once.',
        )}
        {renderButton(isLocked ? 'Unlock screen' : 'Lock screen', onToggleLock)}
        {renderButton('Force close', forceClose)}
      </div>

      <h2>Microphone access</h2>
      <div className="actions">
        {renderButton(
          'Grant',
          controls => controls.changeMicrophoneAccess('granted'),
          'Access is granted.',
        )}
        {renderButton(
          'Deny next prompt',
          denyNextPrompt,
          'The next prompt will be refused.',
        )}
        {renderButton(
          'Block',
          controls => controls.changeMicrophoneAccess('blocked'),
          'Access is blocked.',
        )}
        {renderButton('Revoke and close', controls => {
          controls.device.permissions.setMicrophoneStatus('denied');
          return forceClose(controls);
        })}
      </div>

      <h2>Data</h2>
      <div className="actions">
        {renderButton(
          'Load three weeks',
          controls => controls.loadSampleData('weeks'),
          'Three weeks of nights are loaded.',
        )}
        {renderButton(
          'Load 500 incidents',
          controls => controls.loadSampleData('busyDay'),
          'Added 500 incidents to yesterday.',
        )}
        {renderButton('Reset', async controls => {
          await controls.erase();
          onRelaunch();
        })}
      </div>
      <output>{message}</output>
    </aside>
  );
}

function denyNextPrompt(controls: PreviewControls) {
  const status: PermissionStatus = 'denied';
  controls.device.permissions.setNextAnswer(status);
  controls.changeMicrophoneAccess(status);
}

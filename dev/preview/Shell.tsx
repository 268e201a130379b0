import {useRef, useState} from 'react';
import {LockScreen} from './LockScreen';
import {Panel} from './Panel';
import type {PreviewControls} from './PreviewControls';
import {parsePreviewOptions} from './previewOptions';

/** The phone frame and the panel. The iframe gives the app its own window. */
export function Shell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLocked, setIsLocked] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const getControls = (): PreviewControls | undefined =>
    frameRef.current?.contentWindow?.preview;

  const frameUrl = new URL(location.href);
  frameUrl.searchParams.set('systemBars', 'true');

  function toggleLock() {
    getControls()?.setLocked(!isLocked);
    setIsLocked(!isLocked);
  }

  function relaunchApp() {
    setIsLocked(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <main className="shell" key={launchCount}>
      <div className="phone">
        <iframe ref={frameRef} title="Thudlog" src={frameUrl.href} />
        {isLocked && <LockScreen getControls={getControls} />}
      </div>
      <Panel
        options={parsePreviewOptions(location.search)}
        getControls={getControls}
        isLocked={isLocked}
        onToggleLock={toggleLock}
        onRelaunch={relaunchApp}
      />
    </main>
  );
}

import {useEffect, useReducer} from 'react';
import type {PreviewControls} from './PreviewControls';

const REFRESH_INTERVAL_MS = 250;

interface Props {
  getControls(): PreviewControls | undefined;
}

/** Covers the app and shows Android's service notification. */
export function LockScreen({getControls}: Props) {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const service = getControls()?.device.foregroundService;
  const notification = service?.getNotification();
  return (
    <div className="lock-screen">
      <h2>Locked</h2>
      {notification && (
        <div className="notification">
          <strong>{notification.title}</strong>
          {notification.body}
          <button onClick={service?.pressStop}>
            {notification.stopActionLabel}
          </button>
        </div>
      )}
    </div>
  );
}

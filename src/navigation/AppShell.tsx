import {ErrorBoundary} from '@components/ErrorBoundary';
import {ModalHost} from '@components/ModalHost';
import {ToastHost} from '@components/ToastHost';
import {useCrashSink} from '@hooks/useCrashSink';
import {RootNavigator} from './RootNavigator';

/** The layers of the window, from back to front: screens, modals, toasts. */
export function AppShell() {
  const crashSink = useCrashSink();
  return (
    <ErrorBoundary crashSink={crashSink}>
      <ModalHost>
        <RootNavigator />
      </ModalHost>
      <ToastHost />
    </ErrorBoundary>
  );
}

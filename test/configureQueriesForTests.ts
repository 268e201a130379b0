import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';

// A query settles after the event that started it, so outside that event's act().
notifyManager.setNotifyFunction(notify => act(notify));
notifyManager.setScheduler(flush => {
  Promise.resolve().then(flush);
});

// The cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: interval => clearInterval(interval),
});

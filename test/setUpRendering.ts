import {notifyManager} from '@tanstack/react-query';

// A rendered tree's timers fire only when a test advances them, so no result
// depends on the speed of the host. The functions that stay real have no delay.
beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2026-03-10T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

// TanStack Query notifies from a timeout by default. A microtask lets a query
// settle within the act() of the event that started it.
notifyManager.setScheduler(queueMicrotask);

/** Captured at import, before Jest's fake timers replace it. */
const nodeSetImmediate = globalThis.setImmediate;

/** Resolves in a new macrotask, so after every promise chain that can run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => {
    if (typeof document === 'undefined') {
      nodeSetImmediate(resolve);
      return;
    }
    // Browsers delay a nested setTimeout by 4 ms, but not a message.
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

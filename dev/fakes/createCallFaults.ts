/** One-time faults for the next call of an asynchronous native method. */
export function createCallFaults(methodName: string) {
  let nextError: Error | null = null;
  let nextRelease: Promise<void> | null = null;

  return {
    failNext(error = new Error(`Simulated failure of ${methodName}`)) {
      nextError = error;
    },
    /** Returns the function that lets the held call continue. */
    holdNext(): () => void {
      let release = () => {};
      nextRelease = new Promise(resolve => {
        release = resolve;
      });
      return release;
    },
    async applyFaults() {
      const release = nextRelease;
      nextRelease = null;
      await release;
      const error = nextError;
      nextError = null;
      if (error) {
        throw error;
      }
    },
  };
}

/** Runs a command-line entry point. A failure is one line on stderr. */
export function runCommand(name: string, run: () => Promise<void>) {
  run().catch((error: unknown) => {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`${name}: ${message.trim().replace(/\s*\n\s*/g, ' ')}`);
    process.exitCode = 1;
  });
}

export function toIsoTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

const UNITS = ['kB', 'MB', 'GB'];

/**
 * Uses powers of 1,000, as the storage settings of iOS and Android do. A
 * no-break space joins the number and the unit.
 */
export function formatByteSize(sizeBytes: number): string {
  let size = sizeBytes / 1000;
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < UNITS.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  const roundedSize = size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
  return `${roundedSize}\u00a0${UNITS[unitIndex]}`;
}

export class InsufficientSpaceError extends Error {
  /** How much more free space the export needs. */
  readonly missingBytes: number;

  constructor(requiredBytes: number, availableBytes: number) {
    super(
      `requiredBytes (${requiredBytes}) exceeds availableBytes (${availableBytes})`,
    );
    this.missingBytes = requiredBytes - availableBytes;
  }
}

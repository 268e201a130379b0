export type ChunkedFile = ReturnType<typeof createChunkedFile>;

/** File contents that keep appended arrays by reference, without a copy. */
export function createChunkedFile() {
  const chunks: {bytes: Uint8Array; byteOffset: number}[] = [];
  let sizeBytes = 0;

  /** Binary search for the last chunk that starts at or before byteOffset. */
  function findChunkIndex(byteOffset: number): number {
    let low = 0;
    let high = chunks.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((chunks[middle]?.byteOffset ?? Infinity) <= byteOffset) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  return {
    getSizeBytes: () => sizeBytes,
    append(bytes: Uint8Array) {
      chunks.push({bytes, byteOffset: sizeBytes});
      sizeBytes += bytes.length;
    },
    read(byteOffset = 0, byteCount = sizeBytes): Uint8Array<ArrayBuffer> {
      const result = new Uint8Array(byteCount);
      const endOffset = byteOffset + byteCount;
      const overlappingChunks = chunks.slice(
        findChunkIndex(byteOffset),
        findChunkIndex(endOffset) + 1,
      );
      for (const chunk of overlappingChunks) {
        const skippedBytes = Math.max(0, byteOffset - chunk.byteOffset);
        result.set(
          chunk.bytes.subarray(skippedBytes, endOffset - chunk.byteOffset),
          chunk.byteOffset + skippedBytes - byteOffset,
        );
      }
      return result;
    },
  };
}

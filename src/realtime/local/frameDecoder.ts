import { Buffer } from 'buffer';

const NEWLINE_BYTE = 0x0a;

/**
 * Returns a function that takes the next chunk of a stream and returns the lines that it completes.
 * It throws a RangeError as soon as a line exceeds `maxFrameBytes`.
 */
export function createFrameDecoder(maxFrameBytes: number): (chunk: Uint8Array) => string[] {
  let parts: Uint8Array[] = [];
  let byteCount = 0;

  function appendBytes(bytes: Uint8Array): void {
    byteCount += bytes.length;
    if (byteCount > maxFrameBytes) {
      throw new RangeError(`byteCount=${byteCount} exceeds maxFrameBytes=${maxFrameBytes}`);
    }
    parts.push(bytes);
  }

  // Decoding each chunk separately would corrupt a character that spans two chunks.
  function decodeFrame(): string {
    const frame = Buffer.concat(parts).toString('utf8');
    parts = [];
    byteCount = 0;
    return frame;
  }

  return chunk => {
    const frames: string[] = [];
    let startIndex = 0;
    let endIndex = chunk.indexOf(NEWLINE_BYTE);
    while (endIndex !== -1) {
      appendBytes(chunk.subarray(startIndex, endIndex));
      frames.push(decodeFrame());
      startIndex = endIndex + 1;
      endIndex = chunk.indexOf(NEWLINE_BYTE, startIndex);
    }
    appendBytes(chunk.subarray(startIndex));
    return frames;
  };
}

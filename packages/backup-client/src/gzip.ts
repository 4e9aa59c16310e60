/** Compresses a backup a slice at a time, so that the screen keeps moving on an engine with no JIT. */
import { Gzip, strToU8 } from 'fflate';

import { refuseIfTooLarge } from './guards';

const SLICE_LENGTH = 64 * 1024;

const isHighSurrogate = (unit: number): boolean => unit >= 0xd800 && unit <= 0xdbff;

function join(chunks: Uint8Array[]): ArrayBuffer {
  const whole = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole.buffer;
}

export async function gzipInSlices(text: string): Promise<ArrayBuffer> {
  refuseIfTooLarge(text.length);
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  for (let start = 0, bytes = 0; ;) {
    let end = start + SLICE_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end += 1;
    const slice = strToU8(text.slice(start, end));
    bytes += slice.length;
    refuseIfTooLarge(bytes);
    const isLast = end >= text.length;
    gzip.push(slice, isLast);
    if (isLast) return join(chunks);
    start = end;
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/**
 * Frees `bytes` at once, and leaves it empty. V8 would wait until tens of megabytes of dead buffers
 * had built up. A view of part of a buffer is left alone, since others may use the rest.
 */
export function freeBuffer({ buffer, byteLength }: Uint8Array): void {
  if (buffer instanceof ArrayBuffer && buffer.byteLength === byteLength) buffer.transfer(0);
}

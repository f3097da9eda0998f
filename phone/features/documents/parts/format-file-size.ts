const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** Rounds up, so that a file just over the limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Math.ceil((sizeBytes * 10) / MEGABYTE) / 10} MB`;
}

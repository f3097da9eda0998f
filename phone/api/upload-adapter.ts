import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { PickedFile, Ports, UploadRequest } from '../ports.ts';

/** A slow upload may take minutes, so only a lack of progress times out. */
const STALL_TIMEOUT_MS = 45_000;

/** Sends an axios request through the `uploadFile` port, so the interceptors apply to uploads. */
export function createUploadAdapter(
  uploadFile: Ports['uploadFile'],
  file: PickedFile,
  onProgress?: UploadRequest['onProgress'],
): AxiosAdapter {
  return async (config) => {
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    try {
      const { status, body } = await uploadFile(file, {
        url: axios.getUri(config),
        method: config.method?.toUpperCase() as UploadRequest['method'],
        headers: {
          Authorization: String(config.headers.Authorization),
          'Content-Type': 'application/octet-stream',
        },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
      return { status, statusText: '', data: body, headers: {}, config };
    } catch (error) {
      throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
    } finally {
      clearTimeout(stallTimer);
    }
  };
}

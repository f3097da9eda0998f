import type { FileDownload } from '@app/core/api/endpoint.ts';
import type { Ports } from '@app/phone/ports.ts';
import axios from 'axios';

export const uploadFile: Ports['uploadFile'] = async (file, { onProgress, ...request }) => {
  const blob = await (await fetch(file.uri)).blob();
  const response = await axios.request<string>({
    ...request,
    data: blob,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return { status: response.status, body: response.data };
};

/** A download stands in for the share sheet. */
export function shareFile({ bytes, contentType, fileName }: FileDownload): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

import type { Attachment } from '../models/employeeRequest';
import type { DownloadedFile, PickedFile } from '../models/file';
import type { ApiClient } from './apiClient';

/** Enough for the largest attachment at 1 Mbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

export async function uploadAttachment(
  api: ApiClient,
  file: PickedFile,
): Promise<Attachment> {
  const form = new FormData();
  form.append('file', file.content as Blob);
  // React Native percent-encodes the part's own file name.
  form.append('fileName', file.name);
  const response = await api.post<Attachment>('/attachments', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export async function downloadAttachment(
  api: ApiClient,
  { id, fileName, contentType }: Attachment,
): Promise<DownloadedFile> {
  const response = await api.get<ArrayBuffer>(`/attachments/${id}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return { name: fileName, contentType, bytes: new Uint8Array(response.data) };
}

export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

export type FileSource = 'camera' | 'photos' | 'files';

export type PickedFile = {
  name: string;
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
  /** A `FormData` value. React Native streams a `uri` part from disk. */
  content: Blob | { uri: string; name: string; type: string };
};

export type DownloadedFile = {
  name: string;
  contentType: string;
  bytes: Uint8Array;
};

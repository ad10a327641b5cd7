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

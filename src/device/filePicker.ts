import type { FileSource, PickedFile } from '../models/file';

export type PickFailure = 'permissionDenied' | 'cameraUnavailable' | 'failed';

/** `files` is empty when the user cancels. */
export type PickResult = { files: PickedFile[] } | { failure: PickFailure };

export interface FilePicker {
  /** Picks images, or from `files` also PDFs. Not every system picker enforces `maxCount`. */
  pickFiles(source: FileSource, maxCount: number): Promise<PickResult>;
}

import type { DownloadedFile } from '../models/file';

export interface FileViewer {
  /** Opens an image or PDF in the system's viewer. Rejects when no app can open it. */
  viewFile(file: DownloadedFile): Promise<void>;
}

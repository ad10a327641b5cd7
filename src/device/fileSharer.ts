export type SharedPdf = {
  /** The file name without its extension. */
  baseName: string;
  bytes: Uint8Array;
};

export interface FileSharer {
  /** Opens the system share sheet. Resolves when the user shares the file or dismisses the sheet. */
  sharePdf(pdf: SharedPdf): Promise<void>;
}

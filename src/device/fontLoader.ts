export type FontName =
  'Inter-Regular' | 'Inter-Bold' | 'NotoSansTC-Regular' | 'NotoSansTC-Bold';

export interface FontLoader {
  /** Reads the TrueType file of a bundled font. */
  loadFont(name: FontName): Promise<Uint8Array>;
}

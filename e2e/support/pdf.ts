import { execFileSync } from 'node:child_process';

const DARK_GRAY_LEVEL = 128;

function runPoppler(tool: string, options: string[], pdf: Uint8Array): Buffer {
  return execFileSync(tool, options, { input: pdf, maxBuffer: 1e8 });
}

export function extractPdfText(pdf: Uint8Array): string {
  return runPoppler('pdftotext', ['-', '-'], pdf).toString().trim();
}

/** Renders the first page, and returns the fraction of its pixels that are dark. */
export function measureDarkPixelRatio(pdf: Uint8Array): number {
  const image = runPoppler('pdftoppm', ['-gray', '-singlefile', '-'], pdf);
  return image.filter(level => level < DARK_GRAY_LEVEL).length / image.length;
}

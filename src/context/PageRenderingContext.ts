import type { FontLibrary } from '../printing/layout/fontLibrary';
import type { CapturePage } from '../printing/render/capturePage';
import { createRequiredContext } from './createRequiredContext';

export type PageRendering = {
  fontLibrary: FontLibrary;
  capturePage: CapturePage;
};

export const [PageRenderingContext, usePageRendering] =
  createRequiredContext<PageRendering>('PageRenderingContext');

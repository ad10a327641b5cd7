import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDependencies } from '../context/DependenciesContext';
import {
  PageRenderingContext,
  type PageRendering,
} from '../context/PageRenderingContext';
import type { CaptureOptions } from '../device/pageCapturer';
import { createFontLibrary } from '../printing/layout/fontLibrary';
import type { Page } from '../printing/layout/page';
import { convertMmToDots } from '../printing/layout/units';
import { PageView } from './PageView';

const DRAW_DELAY_MS = 50;
/** On Android, react-native-svg draws a cached image at once and emits no load event. */
const IMAGE_LOAD_TIMEOUT_MS = 1000;

type CaptureRequest = {
  id: number;
  page: Page;
  options: CaptureOptions;
  resolve: (image: Uint8Array) => void;
  reject: (error: unknown) => void;
};

/** Provides the print fonts, and mounts pages off screen for as long as their capture takes. */
export function PageRenderingProvider({ children }: { children: ReactNode }) {
  const { fontLoader } = useDependencies();
  const [requests, setRequests] = useState<CaptureRequest[]>([]);
  const nextId = useRef(0);

  const value = useMemo<PageRendering>(
    () => ({
      fontLibrary: createFontLibrary(fontLoader),
      capturePage(page, { dpi, format }) {
        const id = nextId.current++;
        const options = {
          widthPx: convertMmToDots(page.widthMm, dpi),
          heightPx: convertMmToDots(page.heightMm, dpi),
          format,
        };
        return new Promise<Uint8Array>((resolve, reject) => {
          const request = { id, page, options, resolve, reject };
          setRequests(current => [...current, request]);
        }).finally(() =>
          setRequests(current => current.filter(request => request.id !== id)),
        );
      },
    }),
    [fontLoader],
  );

  return (
    <PageRenderingContext value={value}>
      {children}
      {requests.map(request => (
        <CapturedPage key={request.id} request={request} />
      ))}
    </PageRenderingContext>
  );
}

function CapturedPage({ request }: { request: CaptureRequest }) {
  const { pageCapturer } = useDependencies();
  const viewRef = useRef<View>(null);
  const width = request.options.widthPx / PixelRatio.get();
  const [isImageLoading, setIsImageLoading] = useState(() =>
    request.page.primitives.some(({ kind }) => kind === 'image'),
  );

  useEffect(() => {
    const { options, resolve, reject } = request;
    const timer = setTimeout(
      () =>
        pageCapturer
          .captureView(viewRef.current!, options)
          .then(resolve, reject),
      isImageLoading ? IMAGE_LOAD_TIMEOUT_MS : DRAW_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [pageCapturer, request, isImageLoading]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={[styles.offScreen, { width }]}
    >
      <PageView
        page={request.page}
        width={width}
        onImageLoad={() => setIsImageLoading(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, right: '100%' },
});

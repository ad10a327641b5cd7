import { useMemo, useState, type ReactNode } from 'react';
import { Modal, PixelRatio, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  ScrollView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageView } from '../../components/PageView';
import { useTranslation } from '../../i18n';
import { getTextRuns, type DocumentLayout } from '../../printing/layout/page';
import { getMaxViewWidthPx } from '../../printing/render/capturePage';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { createThemedStyles } from '../../ui/theme';
import { elevations, palette, spacingScale } from '../../ui/tokens';

const MAX_ZOOM = 4;
const ZOOM_STEP_RATIO = 1.6;
const PAGE_MARGIN = spacingScale.md;

type Props = {
  layout: DocumentLayout;
  pageIndex: number;
  footer: ReactNode;
  onClose: () => void;
};

/** One page on the whole screen. It starts at the screen's width; a pinch or the buttons zoom it. */
export function EnlargedPage({ layout, pageIndex, footer, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [requestedZoom, setRequestedZoom] = useState(1);
  const page = useMemo(() => layout.getPage(pageIndex), [layout, pageIndex]);
  const maxWidth = getMaxViewWidthPx(page) / PixelRatio.get();
  const fittedWidth = Math.min(
    maxWidth,
    useWindowDimensions().width - 2 * PAGE_MARGIN,
  );
  const maxZoom = Math.min(MAX_ZOOM, maxWidth / fittedWidth);
  const zoom = Math.min(requestedZoom, maxZoom);

  function scaleZoom(ratio: number): void {
    setRequestedZoom(Math.max(1, zoom * ratio));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onEnd(event => scaleZoom(event.scale));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('print.preview')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <Row
          style={[styles.toolbar, { paddingTop: insets.top + spacingScale.sm }]}
        >
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          <View style={styles.spacer} />
          <IconButton
            icon="zoom-out"
            label={t('print.zoomOut')}
            disabled={zoom <= 1}
            onPress={() => scaleZoom(1 / ZOOM_STEP_RATIO)}
          />
          <IconButton
            icon="zoom-in"
            label={t('print.zoomIn')}
            disabled={zoom >= maxZoom}
            onPress={() => scaleZoom(ZOOM_STEP_RATIO)}
          />
        </Row>
        <GestureDetector gesture={pinch}>
          <View collapsable={false} style={styles.spacer}>
            <ScrollView
              focusable
              contentContainerStyle={styles.verticalContent}
            >
              <ScrollView
                focusable
                horizontal
                style={styles.horizontalScroll}
                contentContainerStyle={styles.horizontalContent}
              >
                <View
                  accessible
                  role="img"
                  aria-label={getTextRuns(page)
                    .map(run => run.text)
                    .join(' ')}
                  style={elevations.card}
                >
                  <PageView page={page} width={fittedWidth * zoom} />
                </View>
              </ScrollView>
            </ScrollView>
          </View>
        </GestureDetector>
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          {footer}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.border },
  toolbar: {
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.sm,
    backgroundColor: palette.slate900,
  },
  spacer: { flex: 1 },
  verticalContent: { flexGrow: 1, justifyContent: 'center' },
  horizontalScroll: { flexGrow: 0, flexShrink: 0 },
  horizontalContent: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: PAGE_MARGIN,
  },
  footer: {
    paddingHorizontal: spacingScale.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

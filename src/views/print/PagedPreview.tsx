import { useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { PageView } from '../../components/PageView';
import { useTranslation } from '../../i18n';
import type { DocumentLayout } from '../../printing/layout/page';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/theme';
import {
  cornerRadii,
  elevations,
  palette,
  spacingScale,
} from '../../ui/tokens';
import { EnlargedPage } from './EnlargedPage';
import { PageStepper } from './PageStepper';

/** A longer receipt is cropped to this ratio of width to height, so that its top stays legible. */
const MIN_ASPECT_RATIO = 0.44;
const PAGE_MARGIN = spacingScale.lg;

type Props = {
  layout: DocumentLayout;
  paperLabel: string;
  /** The height of the pages' area, without the stepper. */
  height: number;
};

/** Swipeable pages. Only the visible page and its neighbours are laid out and mounted. */
export function PagedPreview({ layout, paperLabel, height }: Props) {
  const listRef = useRef<FlatList<number>>(null);
  const [width, setWidth] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { pageCount } = layout;
  const pageIndex = Math.min(scrolledIndex, pageCount - 1);

  function showPage(index: number): void {
    setScrolledIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  const stepper = (
    <PageStepper
      pageIndex={pageIndex}
      pageCount={pageCount}
      paperLabel={paperLabel}
      onChange={showPage}
    />
  );

  return (
    <>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            data={Array.from({ length: pageCount }, (_, index) => index)}
            keyExtractor={String}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={3}
            getItemLayout={(_, index) => ({
              index,
              length: width,
              offset: index * width,
            })}
            onScroll={event =>
              setScrolledIndex(
                Math.max(
                  0,
                  Math.round(event.nativeEvent.contentOffset.x / width),
                ),
              )
            }
            renderItem={({ index }) => (
              <PageThumbnail
                layout={layout}
                pageIndex={index}
                width={width}
                height={height}
                onPress={() => setIsEnlarged(true)}
              />
            )}
          />
        )}
      </View>
      {stepper}
      {isEnlarged && (
        <EnlargedPage
          layout={layout}
          pageIndex={pageIndex}
          footer={stepper}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

type ThumbnailProps = {
  layout: DocumentLayout;
  pageIndex: number;
  width: number;
  height: number;
  onPress: () => void;
};

function PageThumbnail({
  layout,
  pageIndex,
  width,
  height,
  onPress,
}: ThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = useMemo(() => layout.getPage(pageIndex), [layout, pageIndex]);
  const maxHeight = height - PAGE_MARGIN - spacingScale.xs;
  const aspectRatio = Math.max(MIN_ASPECT_RATIO, page.widthMm / page.heightMm);
  const pageWidth = Math.min(width - 2 * PAGE_MARGIN, maxHeight * aspectRatio);

  return (
    <Touchable
      aria-label={t('print.enlarge', { pageNumber: pageIndex + 1 })}
      onPress={onPress}
      style={[styles.slide, { width, height }]}
    >
      <View style={[styles.paper, { maxHeight }]}>
        <PageView page={page} width={pageWidth} />
      </View>
      <View style={styles.enlargeBadge}>
        <Icon name="maximize-2" size={16} color="textBody" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slide: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: PAGE_MARGIN - spacingScale.xs,
  },
  paper: {
    overflow: 'hidden',
    backgroundColor: palette.white,
    ...elevations.card,
  },
  enlargeBadge: {
    position: 'absolute',
    top: spacingScale.sm,
    right: spacingScale.sm,
    padding: spacingScale.sm,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.card,
    ...elevations.card,
  },
}));

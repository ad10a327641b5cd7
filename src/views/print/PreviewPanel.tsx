import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { describePaper } from '../../i18n/describePaper';
import type { PrintTemplate } from '../../models/printTemplate';
import { MAX_PAGE_COUNT } from '../../printing/layout/paginate';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { Skeleton } from '../../ui/Skeleton';
import { createThemedStyles } from '../../ui/theme';
import { cornerRadii, MIN_TOUCH_TARGET, spacingScale } from '../../ui/tokens';
import type { PrintViewModel } from '../../viewmodels/print/usePrintViewModel';
import { PagedPreview } from './PagedPreview';

const WINDOW_HEIGHT_RATIO = 0.4;
/** The header, page stepper, template and printer rows, and action bar. */
const OTHER_CONTENT_HEIGHT = 470;
const MIN_HEIGHT = 140;
const A4_ASPECT_RATIO = 210 / 297;

/** Shrinks on a short screen, so that the selected printer is visible beside Print. */
function usePreviewHeight(): number {
  const { height } = useWindowDimensions();
  const availableHeight = Math.min(
    height * WINDOW_HEIGHT_RATIO,
    height - OTHER_CONTENT_HEIGHT,
  );
  return Math.round(Math.max(MIN_HEIGHT, availableHeight));
}

type Props = { viewModel: PrintViewModel; record: PrintTemplate };

/** The selected template's pages, or the reason that there are none. */
export function PreviewPanel({ viewModel, record }: Props) {
  const { t } = useTranslation();
  const height = usePreviewHeight();
  const { layout, previewFailure } = viewModel;

  if (previewFailure) {
    const action =
      previewFailure === 'layoutFailed'
        ? { label: t('common.retry'), onPress: viewModel.retryLayout }
        : {
            label: t('print.chooseTemplate'),
            onPress: viewModel.openTemplateChoice,
          };
    return (
      <Card>
        <View role="alert">
          <EmptyList
            icon="alert-triangle"
            tone="warning"
            title={t(`print.failures.${previewFailure}.title`)}
            message={t(`print.failures.${previewFailure}.message`, {
              limit: MAX_PAGE_COUNT,
            })}
            action={action}
          />
        </View>
      </Card>
    );
  }
  if (!layout) {
    return (
      <View accessible role="progressbar" aria-label={t('print.preparing')}>
        <PreviewSkeleton />
      </View>
    );
  }
  return (
    <Panel>
      <PagedPreview
        key={record.id}
        layout={layout}
        paperLabel={describePaper(record, t)}
        height={height}
      />
    </Panel>
  );
}

export function PreviewSkeleton() {
  const styles = useStyles();
  const height = usePreviewHeight() - spacingScale.lg;
  return (
    <Panel>
      <Skeleton
        width={height * A4_ASPECT_RATIO}
        height={height}
        radius={0}
        style={styles.pageSkeleton}
      />
    </Panel>
  );
}

function Panel({ children }: { children: ReactNode }) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderRadius: cornerRadii.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  pageSkeleton: {
    alignSelf: 'center',
    marginTop: spacingScale.lg,
    marginBottom: MIN_TOUCH_TARGET,
    backgroundColor: colors.card,
  },
}));

import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { MIN_TOUCH_TARGET } from '../../ui/tokens';

type Props = {
  pageIndex: number;
  pageCount: number;
  paperLabel: string;
  onChange: (pageIndex: number) => void;
};

export function PageStepper({
  pageIndex,
  pageCount,
  paperLabel,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const unbreakablePaperLabel = paperLabel.replace(/ /g, '\u00a0');
  return (
    <Row style={styles.row}>
      {pageCount > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('print.previousPage')}
          disabled={pageIndex === 0}
          onPress={() => onChange(pageIndex - 1)}
        />
      )}
      <Typography
        variant="label"
        color="textBody"
        align="center"
        aria-live="polite"
        style={styles.label}
      >
        {`${t('print.pageOf', { pageNumber: pageIndex + 1, pageCount })} · ${unbreakablePaperLabel}`}
      </Typography>
      {pageCount > 1 && (
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('print.nextPage')}
          disabled={pageIndex === pageCount - 1}
          onPress={() => onChange(pageIndex + 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET },
  label: { flex: 1 },
});

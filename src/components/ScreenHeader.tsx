import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n';
import { Gradient } from '../ui/Gradient';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import {
  cornerRadii,
  gradientStops,
  MIN_TOUCH_TARGET,
  spacingScale,
} from '../ui/tokens';

type Props = {
  /** `list` is navy; `detail` is blue. */
  variant: 'list' | 'detail';
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Adds the back button and centers the title. */
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
};

export function ScreenHeader({
  variant,
  title,
  overline,
  onBack,
  actions,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_TARGET);
  const align = onBack ? 'center' : undefined;

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacingScale.md }]}>
      <Gradient
        colors={
          variant === 'list'
            ? gradientStops.listHeader
            : gradientStops.detailHeader
        }
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.titleRow}>
        {onBack && (
          <View style={[styles.back, { maxWidth: actionsWidth }]}>
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack}
            />
          </View>
        )}
        <View style={styles.titles}>
          {overline ? (
            <Typography
              variant="footnote"
              // The secondary color's contrast on the blue gradient is below 4.5:1.
              color={variant === 'list' ? 'onBrandSecondary' : 'onBrand'}
              align={align}
              numberOfLines={1}
            >
              {overline}
            </Typography>
          ) : null}
          <Typography
            role="heading"
            variant={onBack ? 'subheading' : 'heading'}
            color="onBrand"
            align={align}
            numberOfLines={2}
          >
            {title}
          </Typography>
        </View>
        <Row
          justify="flex-end"
          style={onBack && styles.actions}
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
        >
          {actions}
        </Row>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderBottomLeftRadius: cornerRadii.header,
    borderBottomRightRadius: cornerRadii.header,
    overflow: 'hidden',
  },
  titleRow: { minHeight: MIN_TOUCH_TARGET },
  // Takes the width that the title leaves, up to that of the actions, which centers the title.
  back: { flexGrow: 1000 },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { minWidth: MIN_TOUCH_TARGET },
});

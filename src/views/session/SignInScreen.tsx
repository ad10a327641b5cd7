import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AndroidKeyboardAvoidingView } from '../../components/AndroidKeyboardAvoidingView';
import { Screen } from '../../components/Screen';
import { useTranslation } from '../../i18n';
import { BrandMark } from '../../ui/BrandMark';
import { Gradient } from '../../ui/Gradient';
import { Typography } from '../../ui/Typography';
import { cornerRadii, gradientStops, spacingScale } from '../../ui/tokens';
import { ServerAddressButton } from './ServerAddressButton';
import { SignInCard } from './SignInCard';

const CARD_OVERLAP = 32;

/** Below this window height the mark is omitted, so that the form is visible without scrolling. */
const COMPACT_HEIGHT = 700;

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;

  return (
    <Screen>
      <AndroidKeyboardAvoidingView>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <Gradient
            colors={gradientStops.detailHeader}
            style={[
              styles.header,
              { paddingTop: insets.top + (isCompact ? 0 : spacingScale.xxl) },
            ]}
          >
            {!isCompact && <BrandMark />}
            <Typography
              role="heading"
              variant="display"
              color="onBrand"
              style={styles.name}
            >
              {t('common.appName')}
            </Typography>
            <Typography color="onBrand">{t('session.tagline')}</Typography>
          </Gradient>
          <SignInCard style={styles.card} />
          <ServerAddressButton />
        </ScrollView>
      </AndroidKeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingBottom: CARD_OVERLAP + spacingScale.xxl,
    borderBottomLeftRadius: cornerRadii.header,
    borderBottomRightRadius: cornerRadii.header,
  },
  name: { marginTop: spacingScale.sm },
  card: {
    marginTop: -CARD_OVERLAP,
    marginBottom: spacingScale.sm,
    marginHorizontal: spacingScale.xl,
  },
});

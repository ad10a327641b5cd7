import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { BannerHost } from '../components/BannerHost';
import { useSession } from '../context/SessionProvider';
import { SheetProvider } from '../ui/SheetProvider';
import { useTheme } from '../ui/theme';
import { SignInScreen } from '../views/session/SignInScreen';
import { SignedInNavigator } from './SignedInNavigator';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.textPrimary,
        border: colors.border,
      },
    }),
    [isDark, colors],
  );
}

export function RootNavigator() {
  const { session } = useSession();
  const theme = useNavigationTheme();
  const [hasBackButton, setHasBackButton] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={state => setHasBackButton((state?.index ?? 0) > 0)}
    >
      <SheetProvider>
        {session ? <SignedInNavigator /> : <SignInScreen />}
      </SheetProvider>
      <BannerHost hasBackButton={hasBackButton} />
    </NavigationContainer>
  );
}

import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../i18n';
import { Icon, type IconName } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import { fontFamilies, palette } from '../ui/tokens';
import { useNotificationBanners } from '../viewmodels/notifications/useNotificationBanners';
import { useRequestBadgeCount } from '../viewmodels/requests/useRequestBadgeCount';
import { AssistantScreen } from '../views/assistant/AssistantScreen';
import { AttendanceScreen } from '../views/attendance/AttendanceScreen';
import { RequestsScreen } from '../views/requests/RequestsScreen';
import { QuickSignInOffer } from '../views/session/QuickSignInOffer';
import { SettingsScreen } from '../views/settings/SettingsScreen';
import { TodayScreen } from '../views/today/TodayScreen';
import type { TabParams } from './routes';
import { useOpenPendingLink } from './useOpenPendingLink';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Today: 'home',
  Attendance: 'calendar',
  Requests: 'file-text',
  Assistant: 'message-circle',
  Settings: 'settings',
};

function renderTabIcon(routeName: keyof TabParams, isFocused: boolean) {
  return (
    <Icon
      name={TAB_ICONS[routeName]}
      size={22}
      color={isFocused ? 'accent' : 'textSecondary'}
    />
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const requestBadgeCount = useRequestBadgeCount();
  useNotificationBanners();
  useOpenPendingLink();

  function getOptions(routeName: keyof TabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      title: t(`tabs.${routeName}`),
      tabBarButtonTestID: `tab-${routeName}`,
      tabBarIcon: ({ focused }) => renderTabIcon(routeName, focused),
      tabBarInactiveTintColor: colors.textSecondary,
      // Five labels fill a 320-point screen at the default text size.
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: styles.label,
      tabBarBadgeStyle: styles.badge,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    };
  }

  return (
    <>
      <Tab.Navigator screenOptions={({ route }) => getOptions(route.name)}>
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Attendance" component={AttendanceScreen} />
        <Tab.Screen
          name="Requests"
          component={RequestsScreen}
          options={{ tabBarBadge: requestBadgeCount }}
        />
        <Tab.Screen name="Assistant" component={AssistantScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <QuickSignInOffer />
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    flexShrink: 0,
    marginHorizontal: -8,
    maxWidth: 96,
    fontFamily: fontFamilies.semiBold,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.3,
  },
  badge: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    color: palette.white,
    backgroundColor: palette.red600,
  },
});

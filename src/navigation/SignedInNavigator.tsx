import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PageRenderingProvider } from '../components/PageRenderingProvider';
import { PrintCatalogSync } from '../components/PrintCatalogSync';
import { useProfile } from '../context/ProfileProvider';
import { AppBrowserScreen } from '../views/apps/AppBrowserScreen';
import { MemberAttendanceScreen } from '../views/attendance/MemberAttendanceScreen';
import { PrintersScreen } from '../views/printers/PrintersScreen';
import { ChangePasswordScreen } from '../views/session/ChangePasswordScreen';
import { TabNavigator } from './TabNavigator';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function SignedInNavigator() {
  const { mustChangePassword } = useProfile();

  return (
    <PageRenderingProvider>
      <PrintCatalogSync />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {mustChangePassword ? (
          <Stack.Screen
            name="ReplaceTemporaryPassword"
            component={ChangePasswordScreen}
          />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="AppBrowser" component={AppBrowserScreen} />
            <Stack.Screen
              name="MemberAttendance"
              component={MemberAttendanceScreen}
            />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
            />
            <Stack.Screen name="Printers" component={PrintersScreen} />
          </>
        )}
      </Stack.Navigator>
    </PageRenderingProvider>
  );
}

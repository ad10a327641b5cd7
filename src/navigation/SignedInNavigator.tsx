import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { PageRenderingProvider } from '../components/PageRenderingProvider';
import { PrintCatalogSync } from '../components/PrintCatalogSync';
import { removeBanner } from '../components/showBanner';
import { useProfile } from '../context/ProfileProvider';
import { AppBrowserScreen } from '../views/apps/AppBrowserScreen';
import { MemberAttendanceScreen } from '../views/attendance/MemberAttendanceScreen';
import { NotificationsScreen } from '../views/notifications/NotificationsScreen';
import { OrderDetailScreen } from '../views/orders/OrderDetailScreen';
import { OrderFormScreen } from '../views/orders/OrderFormScreen';
import { OrderJobsScreen } from '../views/orders/OrderJobsScreen';
import { OrderProgressScreen } from '../views/orders/OrderProgressScreen';
import { OrdersScreen } from '../views/orders/OrdersScreen';
import { PrintScreen } from '../views/print/PrintScreen';
import { PrintersScreen } from '../views/printers/PrintersScreen';
import { RequestDetailScreen } from '../views/requests/RequestDetailScreen';
import { RequestFormScreen } from '../views/requests/RequestFormScreen';
import { JobFormScreen } from '../views/schedule/JobFormScreen';
import { ScheduleScreen } from '../views/schedule/ScheduleScreen';
import { ChangePasswordScreen } from '../views/session/ChangePasswordScreen';
import { TeamScreen } from '../views/team/TeamScreen';
import { TabNavigator } from './TabNavigator';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function SignedInNavigator() {
  const { mustChangePassword } = useProfile();
  // A banner must not outlive the session whose data it shows.
  useEffect(() => removeBanner, []);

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
            <Stack.Screen name="Print" component={PrintScreen} />
            <Stack.Screen name="AppBrowser" component={AppBrowserScreen} />
            <Stack.Screen
              name="Notifications"
              component={NotificationsScreen}
            />
            <Stack.Screen name="RequestForm" component={RequestFormScreen} />
            <Stack.Screen
              name="RequestDetail"
              component={RequestDetailScreen}
              getId={({ params }) => params.requestId}
            />
            <Stack.Screen name="Team" component={TeamScreen} />
            <Stack.Screen
              name="MemberAttendance"
              component={MemberAttendanceScreen}
            />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
            />
            <Stack.Screen name="Printers" component={PrintersScreen} />
            <Stack.Screen name="Orders" component={OrdersScreen} />
            <Stack.Screen name="OrderForm" component={OrderFormScreen} />
            <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
            <Stack.Screen name="OrderJobs" component={OrderJobsScreen} />
            <Stack.Screen
              name="OrderProgress"
              component={OrderProgressScreen}
            />
            <Stack.Screen name="Schedule" component={ScheduleScreen} />
            <Stack.Screen name="JobForm" component={JobFormScreen} />
          </>
        )}
      </Stack.Navigator>
    </PageRenderingProvider>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfile } from '../context/ProfileProvider';
import { ChangePasswordScreen } from '../views/session/ChangePasswordScreen';
import type { RouteParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

export function SignedInNavigator() {
  const { mustChangePassword } = useProfile();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {mustChangePassword ? (
        <Stack.Screen
          name="ReplaceTemporaryPassword"
          component={ChangePasswordScreen}
        />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
}

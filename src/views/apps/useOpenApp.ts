import { useNavigation } from '@react-navigation/native';
import type { AppEntry, AppRoute } from '../../models/apps';
import type { RootNavigation } from '../../navigation/routes';

/** Returns the function that opens a built-in screen or a distributed app. */
export function useOpenApp(): (app: Pick<AppEntry, 'id' | 'route'>) => void {
  const { navigate } = useNavigation<RootNavigation>();

  const openersByRoute: Record<AppRoute, () => void> = {
    attendance: () => navigate('Tabs', { screen: 'Attendance' }),
    requests: () =>
      navigate('Tabs', { screen: 'Requests', params: { scope: 'mine' } }),
    approvals: () =>
      navigate('Tabs', { screen: 'Requests', params: { scope: 'toApprove' } }),
    assistant: () => navigate('Tabs', { screen: 'Assistant' }),
    team: () => navigate('Team'),
    orders: () => navigate('Orders'),
    schedule: () => navigate('Schedule'),
    printers: () => navigate('Printers'),
  };

  return ({ id, route }) =>
    route ? openersByRoute[route]() : navigate('AppBrowser', { appId: id });
}

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import type { RemoteState } from '../models/remoteState';
import { GradientViewContext } from '../ui/Gradient';
import { RemoteContent } from './RemoteContent';

function renderContent(state: Partial<RemoteState<string>>) {
  const query = {
    isLoading: false,
    isRefreshing: false,
    isOffline: false,
    refresh: jest.fn(),
    ...state,
  };
  render(
    <GradientViewContext value={View}>
      <RemoteContent query={query} skeleton={<Text>Skeleton</Text>}>
        {data => <Text>{data}</Text>}
      </RemoteContent>
    </GradientViewContext>,
  );
  return query;
}

test('shows the skeleton while loading', () => {
  renderContent({ isLoading: true });

  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('Retry refreshes a failed query', () => {
  const query = renderContent({ errorMessage: 'Server failed' });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(query.refresh).toHaveBeenCalledTimes(1);
});

test('keeps the data beside the error of a failed refresh', () => {
  renderContent({ data: 'Day shift', errorMessage: 'Server failed' });

  expect(screen.getByText('Day shift')).toBeOnTheScreen();
  expect(screen.getByText('Server failed')).toBeOnTheScreen();
});

test('marks cached data as offline, with its update time', () => {
  renderContent({
    data: 'Day shift',
    isOffline: true,
    updatedAt: Date.parse('2020-06-01T08:12Z'),
  });

  expect(
    screen.getByText('Offline · last updated Mon 1 Jun, 08:12'),
  ).toBeOnTheScreen();
});

test('explains why nothing is shown offline without a cache', () => {
  renderContent({ isOffline: true });

  expect(screen.getByText(/not saved on your phone yet/)).toBeOnTheScreen();
});

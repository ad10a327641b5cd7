import { act, renderHook } from '@testing-library/react-native';
import { useRequestFormViewModel } from './useRequestFormViewModel';

const DATE_WITHOUT_OUT = '2026-06-09';
const mockDays = [{ date: DATE_WITHOUT_OUT, anomalies: ['missingOut'] }];

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('@tanstack/react-query');
jest.mock('../../context/SessionProvider', () => ({
  useSession: () => ({
    serverClock: { getTime: () => Date.parse('2026-06-10T12:00:00Z') },
  }),
}));
jest.mock('../../context/useRemoteQuery', () => ({
  useRemoteQuery: ({ queryKey: [topic] }) => ({
    data: topic === 'attendance' ? { days: mockDays } : undefined,
  }),
}));
jest.mock('./useAttachmentUploads', () => ({
  useAttachmentUploads: () => ({ attachments: [] }),
}));
jest.mock('./useRequestErrorMessage');

function renderMissedPunchForm() {
  return renderHook(() => useRequestFormViewModel({ type: 'missedPunch' }));
}

test('a missed punch takes the kind that the chosen day lacks', () => {
  const { result } = renderMissedPunchForm();

  act(() => result.current.changeWorkDate(DATE_WITHOUT_OUT));

  expect(result.current.values.punchKind).toBe('out');
});

test('a time that is entered for an in stays an in on another day', () => {
  const { result } = renderMissedPunchForm();
  act(() => result.current.changeTime('start', '08:55'));

  act(() => result.current.changeWorkDate(DATE_WITHOUT_OUT));

  expect(result.current.values.punchKind).toBe('in');
});

import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '../../models/apiError';
import { useBaseVersion } from './useBaseVersion';

const OPENED_RECORD = { version: 1, product: 'Hinge', qty: 100 };

/** Renders the hook for a form whose `qty` field is edited. */
function renderQtyEdit() {
  return renderHook(
    ({ version, ...savedValues }: typeof OPENED_RECORD) =>
      useBaseVersion({ version, savedValues, editedFields: { qty: true } }),
    { initialProps: OPENED_RECORD },
  );
}

function buildStaleError(version: number): ApiError {
  return new ApiError('staleVersion', { params: { version } });
}

test('a change to another field advances the base version', () => {
  const { result, rerender } = renderQtyEdit();

  rerender({ ...OPENED_RECORD, version: 2, product: 'Latch' });

  expect(result.current.baseVersion).toBe(2);
});

test('a change to an edited field is a conflict', () => {
  const { result, rerender } = renderQtyEdit();

  rerender({ ...OPENED_RECORD, version: 2, qty: 120 });

  expect(result.current).toMatchObject({
    baseVersion: 1,
    conflictingFields: ['qty'],
  });
});

test('after a refusal, the edit is based on the reported version', () => {
  const { result, rerender } = renderQtyEdit();
  rerender({ ...OPENED_RECORD, version: 2, qty: 120 });

  act(() => result.current.adoptReportedVersion(buildStaleError(2)));

  expect(result.current.baseVersion).toBe(2);
});

test('a reported version is not used before it is loaded', () => {
  const { result } = renderQtyEdit();

  act(() => result.current.adoptReportedVersion(buildStaleError(2)));

  expect(result.current.baseVersion).toBe(1);
});

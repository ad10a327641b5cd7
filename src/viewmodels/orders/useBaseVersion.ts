import { useState } from 'react';
import { ApiError } from '../../models/apiError';

/**
 * Keeps the version that a form was opened with, so that the server refuses an
 * edit of a record that has changed since. The refusal tells the user to check
 * the record, so the next attempt is based on the version that it names.
 */
export function useBaseVersion(initialVersion: number | undefined) {
  const [baseVersion, setBaseVersion] = useState(initialVersion);

  function adoptReportedVersion(error: unknown): void {
    if (error instanceof ApiError && error.code === 'staleVersion') {
      setBaseVersion(Number(error.params.version));
    }
  }

  return { baseVersion, adoptReportedVersion };
}

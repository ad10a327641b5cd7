import { useState } from 'react';
import { ApiError } from '../../models/apiError';

type Options<Name extends string> = {
  /** The version and field values of the record as last loaded. */
  version: number;
  savedValues: Record<Name, unknown>;
  editedFields: Partial<Record<Name, boolean>>;
};

/**
 * Returns the version that an edit is based on. It follows live changes to the
 * record until one touches an edited field; the server then refuses the edit.
 * The refusal tells the user to check the record, so the next attempt succeeds.
 */
export function useBaseVersion<Name extends string>({
  version,
  savedValues,
  editedFields,
}: Options<Name>) {
  const [base, setBase] = useState({ version, savedValues });
  const conflictingFields = (Object.keys(savedValues) as Name[]).filter(
    name => editedFields[name] && savedValues[name] !== base.savedValues[name],
  );
  if (version > base.version && conflictingFields.length === 0) {
    setBase({ version, savedValues });
  }

  function adoptReportedVersion(error: unknown): void {
    if (error instanceof ApiError && error.code === 'staleVersion') {
      const reportedVersion = Number(error.params.version);
      setBase(current => ({ ...current, version: reportedVersion }));
    }
  }

  return {
    // Until the reported version is loaded, the form still holds older values.
    baseVersion: Math.min(base.version, version),
    conflictingFields,
    adoptReportedVersion,
  };
}

import type { CustomCommands } from '../template/template';

export const PDF_DRAIN_BYTES_PER_SECOND = 200_000;

/**
 * Encodes one copy of a PDF for the raw or LPD transport. The job commands, such as PJL,
 * surround the file. Page commands do not apply, because they would corrupt it.
 */
export function encodePdfJob(
  pdf: Uint8Array,
  commands: CustomCommands,
): Uint8Array[] {
  return [commands.beforeJob, pdf, commands.afterJob];
}

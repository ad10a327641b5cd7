import { PrintError, type PrintFailureReason } from '../printError';

/** The failures after which nothing has printed, so another format cannot cause a duplicate. */
const FORMAT_FAILURES: PrintFailureReason[] = [
  'renderFailed',
  'unsupportedFormat',
];

/** Runs `attempts` in order, until one ends with anything but a failure of its format. */
export async function runWithFallback<Result>(
  attempts: (() => Promise<Result>)[],
): Promise<Result> {
  let lastError = new PrintError(
    'unsupportedFormat',
    'The printer lists no supported document format',
  );
  for (const attempt of attempts) {
    try {
      return await attempt();
    } catch (error) {
      if (!(
        error instanceof PrintError && FORMAT_FAILURES.includes(error.reason)
      )) {
        throw error;
      }
      lastError = error;
    }
  }
  throw lastError;
}

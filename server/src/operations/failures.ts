import {DatabaseUnavailable, sqlState} from '../platform/database/driver';
import {describeThrown, OperatorError} from '../platform/errors';

/** What an operator is told. Only a fault in this program comes with a stack. */
export function explainFailure(error: unknown): string {
  if (!(error instanceof Error)) return describeThrown(error);
  if (error instanceof DatabaseUnavailable) {
    return error.cause instanceof OperatorError
      ? error.message
      : `Check DATABASE_URL: ${error.message}`;
  }
  if (sqlState(error)) return `The database refused: ${error.message}`;
  // The system's own errors name the call and the path.
  if (error instanceof OperatorError || 'syscall' in error)
    return error.message;
  return error.stack ?? error.message;
}

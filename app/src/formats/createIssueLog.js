import { AppError } from '../domain/AppError';

/**
 * Collects the warnings and errors of an import as `{severity, path, code, details}`.
 * `createFileLog(path)` returns the reporter that a reader uses for one file.
 */
export function createIssueLog() {
  const issues = [];

  function createFileLog(path) {
    const addError = (code, details = {}) =>
      issues.push({ severity: 'error', path, code, details });
    return {
      addError,
      addWarning: (code, details = {}) => issues.push({ severity: 'warning', path, code, details }),

      /** Resolves to the result of `read`, or to null after logging a fault of the file with `details`. */
      async attempt(read, details = {}) {
        try {
          return await read();
        } catch (error) {
          if (!(error instanceof FileFormatError)) throw error;
          addError(error.code, { ...details, ...error.details });
          return null;
        }
      },
    };
  }

  return { issues, createFileLog };
}

/** A fault in one file, which does not stop the other files of the import from being read. */
export class FileFormatError extends AppError {}

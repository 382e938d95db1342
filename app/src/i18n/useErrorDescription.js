import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../domain/AppError';

/** Returns `describeError(error)`, the one mapping from an error to the operator's text. */
export function useErrorDescription() {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const fallbackKey = 'common:errors.unexpected';
      if (!(error instanceof AppError)) return t(fallbackKey);
      const key = error.code.replace('.', ':errors.');
      // `replace` keeps details such as `context` or `lng` from acting as i18next options.
      return t([key, fallbackKey], { count: error.details.count, replace: error.details });
    },
    [t],
  );
}

import { useErrorDescription } from '../i18n/useErrorDescription';
import { InlineNotice } from './InlineNotice';

/** Shows the operator's text for `error` within a screen, and nothing while there is none. */
export function ErrorNotice({ error, ...noticeProps }) {
  const describeError = useErrorDescription();
  return error ? (
    <InlineNotice tone="danger" message={describeError(error)} {...noticeProps} />
  ) : null;
}

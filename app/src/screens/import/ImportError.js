import { InlineNotice } from '../../components/InlineNotice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { useErrorDescription } from '../../i18n/useErrorDescription';
import { useServiceState } from '../../stores/servicesContext';

/** Shows the importer's last failure, if there is one. */
export function ImportError() {
  const describeError = useErrorDescription();
  const error = useServiceState('importer', (state) => state.error);
  if (!error) return null;
  if (error.code === 'import.accessDenied') return <PermissionNotice permission="files" />;
  return <InlineNotice tone="danger" message={describeError(error)} />;
}

import { useTranslation } from 'react-i18next';
import { useServiceState } from '../../stores/servicesContext';

const NAME_SUFFIX_LENGTH = 4;

/** Returns what the operator calls the working set `name`. */
export function useWorkingSetLabel(name) {
  const { t } = useTranslation('virtualTerminal');
  const implementLabel = useServiceState(
    'implementRegistry',
    (state) => state.implementList.find((implement) => implement.wsName === name)?.label,
  );
  const designatorText = useServiceState(
    'virtualTerminal',
    (state) => state.workingSets.find((workingSet) => workingSet.name === name)?.label,
  );
  return (
    implementLabel ||
    designatorText ||
    t('selector.unnamed', { suffix: name.slice(-NAME_SUFFIX_LENGTH) })
  );
}

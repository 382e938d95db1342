import { useTranslation } from 'react-i18next';

import { FunctionCode, getGenericFunctionCode } from '../../isobus/network/isoName';
import { useServiceState } from '../../stores/servicesContext';

const FUNCTIONS = {
  [FunctionCode.VIRTUAL_TERMINAL]: { key: 'virtualTerminal', icon: 'monitor-dashboard' },
  [FunctionCode.TASK_CONTROLLER]: { key: 'taskController', icon: 'clipboard-check-outline' },
  [FunctionCode.TRACTOR_ECU]: { key: 'tractorEcu', icon: 'tractor' },
  [FunctionCode.NAVIGATION]: { key: 'navigation', icon: 'satellite-variant' },
  [FunctionCode.OPERATOR_CONTROLS]: { key: 'operatorControls', icon: 'gesture-tap-button' },
};
const OTHER_FUNCTION = { key: 'other', icon: 'chip' };

/** Returns a function that gives the `{label, icon}` of the device with a NAME. */
export function useDeviceLabel() {
  const { t } = useTranslation('diagnostics');
  const implementList = useServiceState('implementRegistry', (state) => state.implementList);

  return function describeDevice(name, workingSetMaster) {
    const implement = implementList.find(({ id }) => id === (workingSetMaster ?? name));
    if (implement) return { label: implement.label, icon: 'tractor-variant' };
    const { key, icon } = FUNCTIONS[getGenericFunctionCode(name)] ?? OTHER_FUNCTION;
    return { label: t(`functions.${key}`), icon };
  };
}

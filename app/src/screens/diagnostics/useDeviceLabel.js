import { useTranslation } from 'react-i18next';

import { decodeName, FunctionCode } from '../../isobus/network/isoName';
import { useServiceState } from '../../stores/servicesContext';

const TRACTOR_DEVICE_CLASS = 1;
const FIRST_CLASS_SPECIFIC_FUNCTION_CODE = 128;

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
    const { functionCode, deviceClass } = decodeName(name);
    // The upper function codes have other meanings in an implement's device class.
    const isGeneric =
      functionCode < FIRST_CLASS_SPECIFIC_FUNCTION_CODE || deviceClass <= TRACTOR_DEVICE_CLASS;
    const { key, icon } = (isGeneric && FUNCTIONS[functionCode]) || OTHER_FUNCTION;
    return { label: t(`functions.${key}`), icon };
  };
}

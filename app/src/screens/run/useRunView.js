import { useCallback } from 'react';

import { useServices, useServiceState } from '../../stores/servicesContext';

const DEFAULT_VIEW = {
  layer: 'coverage',
  /** The implement or product that the layer shows; null is all implements, or the first product. */
  subjectId: null,
  zoom: null,
  isHeadingUp: true,
  isTerminalShown: false,
};

/** Returns `[view, changeView]`: how the operator has arranged Run, kept in the settings. */
export function useRunView() {
  const { settings, notices } = useServices();
  const view = useServiceState('settings', (state) => state.runView ?? DEFAULT_VIEW);
  const changeView = useCallback(
    (changes) => {
      const runView = { ...(settings.store.getState().runView ?? DEFAULT_VIEW), ...changes };
      settings.updateSettings({ runView }).catch(notices.showError);
    },
    [settings, notices],
  );
  return [view, changeView];
}

import { useMemo, useState } from 'react';
import { ObjectType } from '../../isobus/virtualTerminal/objects/objectType';
import { useServices, useServiceState } from '../../stores/servicesContext';

export const WINDOW_PAGE_KEY = 'windows';
const WINDOW_TYPES = [ObjectType.WINDOW_MASK, ObjectType.KEY_GROUP];

function listWindows(virtualTerminal, workingSets) {
  return workingSets.flatMap(({ name }) =>
    (virtualTerminal.getPool(name)?.listObjects() ?? [])
      .filter(({ type }) => WINDOW_TYPES.includes(type))
      .map(({ id }) => ({ name, objectId: id })),
  );
}

/** Returns what the terminal shows: the active working set, or else the window page. */
export function useTerminalSelection() {
  const { virtualTerminal } = useServices();
  const workingSets = useServiceState('virtualTerminal', (state) => state.workingSets);
  const activeName = useServiceState('virtualTerminal', (state) => state.activeName);
  const [isWindowPageChosen, setIsWindowPageChosen] = useState(false);
  const windows = useMemo(
    () => listWindows(virtualTerminal, workingSets),
    [virtualTerminal, workingSets],
  );

  function selectKey(key) {
    setIsWindowPageChosen(key === WINDOW_PAGE_KEY);
    virtualTerminal.cancelInput();
    if (key !== WINDOW_PAGE_KEY) virtualTerminal.selectWorkingSet(key);
  }

  const showsWindows = isWindowPageChosen && windows.length > 0;
  const workingSet = workingSets.find(({ name }) => name === activeName) ?? workingSets[0];
  return {
    workingSets,
    windows,
    workingSet,
    showsWindows,
    showsMask: workingSet?.state === 'ready' && workingSet.name === activeName,
    selectedKey: showsWindows ? WINDOW_PAGE_KEY : workingSet?.name,
    selectKey,
  };
}

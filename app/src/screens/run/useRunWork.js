import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices, useServiceState } from '../../stores/servicesContext';

const FIELD_LOOKUP_INTERVAL_MS = 1000;
const NO_ITEMS = [];

/** Returns the id of the field that the tractor stands in, while `isEnabled`. */
function useFieldIdAtPosition(isEnabled) {
  const { device, fields, positioning } = useServices();
  const hasPosition = useServiceState('positioning', ({ fix }) => Number.isFinite(fix?.lat));
  const [fieldId, setFieldId] = useState(null);

  useEffect(() => {
    if (!isEnabled || !hasPosition) return undefined;
    const findField = () =>
      setFieldId(fields.findFieldAt(positioning.store.getState().fix)?.id ?? null);
    findField();
    const timer = device.clock.setInterval(findField, FIELD_LOOKUP_INTERVAL_MS);
    return () => {
      device.clock.clearInterval(timer);
      setFieldId(null);
    };
  }, [device, fields, positioning, isEnabled, hasPosition]);

  return fieldId;
}

/** A running task's record changes at every save, so only what Run shows of it is selected. */
function selectOpenTask({ tasks, openTaskId }) {
  const task = tasks.find(({ id }) => id === openTaskId);
  if (!task) return null;
  const { id, fieldId, name, status, implementIds, products } = task;
  return { id, fieldId, name, status, implementIds, products };
}

/**
 * Returns what Run works on. `field` is the running task's, else the one under the tractor, else
 * the paused task's. `task` is the open task if it belongs to that field. `implementList` holds
 * the implements that are on the bus or that the task needs.
 */
export function useRunWork() {
  const openTask = useServiceState('tasks', useShallow(selectOpenTask));
  const isRunning = openTask?.status === 'running';
  const positionFieldId = useFieldIdAtPosition(!isRunning);
  const fieldId = isRunning ? openTask.fieldId : (positionFieldId ?? openTask?.fieldId);
  const field = useServiceState(
    'fields',
    ({ fields }) => fields.find(({ id }) => id === fieldId) ?? null,
  );
  const task = openTask && openTask.fieldId === fieldId ? openTask : null;
  const taskImplementIds = task?.implementIds ?? NO_ITEMS;
  const implementList = useServiceState(
    'implementRegistry',
    useShallow((state) =>
      state.implementList.filter(
        ({ id, hasTaskController, state: implementState }) =>
          hasTaskController && (implementState !== 'offline' || taskImplementIds.includes(id)),
      ),
    ),
  );
  return useMemo(() => ({ field, task, implementList }), [field, task, implementList]);
}

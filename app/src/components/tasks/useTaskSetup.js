import { useState } from 'react';

import { isImplementControllable } from '../../services/tasks/taskSetup';
import { useServices, useServiceState } from '../../stores/servicesContext';

const RESUME_ORDER = ['running', 'paused', 'planned'];
const NO_EDITS = { isIncludedById: {}, changesByProductId: {} };

/** Returns the field's tasks that are not done, the one most likely to be continued first. */
export function listUnfinishedTasks(tasks, fieldId) {
  return tasks
    .filter((task) => task.fieldId === fieldId && task.status !== 'done')
    .sort(
      (first, second) =>
        RESUME_ORDER.indexOf(first.status) - RESUME_ORDER.indexOf(second.status) ||
        second.createdAt.localeCompare(first.createdAt),
    );
}

function proposeProduct(implement, { id, name, unit, defaultRate }) {
  return {
    implementId: implement.id,
    productId: id,
    name,
    unit,
    prescriptionId: null,
    defaultRate,
  };
}

/**
 * Returns the setup that the task service proposes, with the operator's edits over it, so that an
 * implement that connects while the dialog is open still appears.
 */
export function useTaskSetup({ fieldId, taskId }) {
  const { tasks } = useServices();
  const implementList = useServiceState('implementRegistry', (state) => state.implementList);
  const [edits, setEdits] = useState(NO_EDITS);
  const proposal = tasks.proposeTaskSetup({ fieldId, taskId });
  const isProposed = ({ id }) => proposal.implementIds.includes(id);
  const isIncluded = (implement) => edits.isIncludedById[implement.id] ?? isProposed(implement);

  const listProducts = (implement) =>
    implement.products.map((product) => ({
      ...(proposal.products.find(({ productId }) => productId === product.id) ??
        proposeProduct(implement, product)),
      ...edits.changesByProductId[product.id],
    }));

  const entries = implementList
    .filter((implement) => isProposed(implement) || isImplementControllable(implement))
    .map((implement) => ({
      implement,
      isIncluded: isIncluded(implement),
      products: listProducts(implement),
    }));
  const includedEntries = entries.filter((entry) => entry.isIncluded);

  return {
    entries,
    setup: {
      implementIds: includedEntries.map(({ implement }) => implement.id),
      products: includedEntries.flatMap(({ products }) => products),
    },
    toggleImplement(implement) {
      const isIncludedById = { ...edits.isIncludedById, [implement.id]: !isIncluded(implement) };
      setEdits({ ...edits, isIncludedById });
    },
    changeProduct(productId, changes) {
      const productChanges = { ...edits.changesByProductId[productId], ...changes };
      const changesByProductId = { ...edits.changesByProductId, [productId]: productChanges };
      setEdits({ ...edits, changesByProductId });
    },
  };
}

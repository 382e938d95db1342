import { useShallow } from 'zustand/react/shallow';
import { useServiceState } from './servicesContext';

function useRecordsOfField(serviceName, listName, fieldId) {
  return useServiceState(
    serviceName,
    useShallow((state) => state[listName].filter((record) => record.fieldId === fieldId)),
  );
}

export const useField = (fieldId) =>
  useServiceState('fields', ({ fields }) => fields.find(({ id }) => id === fieldId));

export const useFieldTasks = (fieldId) => useRecordsOfField('tasks', 'tasks', fieldId);
export const useFieldLines = (fieldId) => useRecordsOfField('guidance', 'lines', fieldId);
export const useFieldPrescriptions = (fieldId) =>
  useRecordsOfField('prescriptions', 'prescriptions', fieldId);

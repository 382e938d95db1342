import { listActiveProducts } from '../../../services/tasks/taskSetup';
import { useServiceState } from '../../../stores/servicesContext';

/** A flat rate is drawn in the middle of a scale this wide on each side. */
const FLAT_RATE_MARGIN = 0.25;

function computeRateRange({ defaultRate }, prescription) {
  if (prescription && prescription.maxRate > prescription.minRate) {
    return { minRate: prescription.minRate, maxRate: prescription.maxRate };
  }
  const rate = prescription?.maxRate ?? defaultRate ?? 0;
  return { minRate: rate * (1 - FLAT_RATE_MARGIN), maxRate: rate * (1 + FLAT_RATE_MARGIN) };
}

/** Returns, by layer, the `{id, name, …}` subjects that it can show for the work at hand. */
export function useLayerSubjects({ field, task, implementList }) {
  const prescriptions = useServiceState('prescriptions', (state) => state.prescriptions);
  const findPrescription = (id) => prescriptions.find((prescription) => prescription.id === id);
  const products = task ? listActiveProducts(task) : [];
  const implementSubjects = implementList
    .filter(({ id, sections }) => sections.length > 0 && task?.implementIds.includes(id))
    .map(({ id, label }) => ({ id, name: label }));
  const allImplements = { id: null, name: null };
  const coverageSubjects =
    implementSubjects.length > 1 ? [allImplements, ...implementSubjects] : [allImplements];
  const isUsed = ({ id }) => products.some(({ prescriptionId }) => prescriptionId === id);
  return {
    coverage: coverageSubjects,
    passCount: implementSubjects,
    appliedRate: products.map((product) => ({
      id: product.productId,
      name: product.name,
      unit: product.unit,
      ...computeRateRange(product, findPrescription(product.prescriptionId)),
    })),
    prescription: prescriptions
      .filter(({ fieldId }) => fieldId === field?.id)
      .sort((first, second) => isUsed(second) - isUsed(first))
      .map(({ id, name, productUnit, minRate, maxRate }) => ({
        id,
        name,
        unit: productUnit,
        minRate,
        maxRate,
      })),
  };
}

/** Returns the `{layer, subject}` to draw: the chosen one, or coverage if that has nothing to show. */
export function resolveMapLayer(view, subjectsByLayer) {
  const layer = subjectsByLayer[view.layer].length > 0 ? view.layer : 'coverage';
  const subjects = subjectsByLayer[layer];
  return { layer, subject: subjects.find(({ id }) => id === view.subjectId) ?? subjects[0] };
}

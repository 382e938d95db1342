import { projectImplementPoint } from '../../domain/kinematics/createImplementKinematics';
import { createDeviationMonitor } from '../../domain/rateControl/createDeviationMonitor';
import {
  computeApplicationCenter,
  hasSwitchableSections,
  listProductSectionIndexes,
  resolveTargetRate,
} from '../../domain/rateControl/targetRate';
import { SQUARE_METERS_PER_HECTARE } from '../../domain/units/units';

/**
 * Controls the rate of one product and adds what it applies to the task's total. A product that no
 * section can shut off is stopped by a setpoint of 0, but only once the app has taken control of
 * its rate, which `controlledProductIds` records.
 */
export function createProductController(options) {
  const { implement, product, controlledProductIds, implementRegistry } = options;
  const center = computeApplicationCenter(implement, product);
  const sectionIndexes = listProductSectionIndexes(implement, product);
  const isSwitchable = hasSwitchableSections(implement, product);
  const latencyS = product.latencyS ?? implement.onDelayS;
  const deviationMonitor = createDeviationMonitor();
  const { id: productId, name, unit } = product;
  const reading = {
    implementId: implement.id,
    productId,
    name,
    unit,
    target: null,
    actual: null,
    deviation: null,
    isAlarm: false,
    source: null,
    defaultRate: null,
  };
  let lookAheadPosition = null;
  let isStopped = false;

  const getAppliedRate = () => Math.max(0, reading.actual ?? (isStopped ? 0 : reading.target) ?? 0);

  return {
    productId,
    /** Overwritten by every step. */
    reading,
    hasSections: sectionIndexes.length > 0,
    getAppliedRate,
    isStopped: () => isStopped,
    isAnySectionOn: (states) => sectionIndexes.some((index) => states[index] === 1),

    /** `implementPose` is null while the position is unknown; a map's last rate then holds. */
    updateTarget({ implementPose, rateLookup, taskProduct }) {
      const defaultRate = taskProduct?.defaultRate ?? product.defaultRate;
      const position =
        implementPose && (rateLookup || !isSwitchable)
          ? projectImplementPoint(implementPose, center.xM, center.yM, latencyS)
          : null;
      lookAheadPosition = position;
      // The process that ran the open task may have ended while the product was flowing.
      if (taskProduct && (taskProduct.prescriptionId || defaultRate !== null))
        controlledProductIds.add(productId);
      reading.defaultRate = defaultRate;
      if (rateLookup && !position && reading.source === 'map') return;
      Object.assign(reading, resolveTargetRate({ position, rateLookup, defaultRate }));
    },

    /** The product may flow while `isEnabled` and inside `boundary`, which may be null. */
    sendSetpoint({ isSending, isEnabled, boundary }) {
      isStopped =
        !isSwitchable &&
        !(isEnabled && (boundary === null || boundary.containsPosition(lookAheadPosition)));
      const hasSetpoint = isSending && reading.target !== null;
      if (hasSetpoint) controlledProductIds.add(productId);
      if (isStopped ? controlledProductIds.has(productId) : hasSetpoint)
        implementRegistry.setRateSetpoint(implement.id, productId, isStopped ? 0 : reading.target);
    },

    stopMetering() {
      if (isSwitchable || isStopped || !controlledProductIds.has(productId)) return;
      isStopped = true;
      implementRegistry.stopRate(implement.id, productId);
    },

    readActualRate(isApplying, nowMs) {
      reading.actual = implementRegistry.getActualRate(implement.id, productId);
      const { target, actual } = reading;
      Object.assign(
        reading,
        deviationMonitor.evaluate({ target, actual, isApplying: isApplying && !isStopped, nowMs }),
      );
    },

    addTreatedArea({ totals }, areaM2) {
      const amount = (getAppliedRate() * areaM2) / SQUARE_METERS_PER_HECTARE;
      totals.set(productId, (totals.get(productId) ?? 0) + amount);
    },
  };
}

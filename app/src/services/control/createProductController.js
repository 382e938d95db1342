import { SQUARE_METRES_PER_HECTARE } from '../../domain/geometry/geodesicArea';
import { createDeviationMonitor } from '../../domain/rateControl/createDeviationMonitor';
import {
  computeApplicationCentre,
  listProductSectionIndexes,
  resolveTargetRate,
} from '../../domain/rateControl/targetRate';

/** Controls the rate of one product and adds what it applies to the task's total. */
export function createProductController({ implement, product, implementRegistry }) {
  const centre = computeApplicationCentre(implement, product);
  const sectionIndexes = listProductSectionIndexes(implement, product);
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

  const getAppliedRate = () => Math.max(0, reading.actual ?? reading.target ?? 0);

  return {
    productId,
    /** Overwritten by every step. */
    reading,
    hasSections: sectionIndexes.length > 0,
    getAppliedRate,
    isAnySectionOn: (states) => sectionIndexes.some((index) => states[index] === 1),

    /** `implementPose` is null while the position is unknown; a map's last rate then holds. */
    updateRate({ implementPose, rateLookup, taskProduct, isSending, isApplying, nowMs }) {
      const defaultRate = taskProduct?.defaultRate ?? product.defaultRate;
      const isHoldingMapRate = rateLookup && !implementPose && reading.source === 'map';
      if (!isHoldingMapRate) {
        Object.assign(
          reading,
          resolveTargetRate({ implementPose, centre, latencyS, rateLookup, defaultRate }),
        );
      }
      const { target } = reading;
      if (isSending && target !== null)
        implementRegistry.setRateSetpoint(implement.id, productId, target);
      const actual = implementRegistry.getActualRate(implement.id, productId);
      const { deviation, isAlarm } = deviationMonitor.evaluate({
        target,
        actual,
        isApplying,
        nowMs,
      });
      Object.assign(reading, { actual, deviation, isAlarm, defaultRate });
    },

    addTreatedArea({ totals }, areaM2) {
      const amount = (getAppliedRate() * areaM2) / SQUARE_METRES_PER_HECTARE;
      totals.set(productId, (totals.get(productId) ?? 0) + amount);
    },
  };
}

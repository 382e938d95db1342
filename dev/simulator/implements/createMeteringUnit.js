const INITIAL_FILL_FRACTION = 0.85;
const SETTLED_RATE_DIFFERENCE = 0.01;

/** Creates one product's tank and metering unit, whose rate follows the setpoint with a lag. */
export function createMeteringUnit({ product, lagS }) {
  const unit = {
    ...product,
    setpointRate: product.defaultRate,
    /** Replaces the setpoint while it is not null, as a blocked filter would. */
    heldRate: null,
    meteredRate: product.defaultRate,
    isPrescriptionEnabled: false,
    appliedTotal: 0,
    tankContent: product.tankCapacity * INITIAL_FILL_FRACTION,

    updateRate(elapsedS) {
      const difference = unit.setpointRate - unit.meteredRate;
      const isSettled = Math.abs(difference) < SETTLED_RATE_DIFFERENCE;
      const laggingRate =
        unit.setpointRate - (isSettled ? 0 : difference * Math.exp(-elapsedS / lagS));
      unit.meteredRate = unit.heldRate ?? laggingRate;
    },

    /** Takes the product for `areaHa` from the tank. An empty tank refills, so work never stops. */
    applyProduct(areaHa) {
      const amount = unit.meteredRate * areaHa;
      unit.appliedTotal += amount;
      unit.tankContent -= amount;
      if (unit.tankContent <= 0) unit.fillTank();
    },

    fillTank() {
      unit.tankContent = product.tankCapacity;
    },
  };
  return unit;
}

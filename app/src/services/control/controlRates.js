import { millisecondsInSecond } from 'date-fns/constants';

import { MAX_FIX_AGE_MS } from '../../domain/positioning/createPositionTracker';
import { OffReason } from '../../domain/sectionControl/offReasons';

/** A product without sections, as in a front tank, flows through those of the other implement. */
function describeSharedOutlet(step, implement, sweptAreaM2) {
  const outlet = step.controllers.find((controller) => controller.implement.sections.length > 0);
  if (outlet) {
    return {
      isCommandedOn: outlet.state.commandedStates.includes(1),
      isApplying: outlet.getAppliedStates().includes(1),
      areaM2: sweptAreaM2,
    };
  }
  const isApplying = step.offReason === null;
  const speedMps = isApplying && step.isLocated ? Math.max(0, step.pose.speedMps) : 0;
  const distanceM = (speedMps * Math.min(step.elapsedMs, MAX_FIX_AGE_MS)) / millisecondsInSecond;
  return { isCommandedOn: false, isApplying, areaM2: implement.workingWidthM * distanceM };
}

/** Sends the setpoints of one implement's products for a step, and reads their actual rates. */
export function controlRates(step, controller, sweptAreaM2) {
  const { session, implement } = controller;
  const { offReason } = step;
  const isActive = session === step.session;
  const isSending = isActive && (session !== null || offReason === null);
  // A rate per area meters nothing at a standstill, and keeping it avoids a skip on driving off.
  const isEnabled = isActive && (offReason === null || offReason === OffReason.TOO_SLOW);
  for (const product of controller.products) {
    const outlet =
      product.hasSections || !isActive ? null : describeSharedOutlet(step, implement, sweptAreaM2);
    product.updateTarget({
      implementPose: step.isLocated ? controller.getPose() : null,
      rateLookup: session?.rateLookups.get(product.productId),
      taskProduct: step.task?.products.find(({ productId }) => productId === product.productId),
    });
    // A front tank crosses the boundary while the drill that it feeds still has ground to sow.
    const boundary = step.mode === 'auto' && !outlet?.isCommandedOn ? step.boundary : null;
    product.sendSetpoint({ isSending, isEnabled, boundary });
    product.readActualRate(
      outlet ? outlet.isApplying : product.isAnySectionOn(controller.getAppliedStates()),
      step.nowMs,
    );
    if (session && outlet?.areaM2 > 0) product.addTreatedArea(session, outlet.areaM2);
  }
}

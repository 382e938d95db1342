import { createPixelFrame } from '../../domain/coverage/createPixelFrame';
import { createSwathRecorder } from '../../domain/coverage/createSwathRecorder';
import { createImplementKinematics } from '../../domain/kinematics/createImplementKinematics';
import { listSectionRows } from '../../domain/kinematics/listSectionRows';
import {
  SectionOverride,
  createRowController,
} from '../../domain/sectionControl/createRowController';
import { createValveModel } from '../../domain/sectionControl/createValveModel';
import { OffReason } from '../../domain/sectionControl/offReasons';
import { createProductController } from './createProductController';

/** The state of an implement that outlives an edit of its geometry or a reconnection. */
export function createImplementState(sectionCount) {
  return {
    kinematics: createImplementKinematics(),
    valveModel: createValveModel(sectionCount),
    overrides: new Uint8Array(sectionCount),
    commandedStates: new Uint8Array(sectionCount),
    controlledProductIds: new Set(),
  };
}

/**
 * Controls one implement as it is configured now, within the running task's `session` or, if that
 * is null, without a task. It is replaced when either changes.
 */
export function createImplementController({ implement, state, session, implementRegistry }) {
  const { overrides, commandedStates, controlledProductIds } = state;
  const products = implement.products.map((product) =>
    createProductController({ implement, product, controlledProductIds, implementRegistry }),
  );
  const rows = listSectionRows(implement).map(createRow);
  let frame = null;
  let implementPose = null;
  let appliedStates = new Uint8Array(commandedStates.length);
  let sweptAreaM2 = 0;
  let swathEnd = null;

  function createRow(row) {
    const controller = createRowController(row, implement);
    if (session === null) return { controller, recorder: null };
    const layer = session.coverage.getOrCreateLayer(implement.id, row.productIds);
    const rowProducts = layer.productIds.map((id) =>
      products.find(({ productId }) => productId === id),
    );
    function onAreaSwept(areaM2) {
      rowProducts.forEach((product) => product.addTreatedArea(session, areaM2));
      if (layer === rows[0].layer) sweptAreaM2 += areaM2;
    }
    const recorder = createSwathRecorder({ coverage: session.coverage, layer, row, onAreaSwept });
    return { controller, recorder, layer, rowProducts };
  }

  function computeAutoStates({ halfPeriodS, boundary }) {
    if (!state.kinematics.isHeadingTrusted()) {
      computeUniformStates(false);
      return OffReason.TRAILER_ALIGNING;
    }
    const reasons = rows.map(({ controller, recorder, layer }) => {
      const ground = { layer, boundary, paintLeadM: recorder.getPaintLeadM() };
      return controller.computeStates({ frame, halfPeriodS, ground, overrides, commandedStates });
    });
    return reasons[0] ?? null;
  }

  function computeUniformStates(isOn) {
    rows.forEach(({ controller }) => controller.reset());
    for (let index = 0; index < overrides.length; index += 1) {
      commandedStates[index] = isOn && overrides[index] !== SectionOverride.OFF ? 1 : 0;
    }
  }

  /** Returns the last recorded `{frame, appliedStates}`, or null if no swath was open. */
  function endSwaths() {
    const lastStep = swathEnd;
    swathEnd = null;
    rows.forEach(({ recorder }) => recorder?.endSwath());
    return lastStep;
  }

  function recordSwaths(step) {
    swathEnd = step;
    for (const { recorder, rowProducts } of rows) {
      if (recorder === null) continue;
      rowProducts.forEach((product, index) => {
        recorder.rates[index] = product.getAppliedRate();
      });
      recorder.recordStep(step.frame, step.appliedStates);
    }
  }

  return {
    implement,
    state,
    session,
    products,
    endSwaths,
    getPose: () => implementPose,
    getAppliedStates: () => appliedStates,

    /** Moves the implement with the tractor's `pose`, which may be null, and reads its valves. */
    updatePose({ pose, isLocated, nowMs }) {
      implementPose = pose && state.kinematics.updatePose(pose, implement, isLocated);
      frame = implementPose && createPixelFrame(implementPose);
      const estimatedStates = state.valveModel.updateStates(commandedStates, nowMs, implement);
      appliedStates = implementRegistry.getActualSectionStates(implement.id) ?? estimatedStates;
    },

    /** Paints what was applied since the last step; returns the area of the first boom's share. */
    recordCoverage() {
      sweptAreaM2 = 0;
      recordSwaths({ frame, appliedStates });
      return sweptAreaM2;
    },

    /** Continues the work of the controller that this one replaces, without a seam. */
    inheritState(predecessor) {
      const lastStep = predecessor.endSwaths();
      if (predecessor.session !== session || predecessor.state !== state) return;
      for (const { productId, reading } of products) {
        const previous = predecessor.products.find((product) => product.productId === productId);
        const { target = null, actual = null, source = null } = previous?.reading ?? {};
        Object.assign(reading, { target, actual, source });
      }
      if (lastStep) recordSwaths(lastStep);
    },

    /** `command` is off, on or auto. For auto, returns the reason that holds if all are off. */
    commandSections(command, step) {
      let offReason = null;
      if (command === 'auto') offReason = computeAutoStates(step);
      else computeUniformStates(command === 'on');
      if (rows.length > 0) implementRegistry.setSectionStates(implement.id, commandedStates);
      return offReason;
    },

    isApplyingOutside: (boundary) =>
      frame !== null &&
      rows.some(({ controller }) => controller.isApplyingOutside(frame, boundary, commandedStates)),
  };
}

import { SectionOverride } from '../../domain/sectionControl/createRowController';
import { createValveModel } from '../../domain/sectionControl/createValveModel';
import { isImplementControllable } from '../tasks/taskSetup';
import { createImplementController, createImplementState } from './createImplementController';

/** An implement connects with its sections off, whatever it was commanded before it left. */
function resetValves(state) {
  state.commandedStates.fill(0);
  state.valveModel = createValveModel(state.commandedStates.length);
}

/** Keeps one implement controller for each controllable implement, and the operator's overrides. */
export function createControllerSet({ implementRegistry }) {
  const statesById = new Map();
  let controllers = [];
  let knownImplementList = null;
  let knownSession = null;

  function getState({ id, sections }) {
    if (statesById.get(id)?.overrides.length !== sections.length) {
      statesById.set(id, createImplementState(sections.length));
    }
    return statesById.get(id);
  }

  function findOrCreateController(implement, session) {
    const previous = controllers.find((controller) => controller.implement.id === implement.id);
    if (previous?.implement === implement && previous.session === session) return previous;
    const state = getState(implement);
    const controller = createImplementController({ implement, state, session, implementRegistry });
    if (previous) controller.inheritState(previous);
    else resetValves(state);
    return controller;
  }

  function changeOverride(implementId, index, selectOverride) {
    const overrides = statesById.get(implementId)?.overrides;
    if (overrides) overrides[index] = selectOverride(overrides[index]);
  }

  return {
    /** Returns the controllers; only those of `task`'s implements take part in its `session`. */
    updateControllers(session, task) {
      const { implementList } = implementRegistry.store.getState();
      if (implementList === knownImplementList && session === knownSession) return controllers;
      const nextControllers = implementList
        .filter(isImplementControllable)
        .map((implement) =>
          findOrCreateController(
            implement,
            session && task.implementIds.includes(implement.id) ? session : null,
          ),
        );
      controllers
        .filter((controller) => !nextControllers.includes(controller))
        .forEach((controller) => controller.endSwaths());
      [controllers, knownImplementList, knownSession] = [nextControllers, implementList, session];
      return controllers;
    },

    /** Returns `{overrides, commandedStates}` of an implement, also while it is off the bus. */
    getState,
    endSwaths: () => controllers.forEach((controller) => controller.endSwaths()),

    stopMetering: () =>
      controllers.flatMap(({ products }) => products).forEach((product) => product.stopMetering()),

    /** Forces the section off, or removes whichever override it has. */
    toggleForcedOff: (implementId, index) =>
      changeOverride(implementId, index, (override) =>
        override === SectionOverride.NONE ? SectionOverride.OFF : SectionOverride.NONE,
      ),

    forceOn: (implementId, index) => changeOverride(implementId, index, () => SectionOverride.ON),

    clearForcedOn() {
      statesById.forEach(({ overrides }) => {
        overrides.set(
          overrides.map((override) =>
            override === SectionOverride.ON ? SectionOverride.NONE : override,
          ),
        );
      });
    },
  };
}

import { Ddi, ElementType, TriggerMethod } from './dataDictionary';
import { DESCRIPTION_DDIS } from './describeDevice';
import { Command } from './processDataMessages';

const ANY_CHANGE = 1;
const NO_VALUE = -1;
const STATE_INTERVAL_MS = 100;
const RATE_INTERVAL_MS = 200;
const SLOW_INTERVAL_MS = 1000;

const TOTAL_DDIS = [Ddi.TOTAL_AREA, Ddi.TOTAL_DISTANCE, Ddi.TOTAL_TIME];
export const CONTROL_STATE_DDIS = [Ddi.SECTION_CONTROL_STATE, Ddi.PRESCRIPTION_CONTROL_STATE];

/** Lists the process data variables of `elements` whose DDI is one of `ddis`. */
export function listProcessData(elements, ddis) {
  return elements.flatMap(({ variables }) =>
    Array.from(variables.values()).filter(
      ({ ddi, isProperty }) => !isProperty && ddis.includes(ddi),
    ),
  );
}

/**
 * Creates the measurement subscriptions of a device. Each variable gets a trigger that its DPD
 * lists, since any other is refused; a live value without a usable trigger is polled.
 */
export function createMeasurements({ device, stateVariables, sendCommand }) {
  const { elements, products } = device;
  const describedElements = elements.filter(({ elementType }) => elementType !== ElementType.UNIT);
  const descriptionVariables = listProcessData(describedElements, DESCRIPTION_DDIS);
  const listProductVariables = (key) =>
    products.map((product) => product[key]).filter((variable) => variable?.isProperty === false);

  const groups = [
    { variables: Array.from(stateVariables), intervalMs: STATE_INTERVAL_MS, prefersChange: true },
    {
      variables: listProcessData(elements, CONTROL_STATE_DDIS),
      intervalMs: SLOW_INTERVAL_MS,
      prefersChange: true,
    },
    { variables: listProductVariables('actual'), intervalMs: RATE_INTERVAL_MS },
    {
      variables: [...listProductVariables('total'), ...listProcessData(elements, TOTAL_DDIS)],
      intervalMs: SLOW_INTERVAL_MS,
    },
  ];
  const subscriptions = [];
  const polledVariables = [];
  const supportsMethod = (variable, method) => (variable.triggerMethods & method) !== 0;
  const subscribeToChanges = (variable) =>
    subscriptions.push({ variable, command: Command.MEASURE_ON_CHANGE, value: ANY_CHANGE });

  for (const { variables, intervalMs, prefersChange } of groups) {
    for (const variable of variables) {
      const supportsTime = supportsMethod(variable, TriggerMethod.TIME);
      if (supportsMethod(variable, TriggerMethod.CHANGE) && (prefersChange || !supportsTime)) {
        subscribeToChanges(variable);
      } else if (supportsTime) {
        subscriptions.push({ variable, command: Command.MEASURE_BY_TIME, value: intervalMs });
      } else {
        polledVariables.push(variable);
      }
    }
  }
  descriptionVariables
    .filter((variable) => supportsMethod(variable, TriggerMethod.CHANGE))
    .forEach(subscribeToChanges);

  const requestValue = (variable) => sendCommand(Command.REQUEST_VALUE, variable, NO_VALUE);

  return {
    descriptionVariables,
    requestValue,
    /** Requests the variables without a trigger, and `otherVariables`. */
    pollValues: (otherVariables) =>
      new Set([...polledVariables, ...otherVariables]).forEach(requestValue),
    subscribe() {
      subscriptions.forEach(({ command, variable, value }) =>
        sendCommand(command, variable, value),
      );
      // A change trigger reports nothing until the first change.
      groups.forEach(({ variables }) => variables.forEach(requestValue));
    },
  };
}

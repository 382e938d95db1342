import { millisecondsInSecond } from 'date-fns/constants';

import { MILLIMETERS_PER_METER, SQUARE_METERS_PER_HECTARE } from '../../domain/units/units';
import {
  Ddi,
  SECTIONS_PER_CONDENSED_STATE,
  WorkState,
} from '../../isobus/taskController/dataDictionary';
import { createElement } from '../xml/elements';
import { TimeType, convertRateToRaw, roundToRaw } from './codes';
import { formatDdi, formatTime } from './formatValues';
import { addTimeLog } from './writeTimeLog';

const BITS_PER_WORK_STATE = 2;
const SECTION_ON = '1';

function listRateChannels({ productId, quantity, deviceElementId }) {
  const createChannel = (ddi, name) => ({
    ddi,
    elementId: deviceElementId,
    readValue(sample) {
      const rate = sample.rates[productId]?.[name] ?? null;
      return rate === null ? null : convertRateToRaw(rate, quantity);
    },
  });
  return [
    createChannel(quantity.setpointDdi, 'target'),
    createChannel(quantity.actualDdi, 'actual'),
  ];
}

function condenseWorkStates(states, sectionIndexes) {
  let value = 0;
  for (let slot = 0; slot < SECTIONS_PER_CONDENSED_STATE; slot++) {
    const state = states[sectionIndexes[slot]] === SECTION_ON ? WorkState.ON : WorkState.OFF;
    value |=
      (slot < sectionIndexes.length ? state : WorkState.NO_CHANGE) << (slot * BITS_PER_WORK_STATE);
  }
  return value;
}

/** The work state and working width are for readers that do not evaluate single sections. */
function listSectionChannels({ id, sections, booms, device }) {
  const createChannel = (ddi, elementNumber, convertStates) => ({
    ddi,
    elementId: device.getElementId(elementNumber),
    readValue: ({ sectionStates }) => (sectionStates[id] ? convertStates(sectionStates[id]) : null),
  });
  const sumWidthMm = (states) =>
    Math.round(
      sections.reduce(
        (sum, { widthM }, index) => (states[index] === SECTION_ON ? sum + widthM : sum),
        0,
      ) * MILLIMETERS_PER_METER,
    );

  const channels = [
    createChannel(Ddi.ACTUAL_WORK_STATE, null, (states) =>
      states.includes(SECTION_ON) ? WorkState.ON : WorkState.OFF,
    ),
  ];
  if (sections.length > 0) channels.push(createChannel(Ddi.ACTUAL_WIDTH, null, sumWidthMm));
  for (const { elementNumber, sectionIndexes } of booms) {
    for (let group = 0; group * SECTIONS_PER_CONDENSED_STATE < sectionIndexes.length; group++) {
      const groupIndexes = sectionIndexes.slice(
        group * SECTIONS_PER_CONDENSED_STATE,
        (group + 1) * SECTIONS_PER_CONDENSED_STATE,
      );
      channels.push(
        createChannel(Ddi.ACTUAL_CONDENSED_WORK_STATE + group, elementNumber, (states) =>
          condenseWorkStates(states, groupIndexes),
        ),
      );
    }
  }
  return channels;
}

function createTotals(task, implementList, products) {
  if (implementList.length === 0) return [];
  const createValue = (ddi, value, elementId) =>
    createElement('DLV', { A: formatDdi(ddi), B: roundToRaw(value), C: elementId });
  const rootElementId = implementList[0].device.getElementId(null);
  const durationMs = task.periods.reduce(
    (sum, { startedAt, endedAt }) => sum + Date.parse(endedAt) - Date.parse(startedAt),
    0,
  );
  const productTotals = products.flatMap(({ productId, quantity, deviceElementId }) =>
    task.totals
      .filter((total) => total.productId === productId)
      .map(({ applied }) => createValue(quantity.totalDdi, applied, deviceElementId)),
  );
  return [
    createValue(Ddi.TOTAL_AREA, task.areaCoveredHa * SQUARE_METERS_PER_HECTARE, rootElementId),
    createValue(Ddi.TOTAL_TIME, durationMs / millisecondsInSecond, rootElementId),
    ...productTotals,
  ];
}

/**
 * Appends the work that was done in the app to `taskElement`: a TIM per period with the totals in
 * the last one, a DAN per implement, a PAN per product, and the time log.
 */
export async function addRecordedWork(
  builder,
  taskElement,
  { task, implementList, products, samples },
) {
  const { periods } = task;
  const createPeriodAttributes = (startedAt, endedAt) => ({
    A: formatTime(startedAt, builder.versionMajor),
    B: formatTime(endedAt, builder.versionMajor),
    D: TimeType.EFFECTIVE,
  });
  const assignedProducts = products.filter(({ deviceElementId }) => deviceElementId);
  const lastPeriod = periods[periods.length - 1];

  for (const period of periods) {
    const totals = period === lastPeriod ? createTotals(task, implementList, assignedProducts) : [];
    taskElement.children.push(
      createElement('TIM', createPeriodAttributes(period.startedAt, period.endedAt), totals),
    );
  }
  const stamps = lastPeriod
    ? [createElement('ASP', createPeriodAttributes(periods[0].startedAt, lastPeriod.endedAt))]
    : [];
  for (const { device } of implementList)
    taskElement.children.push(createElement('DAN', { A: device.isoName, C: device.id }, stamps));
  for (const { productElementId, deviceElementId } of assignedProducts) {
    if (productElementId)
      taskElement.children.push(
        createElement('PAN', { A: productElementId, E: deviceElementId }, stamps),
      );
  }
  if (builder.hasBinaryFiles && samples.length > 0) {
    const channels = [
      ...assignedProducts.flatMap(listRateChannels),
      ...implementList.flatMap(listSectionChannels),
    ];
    taskElement.children.push(await addTimeLog(builder, samples, channels));
  }
}

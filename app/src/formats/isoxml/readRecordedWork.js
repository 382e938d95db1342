import { millisecondsInSecond } from 'date-fns/constants';

import { SQUARE_METERS_PER_HECTARE } from '../../domain/units/units';
import { Ddi } from '../../isobus/taskController/dataDictionary';
import { listChildren, readNumber } from '../xml/elements';
import { TimeType } from './codes';

const listEffectiveTimes = (task) =>
  listChildren(task, 'TIM').filter(({ attributes }) => attributes.D === TimeType.EFFECTIVE);

/** Returns the totals of `ddi` in a TSK as a Map by device element id. A later TIM supersedes an earlier one. */
export function readTotals(task, ddi) {
  const entries = listEffectiveTimes(task)
    .flatMap((time) => listChildren(time, 'DLV'))
    .filter(({ attributes }) => parseInt(attributes.A, 16) === ddi)
    .map((value) => [value.attributes.C, readNumber(value, 'B')]);
  return new Map(entries.filter(([, total]) => total >= 0));
}

function readDurationMs(time) {
  const spanMs = Date.parse(time.attributes.B) - Date.parse(time.attributes.A);
  return Math.max(0, spanMs || readNumber(time, 'C') * millisecondsInSecond || 0);
}

/** Reads the times and the area of the work that a TSK has recorded. */
export function readRecordedWork(task) {
  const times = listEffectiveTimes(task);
  const instants = times
    .flatMap(({ attributes }) => [Date.parse(attributes.A), Date.parse(attributes.B)])
    .filter(Number.isFinite);
  const areaM2 = Math.max(0, ...readTotals(task, Ddi.TOTAL_AREA).values());
  return {
    startedAt: instants.length > 0 ? new Date(Math.min(...instants)).toISOString() : null,
    endedAt: instants.length > 0 ? new Date(Math.max(...instants)).toISOString() : null,
    durationMs: times.reduce((sum, time) => sum + readDurationMs(time), 0),
    areaCoveredHa: areaM2 / SQUARE_METERS_PER_HECTARE,
  };
}

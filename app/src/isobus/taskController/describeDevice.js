import { millisecondsInSecond } from 'date-fns/constants';

import { computeSectionOffsets } from '../../domain/implements/computeSectionOffsets';
import { IMPLEMENT_LIMITS } from '../../domain/implements/implementLimits';
import { MILLIMETERS_PER_METER } from '../../domain/units/units';
import { listLineage } from './buildElementTree';
import { Ddi, RATE_QUANTITIES } from './dataDictionary';

const FALLBACK_SECTION_WIDTH_MM = 3000;
const THREE_POINT_CONNECTOR_TYPE = 3;
/** Drawbar, semi-mounted, hitch hook, clevis, piton, pivot wagon hitch and ball. */
const TRAILED_CONNECTOR_TYPES = [1, 2, 4, 5, 6, 7, 8];
/** Without a connector type, only a trailed implement has its reference point this far back. */
const MIN_DRAWBAR_LENGTH_MM = 2000;

const SECTION_WIDTH_DDIS = [Ddi.ACTUAL_WIDTH, Ddi.DEFAULT_WIDTH, Ddi.MAXIMUM_WIDTH];
/** A boom's actual width counts only the sections that are on, so it is the last choice. */
const BOOM_WIDTH_DDIS = [Ddi.MAXIMUM_WIDTH, Ddi.DEFAULT_WIDTH, Ddi.ACTUAL_WIDTH];

/** Every DDI that `describeDevice` reads. */
export const DESCRIPTION_DDIS = [
  ...SECTION_WIDTH_DDIS,
  Ddi.OFFSET_X,
  Ddi.OFFSET_Y,
  Ddi.CONNECTOR_TYPE,
  Ddi.SETPOINT_LATENCY,
  Ddi.SECTION_ON_TIME,
  Ddi.SECTION_OFF_TIME,
  ...RATE_QUANTITIES.map(({ defaultDdi }) => defaultDdi),
];

const scaleRange = ({ min, max }, factor) => ({ min: min * factor, max: max * factor });
const WIDTH_RANGE_MM = scaleRange(IMPLEMENT_LIMITS.sectionWidthM, MILLIMETERS_PER_METER);
const DELAY_RANGE_MS = scaleRange(IMPLEMENT_LIMITS.delayS, millisecondsInSecond);
const DRAWBAR_RANGE_MM = scaleRange(IMPLEMENT_LIMITS.hitchToAxleM, MILLIMETERS_PER_METER);
const RANGES_BY_DDI = {
  [Ddi.ACTUAL_WIDTH]: WIDTH_RANGE_MM,
  [Ddi.DEFAULT_WIDTH]: WIDTH_RANGE_MM,
  [Ddi.MAXIMUM_WIDTH]: WIDTH_RANGE_MM,
  [Ddi.OFFSET_X]: scaleRange(IMPLEMENT_LIMITS.offsetM, MILLIMETERS_PER_METER),
  // The outer section of a wide boom is further out than the boom itself can be.
  [Ddi.OFFSET_Y]: { min: -WIDTH_RANGE_MM.max, max: WIDTH_RANGE_MM.max },
  [Ddi.SETPOINT_LATENCY]: DELAY_RANGE_MS,
  [Ddi.SECTION_ON_TIME]: DELAY_RANGE_MS,
  [Ddi.SECTION_OFF_TIME]: DELAY_RANGE_MS,
};

const isInRange = (value, { min, max }) => value >= min && value <= max;

/**
 * Returns whether `value` can be the geometry or delay that `ddi` stands for. Implements report
 * zero as the width of a section that is off, and extreme values for what is not configured.
 */
export const isPlausibleValue = (ddi, value) =>
  !(ddi in RANGES_BY_DDI) || isInRange(value, RANGES_BY_DDI[ddi]);

function readValue(element, ddi) {
  const value = element?.variables.get(ddi)?.value ?? null;
  return value !== null && isPlausibleValue(ddi, value) ? value : null;
}

const findReported = (values) => values.find((value) => value !== null) ?? null;
const readWidthMm = (element, ddis) => findReported(ddis.map((ddi) => readValue(element, ddi)));
const readInheritedValue = (element, ddi) =>
  findReported(listLineage(element).map((node) => readValue(node, ddi)));

function readSeconds(element, ddi) {
  const milliseconds = element ? readInheritedValue(element, ddi) : null;
  return milliseconds === null ? null : milliseconds / millisecondsInSecond;
}

function readDefaultRate(element, { defaultDdi, countsPerUnit }) {
  const value = readValue(element, defaultDdi);
  return value > 0 ? value / countsPerUnit : null;
}

function hasLateralOffsets(sections) {
  const offsets = sections.map((section) => readValue(section, Ddi.OFFSET_Y));
  return !offsets.includes(null) && new Set(offsets).size === sections.length;
}

/** Returns a boom's section elements from left to right, which is the order of condensed states. */
export function listSectionsFromLeft({ sections }) {
  if (!hasLateralOffsets(sections)) return sections;
  return [...sections].sort(
    (first, second) => readValue(first, Ddi.OFFSET_Y) - readValue(second, Ddi.OFFSET_Y),
  );
}

function readOffsetFromHitchM(element, ddi, connector) {
  const offsetMm = (readInheritedValue(element, ddi) ?? 0) - (readValue(connector, ddi) ?? 0);
  return offsetMm / MILLIMETERS_PER_METER;
}

function describeSections(boom, boomIndex, connector) {
  const sections = listSectionsFromLeft(boom);
  const boomWidthMm = readWidthMm(boom.element, BOOM_WIDTH_DDIS);
  const fallbackWidthMm = boomWidthMm ? boomWidthMm / sections.length : FALLBACK_SECTION_WIDTH_MM;
  const widthsM = sections.map(
    (section) =>
      (readWidthMm(section, SECTION_WIDTH_DDIS) ?? fallbackWidthMm) / MILLIMETERS_PER_METER,
  );
  const offsetsM = hasLateralOffsets(sections)
    ? sections.map((section) => readOffsetFromHitchM(section, Ddi.OFFSET_Y, connector))
    : computeSectionOffsets(widthsM, readOffsetFromHitchM(boom.element, Ddi.OFFSET_Y, connector));
  return sections.map((section, index) => ({
    boomIndex,
    widthM: widthsM[index],
    offsetM: offsetsM[index],
    offsetXM: readOffsetFromHitchM(section, Ddi.OFFSET_X, connector),
  }));
}

function inferMounting(connector, workingPoints) {
  const connectorType = readValue(connector, Ddi.CONNECTOR_TYPE);
  if (TRAILED_CONNECTOR_TYPES.includes(connectorType)) return 'trailed';
  if (!connectorType && readValue(connector, Ddi.OFFSET_X) >= MIN_DRAWBAR_LENGTH_MM)
    return 'trailed';
  const isAheadOfHitch = workingPoints.every(({ offsetXM }) => offsetXM > 0);
  return connectorType === THREE_POINT_CONNECTOR_TYPE && isAheadOfHitch ? 'front' : 'rear';
}

function hasReportedWidths({ element, sections }) {
  return (
    readWidthMm(element, BOOM_WIDTH_DDIS) !== null ||
    sections.every((section) => readWidthMm(section, SECTION_WIDTH_DDIS) !== null)
  );
}

/**
 * Describes an analyzed device from the values that it has reported so far, in metres from its
 * hitch and in seconds. The result is plain data: the implement's profile.
 */
export function describeDevice({ label, booms, products, connector }) {
  const sections = booms.flatMap((boom, index) => describeSections(boom, index, connector));
  const describedProducts = products.map(({ element, quantity, name, boomIndexes, actual }) => ({
    name,
    unit: quantity.unit,
    boomIndexes,
    elementNumber: element.elementNumber,
    setpointDdi: quantity.setpointDdi,
    actualDdi: actual?.ddi ?? null,
    defaultRate: readDefaultRate(element, quantity),
    latencyS: readSeconds(element, Ddi.SETPOINT_LATENCY),
    offsetXM:
      sections.find(({ boomIndex }) => boomIndexes.includes(boomIndex))?.offsetXM ??
      readOffsetFromHitchM(element, Ddi.OFFSET_X, connector),
  }));
  const connectorOffsetMm = readValue(connector, Ddi.OFFSET_X);
  return {
    label,
    mounting: inferMounting(connector, [...sections, ...describedProducts]),
    // The reference point of a trailed implement is the centre of its axle.
    hitchToAxleM: isInRange(connectorOffsetMm, DRAWBAR_RANGE_MM)
      ? connectorOffsetMm / MILLIMETERS_PER_METER
      : null,
    isWidthEstimated: !booms.every(hasReportedWidths),
    onDelayS: readSeconds(booms[0]?.sections[0], Ddi.SECTION_ON_TIME),
    offDelayS: readSeconds(booms[0]?.sections[0], Ddi.SECTION_OFF_TIME),
    booms: booms.map(({ element, controlMethod }) => ({
      label: element.designator,
      controlMethod: controlMethod?.name ?? null,
    })),
    sections,
    products: describedProducts,
  };
}

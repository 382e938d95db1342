import { KMH_PER_MPS } from '@drawbar/app/src/domain/units/units';
import { DATA_MASK_SIZE_PX } from '@drawbar/app/src/isobus/virtualTerminal/capabilities';
import { mdiSpeedometer, mdiTextureBox } from '@mdi/js';

import { addContainer, addDial, addIcon, addLevelBar, addRectangle } from './graphics';
import { addButton } from './inputs';
import { Color } from './palette';
import { Font, addCaption, addNumber, addQuantity, addText } from './text';

export const MARGIN = 20;
export const CONTENT_WIDTH = DATA_MASK_SIZE_PX - 2 * MARGIN;

const HEADER_HEIGHT = 48;
const FOOTER_Y = 432;
const BADGE = { width: 96, height: 32 };
const MAX_INDICATOR_COUNT = 10;

/** Returns a product's rate unit. Litres are "L", since the VT font's "l" resembles a 1. */
export const getRateUnit = (meteringUnit) => meteringUnit.unit.replace('l/', 'L/');

/** Returns the unit of a product's amounts: "kg" for "kg/ha". */
export const getAmountUnit = (meteringUnit) => getRateUnit(meteringUnit).split('/')[0];

function addBadge(pool, text, fill) {
  const children = [
    addRectangle(pool, { x: 0, y: 0, ...BADGE, fill }),
    addText(pool, { ...BADGE, text, font: Font.STRONG, align: 'center' }),
  ];
  return addContainer(pool, { ...BADGE, children }).id;
}

/** Adds the title bar, with a badge for the section control mode. */
export function addHeader({ pool, theme, machine }, title) {
  const badgeId = pool.addSwitch(
    machine.sectionControl.isManual,
    addBadge(pool, 'MAN', Color.AMBER),
    addBadge(pool, 'AUTO', Color.LIME),
  );
  return [
    addRectangle(pool, {
      x: 0,
      y: 0,
      width: DATA_MASK_SIZE_PX,
      height: HEADER_HEIGHT,
      fill: theme.dark,
    }),
    addText(pool, {
      x: MARGIN,
      y: 12,
      text: title,
      font: Font.STRONG,
      color: Color.WHITE,
    }),
    { id: badgeId, x: DATA_MASK_SIZE_PX - BADGE.width - 12, y: 8 },
  ];
}

/** Adds the status bar with the speed and the worked area. */
export function addFooter({ pool, theme, machine: { applicator } }) {
  const icon = { y: FOOTER_Y + 10, size: 28, color: Color.WHITE, background: theme.dark };
  const quantity = { y: FOOTER_Y + 12, color: Color.WHITE, unitColor: Color.WHITE };
  return [
    addRectangle(pool, {
      x: 0,
      y: FOOTER_Y,
      width: DATA_MASK_SIZE_PX,
      height: DATA_MASK_SIZE_PX - FOOTER_Y,
      fill: theme.dark,
    }),
    addIcon(pool, { ...icon, x: MARGIN, path: mdiSpeedometer }),
    addQuantity(pool, {
      ...quantity,
      x: 56,
      digitCount: 4,
      decimalCount: 1,
      unit: 'km/h',
      read: () => applicator.getSpeedMps() * KMH_PER_MPS,
    }),
    addIcon(pool, { ...icon, x: 300, path: mdiTextureBox }),
    addQuantity(pool, {
      ...quantity,
      x: 332,
      digitCount: 6,
      decimalCount: 2,
      unit: 'ha',
      read: () => applicator.totals.areaHa,
    }),
  ];
}

/** Adds the actual rate, its target and the tank level. */
export function addRatePanel({ pool, theme, machine: { applicator } }) {
  const [unit] = applicator.meteringUnits;
  const amountUnit = getAmountUnit(unit);
  return [
    addCaption(pool, { x: MARGIN, y: 64, text: `RATE ${getRateUnit(unit)}` }),
    addNumber(pool, {
      x: MARGIN - 2,
      y: 82,
      width: 240,
      font: Font.DISPLAY,
      read: () => applicator.getActualRate(unit),
    }),
    addCaption(pool, { x: MARGIN, y: 159, text: 'TARGET' }),
    addQuantity(pool, {
      x: 108,
      y: 152,
      digitCount: 4,
      unit: getRateUnit(unit),
      read: () => unit.setpointRate,
    }),
    addCaption(pool, { x: MARGIN, y: 189, text: theme.tankName.toUpperCase() }),
    addQuantity(pool, {
      x: 108,
      y: 182,
      digitCount: 4,
      unit: amountUnit,
      read: () => unit.tankContent,
    }),
    addLevelBar(pool, {
      x: MARGIN,
      y: 212,
      width: 220,
      height: 16,
      color: theme.accent,
      readFraction: () => unit.tankContent / unit.tankCapacity,
    }),
  ];
}

/** Adds a dial from 0 to `max`, with its value beneath the needle. */
export function addDialPanel({ pool, theme }, { unit, max, decimalCount, read }) {
  const dial = { x: 280, y: 62, size: 180 };
  const centered = { x: dial.x, width: dial.size, align: 'center' };
  return [
    addDial(pool, { ...dial, color: theme.accent, readFraction: () => read() / max }),
    addNumber(pool, { ...centered, y: 178, font: Font.LARGE, decimalCount, read }),
    addCaption(pool, { ...centered, y: 212, text: unit }),
  ];
}

/** Divides the sections into at most ten indicators, each with `isOn()` and `toggle()`. */
export function listSectionIndicators({ config, applicator: { valves }, sectionControl }) {
  const sectionCount = config.sections.length;
  const indicatorCount = Math.min(MAX_INDICATOR_COUNT, sectionCount);
  return Array.from({ length: indicatorCount }, (_, index) => {
    const [startIndex, endIndex] = [index, index + 1].map((edge) =>
      Math.round((edge * sectionCount) / indicatorCount),
    );
    const isOn = () => valves.getStates().subarray(startIndex, endIndex).includes(1);
    const toggle = () =>
      sectionControl.switchManually(startIndex, Array(endIndex - startIndex).fill(Number(!isOn())));
    return { isOn, toggle };
  });
}

/** Adds a numbered button for each indicator, which switches its sections by hand. */
export function addSectionButtons({ pool }, indicators) {
  const pitch = CONTENT_WIDTH / indicators.length;
  return indicators.map(({ toggle }, index) =>
    addButton(pool, {
      x: Math.round(MARGIN + index * pitch) + 2,
      y: 384,
      width: Math.floor(pitch) - 4,
      height: 40,
      text: String(index + 1),
      fill: Color.LIGHT_GRAY,
      color: Color.BLACK,
      run: toggle,
    }),
  );
}

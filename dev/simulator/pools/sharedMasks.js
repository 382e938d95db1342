import { DATA_MASK_SIZE_PX } from '@drawbar/app/src/isobus/virtualTerminal/capabilities';
import {
  mdiAutoMode,
  mdiCheckBold,
  mdiCog,
  mdiCounter,
  mdiHome,
  mdiMinusThick,
  mdiPlusThick,
} from '@mdi/js';

import { addIcon, addLevelBar, addRectangle } from './graphics';
import { INPUT_HEIGHT, addButton, addKey, addNumberInput, addStringInput } from './inputs';
import { Color } from './palette';
import { Font, addCaption, addQuantity, addText } from './text';
import {
  CONTENT_WIDTH,
  MARGIN,
  addFooter,
  addHeader,
  getAmountUnit,
  getRateUnit,
} from './workMaskParts';

// Each function takes a `context` of `{pool, machine, theme}`.

const RATE_STEP = 5;
const MAX_RATE = 999;
const FIRST_ROW_Y = 60;
const ALARM_STYLES = {
  high: { fill: Color.RED, textColor: Color.WHITE, iconColor: Color.RED },
  medium: { fill: Color.AMBER, textColor: Color.BLACK, iconColor: Color.ORANGE },
  low: { fill: Color.BLUE, textColor: Color.WHITE, iconColor: Color.BLUE },
};

/** Adds the keys that both implements have, and returns their ids by name. */
export function addCommonKeys({ pool, machine, theme }) {
  const { sectionControl, applicator } = machine;
  const [unit] = applicator.meteringUnits;
  const addMaskKey = (icon, maskName) =>
    addKey(pool, { icon, run: () => machine.showMask(maskName) });
  const addRateKey = (icon, step) =>
    addKey(pool, {
      icon,
      isRepeating: true,
      run: () => Object.assign(unit, { setpointRate: Math.max(0, unit.setpointRate + step) }),
    });
  return {
    work: addMaskKey(mdiHome, 'work'),
    tank: addMaskKey(theme.tankIcon, 'tank'),
    totals: addMaskKey(mdiCounter, 'totals'),
    settings: addMaskKey(mdiCog, 'settings'),
    increaseRate: addRateKey(mdiPlusThick, RATE_STEP),
    decreaseRate: addRateKey(mdiMinusThick, -RATE_STEP),
    mode: addKey(pool, {
      icon: mdiAutoMode,
      run: () => sectionControl.setManual(!sectionControl.isManual()),
    }),
  };
}

function addRows({ pool }, rowHeight, rows, addValue) {
  return rows.map((row, index) => {
    const y = FIRST_ROW_Y + index * rowHeight;
    const ruleY = y + (INPUT_HEIGHT + rowHeight) / 2;
    const rule = {
      x: MARGIN,
      y: Math.round(ruleY),
      width: CONTENT_WIDTH,
      height: 1,
      fill: Color.LIGHT_GRAY,
    };
    return [
      addText(pool, {
        x: MARGIN,
        y,
        height: INPUT_HEIGHT,
        text: row.label,
        color: Color.CHARCOAL,
      }),
      addValue(row, y),
      index < rows.length - 1 ? addRectangle(pool, rule) : [],
    ];
  });
}

function addTankMask(context, softKeyMaskId) {
  const { pool, machine, theme } = context;
  const [unit] = machine.applicator.meteringUnits;
  const amountUnit = getAmountUnit(unit);
  const bar = { x: 40, y: 80, width: 120, height: 320 };
  const figures = [
    { label: 'CONTENT', unit: amountUnit, read: () => unit.tankContent },
    { label: 'ROOM LEFT', unit: amountUnit, read: () => unit.tankCapacity - unit.tankContent },
    {
      label: 'ENOUGH FOR',
      unit: 'ha',
      decimalCount: 1,
      read: () => unit.tankContent / (unit.setpointRate || Infinity),
    },
  ];
  const children = [
    addHeader(context, theme.tankName),
    addLevelBar(pool, {
      ...bar,
      color: theme.accent,
      readFraction: () => unit.tankContent / unit.tankCapacity,
    }),
    addRectangle(pool, { ...bar, stroke: theme.dark, strokeWidth: 3 }),
    [1, 0.75, 0.5, 0.25, 0].map((fraction) => {
      const y = bar.y + Math.round((1 - fraction) * (bar.height - 2));
      return [
        addRectangle(pool, { x: bar.x + bar.width, y, width: 10, height: 2, fill: theme.dark }),
        addCaption(pool, {
          x: bar.x + bar.width + 16,
          y: y - 7,
          text: String(fraction * unit.tankCapacity),
        }),
      ];
    }),
    figures.map(({ label, ...quantity }, index) => [
      addCaption(pool, { x: 280, y: 80 + index * 84, text: label }),
      addQuantity(pool, {
        ...quantity,
        x: 280,
        y: 102 + index * 84,
        digitCount: 4,
        font: Font.LARGE,
      }),
    ]),
    addButton(pool, {
      x: 280,
      y: 348,
      width: 180,
      text: 'Fill up',
      fill: theme.accent,
      run: unit.fillTank,
    }),
    addFooter(context),
  ];
  pool.addDataMask('tank', { softKeyMaskId, children });
}

function addTotalsMask(context, softKeyMaskId) {
  const { pool, machine, theme } = context;
  const { totals, meteringUnits } = machine.applicator;
  const [unit] = meteringUnits;
  const rows = [
    { label: 'Area', unit: 'ha', decimalCount: 2, read: () => totals.areaHa },
    { label: 'Applied', unit: getAmountUnit(unit), read: () => unit.appliedTotal },
    {
      label: 'Average',
      unit: getRateUnit(unit),
      read: () => unit.appliedTotal / (totals.areaHa || Infinity),
    },
    { label: 'Distance', unit: 'km', decimalCount: 2, read: () => totals.distanceM / 1000 },
    { label: 'Time', unit: 'min', read: () => totals.timeS / 60 },
  ];
  function resetTotals() {
    Object.assign(totals, { areaHa: 0, distanceM: 0, timeS: 0 });
    meteringUnits.forEach((meteringUnit) => Object.assign(meteringUnit, { appliedTotal: 0 }));
  }
  const children = [
    addHeader(context, 'Counters'),
    addRows(context, 58, rows, ({ label, ...quantity }, y) =>
      addQuantity(pool, { ...quantity, x: 224, y: y + 10, digitCount: 7, font: Font.LARGE }),
    ),
    addButton(pool, {
      x: MARGIN,
      y: 362,
      width: CONTENT_WIDTH,
      text: 'Reset counters',
      fill: theme.accent,
      run: resetTotals,
    }),
    addFooter(context),
  ];
  pool.addDataMask('totals', { softKeyMaskId, children });
}

function addSettingsMask(context, softKeyMaskId, settingRows) {
  const { pool, machine, theme } = context;
  const [unit] = machine.applicator.meteringUnits;
  const rows = [
    { label: 'Product', addInput: addStringInput, model: unit, key: 'name' },
    {
      label: `Rate ${getRateUnit(unit)}`,
      addInput: addNumberInput,
      model: unit,
      key: 'setpointRate',
      min: 0,
      max: MAX_RATE,
    },
    ...settingRows,
  ];
  const children = [
    addHeader(context, 'Settings'),
    addRows(context, 61, rows, (row, y) =>
      row.addInput(pool, { ...row, x: 244, y, width: 216, color: theme.dark }),
    ),
    addFooter(context),
  ];
  pool.addDataMask('settings', { softKeyMaskId, children });
}

function addAlarmMask({ pool, machine }, priority, { title, icon, advice, keyIds }) {
  const { fill, textColor, iconColor } = ALARM_STYLES[priority];
  const banner = { x: 0, y: 0, width: DATA_MASK_SIZE_PX, height: 80 };
  const centered = { x: MARGIN, width: CONTENT_WIDTH, align: 'center' };
  const children = [
    addRectangle(pool, { ...banner, fill }),
    addText(pool, {
      ...banner,
      text: title,
      font: Font.LARGE,
      color: textColor,
      align: 'center',
    }),
    addIcon(pool, { x: 168, y: 116, size: 144, path: icon, color: iconColor }),
    addText(pool, { ...centered, y: 284, height: 120, text: advice }),
    addRectangle(pool, { ...banner, y: DATA_MASK_SIZE_PX - 40, height: 40, fill }),
    addText(pool, {
      ...centered,
      y: DATA_MASK_SIZE_PX - 32,
      text: machine.config.label,
      font: Font.STRONG,
      color: textColor,
    }),
  ];
  pool.addAlarmMask(priority, { children, softKeyMaskId: keyIds && pool.addSoftKeyMask(keyIds) });
}

/**
 * Adds the tank, totals and settings masks and an alarm mask of each priority. The high-priority
 * alarm has no soft keys, so only the terminal's own acknowledgement clears it.
 */
export function addSharedMasks(context, { keys, settingRows, alarms }) {
  const { pool, machine } = context;
  const softKeyMaskId = pool.addSoftKeyMask([keys.work, keys.tank, keys.totals, keys.settings]);
  addTankMask(context, softKeyMaskId);
  addTotalsMask(context, softKeyMaskId);
  addSettingsMask(context, softKeyMaskId, settingRows);
  const confirmKeyId = addKey(pool, {
    icon: mdiCheckBold,
    color: Color.GREEN,
    run: machine.clearAlarm,
  });
  addAlarmMask(context, 'high', alarms.high);
  addAlarmMask(context, 'medium', { ...alarms.medium, keyIds: [confirmKeyId, keys.tank] });
  addAlarmMask(context, 'low', { ...alarms.low, keyIds: [confirmKeyId] });
}

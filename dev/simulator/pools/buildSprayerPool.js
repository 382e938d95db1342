import { KMH_PER_MPS } from '@drawbar/app/src/domain/units/units';
import {
  mdiArrowCollapseHorizontal,
  mdiArrowDownBold,
  mdiArrowExpandHorizontal,
  mdiArrowUpBold,
  mdiGaugeEmpty,
  mdiSprinklerVariant,
  mdiWaterAlert,
  mdiWaterPump,
  mdiTractorVariant,
} from '@mdi/js';

import { encodeChangeChildPosition, encodeHideShow } from '../isobus/virtualTerminalMessages';
import { createPoolBuilder } from './createPoolBuilder';
import { addContainer, addIcon, addPicture, addPolygon } from './graphics';
import { SPRAYER_BODY, traceBoom } from './illustrations';
import { addBooleanInput, addKey, addListInput, addNumberInput } from './inputs';
import { Color } from './palette';
import { addCommonKeys, addSharedMasks } from './sharedMasks';
import { addQuantity } from './text';
import {
  CONTENT_WIDTH,
  MARGIN,
  addDialPanel,
  addFooter,
  addHeader,
  addRatePanel,
  addSectionButtons,
  listSectionIndicators,
} from './workMaskParts';

const THEME = { dark: Color.NAVY, accent: Color.BLUE, tankName: 'Tank', tankIcon: mdiWaterPump };
const BOOM_HEIGHT_CM = { min: 40, max: 120, step: 5 };
const BOOM_PICTURE_HEIGHT = 26;
const CONE_HEIGHT = 46;
const NOZZLE_SPACING_M = 0.5;
const REFERENCE_PRESSURE_BAR = 3;
const MAX_PRESSURE_BAR = 8;
/** ISO 10625 nozzle sizes, with their flow at the reference pressure. */
const NOZZLES = [
  { label: '025 lilac', flowLPerMin: 1 },
  { label: '03 blue', flowLPerMin: 1.2 },
  { label: '04 red', flowLPerMin: 1.6 },
  { label: '05 brown', flowLPerMin: 2 },
];
const ALARMS = {
  high: {
    title: 'PRESSURE LOST',
    icon: mdiGaugeEmpty,
    advice: 'Stop and check the pump, the suction filter and the boom hoses.',
  },
  medium: {
    title: 'TANK LOW',
    icon: mdiWaterAlert,
    advice: 'Finish this pass, then fill the tank.',
  },
  low: {
    title: 'STOP FIRST',
    icon: mdiTractorVariant,
    advice: 'The boom only folds while the tractor stands still.',
  },
};

/** Nozzle flow rises with the square root of the pressure. */
function computePressureBar({ applicator }, settings) {
  const rate = applicator.getActualRate(applicator.meteringUnits[0]);
  const flowLPerMin = (rate * applicator.getSpeedMps() * KMH_PER_MPS * NOZZLE_SPACING_M) / 600;
  return REFERENCE_PRESSURE_BAR * (flowLPerMin / NOZZLES[settings.nozzleIndex].flowLPerMin) ** 2;
}

function addSprayCones(pool, indicators) {
  const pitch = CONTENT_WIDTH / indicators.length;
  const width = Math.floor(pitch) - 6;
  const points = [
    [width / 2 - 2, 0],
    [width / 2 + 2, 0],
    [width, CONE_HEIGHT],
    [0, CONE_HEIGHT],
  ];
  return indicators.map(({ isOn }, index) => ({
    id: pool.addSwitch(
      isOn,
      addPolygon(pool, { points, fill: Color.SKY, stroke: Color.BLUE }).id,
      addPolygon(pool, { points, fill: Color.WHITE, stroke: Color.GRAY }).id,
    ),
    x: Math.round(index * pitch) + 3,
    y: BOOM_PICTURE_HEIGHT + 1,
  }));
}

function addBoomView({ pool }, settings, indicators) {
  const addBoomPicture = (width, bayCount) =>
    addPicture(pool, {
      x: (CONTENT_WIDTH - width) / 2,
      y: 0,
      width,
      height: BOOM_PICTURE_HEIGHT,
      layers: [[traceBoom(width, BOOM_PICTURE_HEIGHT, bayCount), Color.CHARCOAL]],
    });
  const box = { width: CONTENT_WIDTH, height: BOOM_PICTURE_HEIGHT + CONE_HEIGHT + 4 };
  const unfolded = addContainer(pool, {
    ...box,
    children: [addBoomPicture(CONTENT_WIDTH, 16), addSprayCones(pool, indicators)],
  });
  const folded = addContainer(pool, { ...box, hidden: 1, children: [addBoomPicture(160, 12)] });
  const getBoomY = () => 70 - Math.round((settings.boomHeightCm - BOOM_HEIGHT_CM.min) / 2.5);
  const boom = addContainer(pool, { ...box, y: getBoomY(), children: [unfolded, folded] });
  const view = addContainer(pool, {
    x: MARGIN,
    y: 238,
    width: CONTENT_WIDTH,
    height: 146,
    children: [
      addPicture(pool, { ...SPRAYER_BODY, x: (CONTENT_WIDTH - SPRAYER_BODY.width) / 2, y: 0 }),
      addQuantity(pool, {
        x: 360,
        y: 12,
        digitCount: 3,
        unit: 'cm',
        read: () => settings.boomHeightCm,
      }),
      boom,
    ],
  });
  pool.bindCommand(unfolded.id, () => encodeHideShow(unfolded.id, !settings.isFolded));
  pool.bindCommand(folded.id, () => encodeHideShow(folded.id, settings.isFolded));
  pool.bindCommand(boom.id, () =>
    encodeChangeChildPosition(view.id, boom.id, { x: 0, y: getBoomY() }),
  );
  return view;
}

function addBoomKeys({ pool, machine }, settings) {
  function moveBoom(stepCm) {
    settings.boomHeightCm = Math.max(
      BOOM_HEIGHT_CM.min,
      Math.min(BOOM_HEIGHT_CM.max, settings.boomHeightCm + stepCm),
    );
  }
  function setFolded(isFolded) {
    if (isFolded === settings.isFolded) return;
    if (machine.applicator.getSpeedMps() > 0) {
      machine.raiseAlarm('low');
      return;
    }
    settings.isFolded = isFolded;
    machine.applicator.closeAllSections();
    machine.sectionControl.setManual(isFolded);
  }
  return {
    unfold: addKey(pool, { icon: mdiArrowExpandHorizontal, run: () => setFolded(false) }),
    fold: addKey(pool, { icon: mdiArrowCollapseHorizontal, run: () => setFolded(true) }),
    raise: addKey(pool, {
      icon: mdiArrowUpBold,
      isRepeating: true,
      run: () => moveBoom(BOOM_HEIGHT_CM.step),
    }),
    lower: addKey(pool, {
      icon: mdiArrowDownBold,
      isRepeating: true,
      run: () => moveBoom(-BOOM_HEIGHT_CM.step),
    }),
  };
}

/** Builds the sprayer's object pool, bound to `machine`. */
export function buildSprayerPool(machine) {
  const pool = createPoolBuilder();
  const context = { pool, machine, theme: THEME };
  const settings = {
    boomHeightCm: 50,
    isFolded: false,
    nozzleIndex: 2,
    isAgitating: 1,
    hasBoomLights: 0,
  };
  const keys = { ...addCommonKeys(context), ...addBoomKeys(context, settings) };
  const indicators = listSectionIndicators(machine);

  const workKeyNames = [
    'mode',
    'increaseRate',
    'decreaseRate',
    'tank',
    'totals',
    'settings',
    'unfold',
    'raise',
    'lower',
    'fold',
  ];
  pool.addDataMask('work', {
    softKeyMaskId: pool.addSoftKeyMask(workKeyNames.map((name) => keys[name])),
    children: [
      addHeader(context, `${machine.config.label} ${machine.config.widthM} m`),
      addRatePanel(context),
      addDialPanel(context, {
        unit: 'bar',
        max: MAX_PRESSURE_BAR,
        decimalCount: 1,
        read: () => computePressureBar(machine, settings),
      }),
      addBoomView(context, settings, indicators),
      addSectionButtons(context, indicators),
      addFooter(context),
    ],
  });

  const settingRows = [
    { label: 'Height cm', addInput: addNumberInput, key: 'boomHeightCm', ...BOOM_HEIGHT_CM },
    {
      label: 'Nozzle',
      addInput: addListInput,
      items: NOZZLES.map(({ label }) => label),
      key: 'nozzleIndex',
    },
    { label: 'Agitation', addInput: addBooleanInput, key: 'isAgitating' },
    { label: 'Boom lights', addInput: addBooleanInput, key: 'hasBoomLights' },
  ].map((row) => ({ ...row, model: settings }));
  addSharedMasks(context, { keys, settingRows, alarms: ALARMS });

  return pool.finishPool([
    addIcon(pool, { x: 4, y: 4, size: 72, path: mdiSprinklerVariant, color: THEME.accent }),
  ]);
}

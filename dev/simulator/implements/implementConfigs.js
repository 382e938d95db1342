import { TRAMLINE_WIDTH_M } from '../../demoFarm/demoFields';

const MAX_SECTION_COUNT = 64;
const DeviceClass = { FERTILIZER: 5, SPRAYER: 6 };

/** Where each hitch is, ahead of the tractor's antenna. */
const HITCH_OFFSETS_X_M = { front: 3.5, rear: -1.5, trailed: -1.5 };

const SPRAYER_DEFAULTS = {
  id: 'sprayer',
  kind: 'sprayer',
  label: 'Sprayer',
  deviceClass: DeviceClass.SPRAYER,
  mounting: 'trailed',
  hitchToAxleM: 4.5,
  offsetXM: -6,
  widthM: TRAMLINE_WIDTH_M,
  sectionCount: 8,
  onDelayS: 0.5,
  offDelayS: 0.3,
  meteringLagS: 0.6,
  products: [{ name: 'Herbicide', unit: 'l/ha', defaultRate: 150, tankCapacity: 4200 }],
};

const SPREADER_DEFAULTS = {
  id: 'spreader',
  kind: 'spreader',
  label: 'Spreader',
  deviceClass: DeviceClass.FERTILIZER,
  mounting: 'rear',
  hitchToAxleM: 0,
  offsetXM: -1.5,
  widthM: TRAMLINE_WIDTH_M,
  sectionCount: 6,
  onDelayS: 0.8,
  offDelayS: 0.6,
  meteringLagS: 0.8,
  products: [{ name: 'Urea', unit: 'kg/ha', defaultRate: 150, tankCapacity: 3200 }],
};

function layOutBooms({ booms = [{}], widthM, sectionCount, offsetXM }) {
  let firstSectionIndex = 0;
  return booms.map((overrides, index) => {
    const label = booms.length === 1 ? 'Boom' : `Boom ${index + 1}`;
    const boom = {
      label,
      widthM,
      sectionCount,
      offsetXM,
      offsetYM: 0,
      ...overrides,
      firstSectionIndex,
    };
    firstSectionIndex += boom.sectionCount;
    return boom;
  });
}

function listSections(booms) {
  return booms.flatMap(({ sectionCount, widthM, offsetYM }, boomIndex) =>
    Array.from({ length: sectionCount }, (_, index) => ({
      boomIndex,
      widthM: widthM / sectionCount,
      offsetYM: offsetYM + widthM * ((index + 0.5) / sectionCount - 0.5),
    })),
  );
}

function completeConfig(defaults, overrides) {
  const options = { hasVirtualTerminal: true, hasTaskController: true, ...defaults, ...overrides };
  const booms = layOutBooms(options);
  const sections = listSections(booms);
  if (sections.length > MAX_SECTION_COUNT) {
    throw new RangeError(`sectionCount=${sections.length} exceeds ${MAX_SECTION_COUNT}`);
  }
  const misplacedProduct = options.products.find(({ boomIndex }) => boomIndex >= booms.length);
  if (misplacedProduct) {
    throw new RangeError(
      `boomIndex=${misplacedProduct.boomIndex} exceeds the list of ${booms.length} booms`,
    );
  }
  return {
    hitchOffsetXM: HITCH_OFFSETS_X_M[options.mounting],
    ...options,
    booms,
    sections,
    products: options.products.map((product, index) => ({
      ...defaults.products[0],
      boomIndex: booms.length === 1 || options.products.length > 1 ? index % booms.length : null,
      ...product,
    })),
  };
}

/**
 * Returns the configuration of a trailed 24 m sprayer. `overrides` replaces any default; `booms`
 * is a list of `{widthM, sectionCount, offsetXM, offsetYM}` measured from the hitch, and a
 * product's `boomIndex` is the boom that applies it, or null for all of them.
 */
export const createSprayerConfig = (overrides) => completeConfig(SPRAYER_DEFAULTS, overrides);

/** Returns the configuration of a rear-mounted spreader; see `createSprayerConfig`. */
export const createSpreaderConfig = (overrides) => completeConfig(SPREADER_DEFAULTS, overrides);

import { computeSectionOffsets, measureSections } from './computeSectionOffsets';

export const MOUNTINGS = ['front', 'rear', 'trailed'];

const DEFAULT_OVERLAP_PCT = 50;
const DEFAULT_BOUNDARY_TOLERANCE_M = 0.1;
const DEFAULT_HITCH_TO_AXLE_M = 4;
/** A typical tractor with its antenna above the rear axle. */
const DEFAULT_ANTENNA_X_M = { front: -3.5, rear: 1.5, trailed: 1.5 };

/** The profile of an implement that has no task controller client. */
const EMPTY_PROFILE = {
  mounting: 'rear',
  hitchToAxleM: null,
  isWidthEstimated: false,
  onDelayS: null,
  offDelayS: null,
  booms: [],
  sections: [],
  products: [],
};

// Sums of millimetres leave binary residue, which would show as 24.000000000000004 m.
const roundLength = (lengthM) => Math.round(lengthM * 1e6) / 1e6 + 0;

/** Returns the id of a product, which is unique across implements. */
const getProductId = (implementId, { elementNumber }) => `${implementId}-${elementNumber}`;

/** An implement that reports no sections is mapped as one section of the width that was entered. */
function addManualSection(profile, { sectionWidthsM }) {
  if (profile.sections.length > 0 || sectionWidthsM?.length !== 1) return profile;
  const offsetXM = profile.products[0]?.offsetXM ?? 0;
  return {
    ...profile,
    booms: [{ label: '', controlMethod: null }],
    sections: [{ boomIndex: 0, widthM: sectionWidthsM[0], offsetM: 0, offsetXM }],
    products: profile.products.map((product) => ({ ...product, boomIndexes: [0] })),
  };
}

function resizeSections({ booms, sections }, { sectionWidthsM }) {
  // Widths that were entered for another section count belong to an earlier configuration.
  if (sectionWidthsM?.length !== sections.length) return sections;
  return booms.flatMap((_, boomIndex) => {
    const isOnBoom = (__, index) => sections[index].boomIndex === boomIndex;
    const boomSections = sections.filter(isOnBoom);
    const widthsM = sectionWidthsM.filter(isOnBoom);
    const offsetsM = computeSectionOffsets(widthsM, measureSections(boomSections).centerM);
    return boomSections.map((section, index) => ({
      ...section,
      widthM: widthsM[index],
      offsetM: offsetsM[index],
    }));
  });
}

function resolveDelay(editedS, reportedS, lookAheadS) {
  if (editedS !== undefined) return { delayS: editedS, source: 'operator' };
  return reportedS === null
    ? { delayS: lookAheadS, source: 'settings' }
    : { delayS: reportedS, source: 'implement' };
}

/**
 * Resolves an implement's geometry, delays and products. The operator's `edits` win over the
 * `profile` that the implement reported, which wins over the defaults. `offsetXM` and
 * `lateralOffsetM` move all booms together.
 */
export function resolveImplement({ id, profile: reportedProfile, edits, lookAheadS }) {
  const profile = addManualSection(reportedProfile ?? EMPTY_PROFILE, edits);
  const resizedSections = resizeSections(profile, edits);
  const { widthM, centerM } = measureSections(resizedSections);
  const reportedOffsetXM = (profile.sections[0] ?? profile.products[0])?.offsetXM ?? 0;
  const offsetXM = edits.offsetXM ?? reportedOffsetXM;
  const lateralOffsetM = edits.lateralOffsetM ?? centerM;
  const shiftX = (valueM) => roundLength(valueM + offsetXM - reportedOffsetXM);

  const sections = resizedSections.map((section, index) => ({
    ...section,
    index,
    offsetM: roundLength(section.offsetM + lateralOffsetM - centerM),
    offsetXM: shiftX(section.offsetXM),
  }));
  const products = profile.products.map((product) => ({
    ...product,
    id: getProductId(id, product),
    offsetXM: shiftX(product.offsetXM),
    defaultRate: edits.defaultRates?.[getProductId(id, product)] ?? product.defaultRate,
  }));
  const mounting = edits.mounting ?? profile.mounting;
  const onDelay = resolveDelay(edits.onDelayS, profile.onDelayS, lookAheadS);
  const offDelay = resolveDelay(edits.offDelayS, profile.offDelayS, lookAheadS);

  return {
    mounting,
    hitchToAntenna: edits.hitchToAntenna ?? { x: DEFAULT_ANTENNA_X_M[mounting], y: 0 },
    hitchToAxleM: edits.hitchToAxleM ?? profile.hitchToAxleM ?? DEFAULT_HITCH_TO_AXLE_M,
    offsetXM,
    lateralOffsetM: roundLength(lateralOffsetM),
    sectionCount: sections.length,
    workingWidthM: roundLength(widthM),
    isWidthEstimated: profile.isWidthEstimated && resizedSections === profile.sections,
    sections,
    booms: profile.booms.map((boom, index) => ({
      ...boom,
      index,
      sectionIndexes: sections
        .filter(({ boomIndex }) => boomIndex === index)
        .map((section) => section.index),
      productIds: products
        .filter(({ boomIndexes }) => boomIndexes.includes(index))
        .map((product) => product.id),
    })),
    products,
    onDelayS: onDelay.delayS,
    onDelaySource: onDelay.source,
    offDelayS: offDelay.delayS,
    offDelaySource: offDelay.source,
    overlapPct: edits.overlapPct ?? DEFAULT_OVERLAP_PCT,
    boundaryToleranceM: edits.boundaryToleranceM ?? DEFAULT_BOUNDARY_TOLERANCE_M,
  };
}

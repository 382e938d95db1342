import { measureSections } from '../../../domain/implements/computeSectionOffsets';

/** The tractor is only a reference for size. Its rear axle is at 0. */
export const TRACTOR = { frontHitchXM: 3.5, rearHitchXM: -1.5, halfWidthM: 1.3 };

const MARGIN = { tractorEnd: 14, boomEnd: 46, side: 20 };
/** The room at each side of the tractor for a dimension and its value. */
const LABEL_MARGIN = 84;
const MAX_PIXELS_PER_METER = 44;
const AXLE_CLEARANCE_M = 1;

/** Fits an implement and its tractor into a size. Positions are metres from the hitch, x upwards. */
export function layOutDrawing(implement, { width, height }) {
  const { mounting, sections, hitchToAntenna, hitchToAxleM, offsetXM } = implement;
  const rearAxleXM = -(mounting === 'front' ? TRACTOR.frontHitchXM : TRACTOR.rearHitchXM);
  const { widthM, centerM } = measureSections(sections);
  const xValuesM = [
    rearAxleXM + TRACTOR.frontHitchXM,
    rearAxleXM + TRACTOR.rearHitchXM,
    hitchToAntenna.x,
    offsetXM,
    mounting === 'trailed' ? -hitchToAxleM - AXLE_CLEARANCE_M : 0,
    ...sections.map((section) => section.offsetXM),
  ];
  const yValuesM = [
    -TRACTOR.halfWidthM,
    TRACTOR.halfWidthM,
    hitchToAntenna.y,
    centerM - widthM / 2,
    centerM + widthM / 2,
  ];
  const [rearM, frontM] = [Math.min(...xValuesM), Math.max(...xValuesM)];
  const [leftM, rightM] = [Math.min(...yValuesM), Math.max(...yValuesM)];
  const usableHeight = height - MARGIN.tractorEnd - MARGIN.boomEnd;
  const scale = Math.max(
    1,
    Math.min(
      MAX_PIXELS_PER_METER,
      usableHeight / (frontM - rearM),
      (width - 2 * MARGIN.side) / (rightM - leftM),
      (width / 2 - LABEL_MARGIN) / TRACTOR.halfWidthM,
    ),
  );
  const hitchX = width / 2 - ((leftM + rightM) / 2) * scale;
  const topMargin = mounting === 'front' ? MARGIN.boomEnd : MARGIN.tractorEnd;
  const hitchY = topMargin + usableHeight / 2 + ((frontM + rearM) / 2) * scale;

  return {
    width,
    height,
    scale,
    rearAxleXM,
    rearM,
    frontM,
    toScreenX: (yM) => hitchX + yM * scale,
    toScreenY: (xM) => hitchY - xM * scale,
  };
}

export const MAX_LABEL_LENGTH = 40;

/** The inclusive range of each value that the operator can edit, for the form and for storage. */
export const IMPLEMENT_LIMITS = {
  offsetM: { min: -30, max: 30 },
  hitchToAxleM: { min: 0.5, max: 30 },
  sectionWidthM: { min: 0.01, max: 100 },
  delayS: { min: 0, max: 30 },
  overlapPct: { min: 0, max: 100 },
  boundaryToleranceM: { min: 0, max: 2 },
  rate: { min: 0, max: 1e8 },
};

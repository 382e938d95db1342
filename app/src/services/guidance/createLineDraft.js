import { AppError } from '../../domain/AppError';
import { computeAngleDifferenceDeg, normalizeHeadingDeg } from '../../domain/geometry/angles';
import { computeDistanceM } from '../../domain/geometry/localProjection';
import {
  computeLineHeadingDeg,
  createHeadingPoints,
  findPointsError,
  finishCurve,
  toPoint,
  toPosition,
} from '../../domain/guidance/guidanceLines';

const CURVE_POINT_SPACING_M = 2;
const MAX_RECORDED_TURN_DEG = 90;

/**
 * Edits `draft` in the store: `{kind, points, headingDeg, isComplete}`. `kind` is `straight` (A and
 * B), `heading` (A and a direction) or `curve` (the path driven from A to B).
 */
export function createLineDraft({ store, getFix }) {
  const getDraft = () => store.getState().draft;
  const updateDraft = (changes) => store.setState({ draft: { ...getDraft(), ...changes } });
  const startDraft = (kind) =>
    store.setState({ draft: { kind, points: [], headingDeg: null, isComplete: false } });

  function setHeadingLine(pointA, headingDeg) {
    const normalizedDeg = normalizeHeadingDeg(headingDeg);
    updateDraft({
      points: createHeadingPoints(pointA, normalizedDeg),
      headingDeg: normalizedDeg,
      isComplete: true,
    });
  }

  function markPointB(point) {
    const { kind, points } = getDraft();
    const finishedPoints = kind === 'curve' ? finishCurve(points, point) : [...points, point];
    const error = findPointsError(kind, finishedPoints);
    if (error) throw error;
    updateDraft({ points: finishedPoints, isComplete: true });
  }

  return {
    startDraft,
    discardDraft: () => store.setState({ draft: null }),
    setDraftHeading: (headingDeg) => setHeadingLine(getDraft().points[0], headingDeg),

    /** Marks A, then B, at `position` or else at the tractor. Throws an AppError if it cannot. */
    markDraftPoint(position = getFix()) {
      if (!position) throw new AppError('guidance.noPosition', 'A point needs a current fix');
      const { kind, points, isComplete } = getDraft();
      if (isComplete) return;
      if (kind === 'heading') setHeadingLine(toPoint(position), getFix()?.headingDeg ?? 0);
      else if (points.length === 0) updateDraft({ points: [toPoint(position)] });
      else markPointB(toPoint(position));
    },

    /** Removes B, so that a curve goes on recording, or else A. */
    undoDraftPoint() {
      const { kind, points, isComplete } = getDraft();
      if (isComplete && kind !== 'heading')
        updateDraft({ points: points.slice(0, -1), isComplete: false });
      else startDraft(kind);
    },

    recordFix(fix) {
      const draft = getDraft();
      if (
        draft?.kind !== 'curve' ||
        draft.isComplete ||
        draft.points.length === 0 ||
        fix.dir === 'rev'
      )
        return;
      const lastPosition = toPosition(draft.points[draft.points.length - 1]);
      if (computeDistanceM(lastPosition, fix) < CURVE_POINT_SPACING_M) return;
      // After reversing, the recording waits until the tractor is past its last point again.
      const bearingDeg = computeLineHeadingDeg([toPoint(lastPosition), toPoint(fix)]);
      if (
        Math.abs(computeAngleDifferenceDeg(fix.headingDeg ?? bearingDeg, bearingDeg)) >
        MAX_RECORDED_TURN_DEG
      )
        return;
      updateDraft({ points: [...draft.points, toPoint(fix)] });
    },
  };
}

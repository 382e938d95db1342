import { MAX_FIX_AGE_MS, STANDSTILL_SPEED_KMH } from '../positioning/createPositionTracker';
import { KMH_PER_MPS } from '../units/units';

/** Why no section is on, in order of precedence. */
export const OffReason = {
  NO_GATEWAY: 'noGateway',
  LINK_LOST: 'linkLost',
  STOP_ACTIVE: 'stopActive',
  MASTER_OFF: 'masterOff',
  NO_IMPLEMENT: 'noImplement',
  NO_TASK: 'noTask',
  NO_FIX: 'noFix',
  STALE_FIX: 'staleFix',
  INSUFFICIENT_FIX: 'insufficientFix',
  DGPS_UNCONFIRMED: 'dgpsUnconfirmed',
  REVERSING: 'reversing',
  TOO_SLOW: 'tooSlow',
  TRAILER_ALIGNING: 'trailerAligning',
  COVERED: 'covered',
  OUTSIDE_FIELD: 'outsideField',
  FORCED_OFF: 'forcedOff',
};

const MIN_SPEED_MPS = STANDSTILL_SPEED_KMH / KMH_PER_MPS;

const RTK_FIXES = ['rtkFloat', 'rtkFixed'];

/** Tells whether `pose` is recent enough to place the machine, whatever its accuracy. */
export const isPoseCurrent = (pose) =>
  pose !== null && pose.fix !== 'none' && pose.ageMs <= MAX_FIX_AGE_MS;

function findAutoOffReason({ isTaskRunning, isDgpsConfirmed, pose }) {
  if (!isTaskRunning) return OffReason.NO_TASK;
  if (pose === null || pose.fix === 'none') return OffReason.NO_FIX;
  if (!isPoseCurrent(pose)) return OffReason.STALE_FIX;
  if (pose.fix === 'dgps') {
    if (!isDgpsConfirmed) return OffReason.DGPS_UNCONFIRMED;
  } else if (!RTK_FIXES.includes(pose.fix)) {
    return OffReason.INSUFFICIENT_FIX;
  }
  if (Math.abs(pose.speedMps) <= MIN_SPEED_MPS) return OffReason.TOO_SLOW;
  return pose.speedMps < 0 ? OffReason.REVERSING : null;
}

/** Returns the reason why every section must be off wherever it is, or null if there is none. */
export function findOffReason(conditions) {
  if (conditions.linkStatus === 'lost') return OffReason.LINK_LOST;
  if (conditions.linkStatus !== 'connected') return OffReason.NO_GATEWAY;
  if (conditions.isStopActive) return OffReason.STOP_ACTIVE;
  if (!conditions.isMasterOn) return OffReason.MASTER_OFF;
  if (!conditions.hasImplement) return OffReason.NO_IMPLEMENT;
  return conditions.mode === 'manual' ? null : findAutoOffReason(conditions);
}

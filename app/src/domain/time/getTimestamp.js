/** Returns the wall-clock time as the ISO 8601 string that records store. */
export function getTimestamp(clock) {
  return new Date(clock.getEpochMs()).toISOString();
}

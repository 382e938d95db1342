/** Returns the fix in the positioning state if it tells where the tractor is now, otherwise null. */
export const selectCurrentFix = ({ fix, isStale }) =>
  fix && fix.fix !== 'none' && !isStale ? fix : null;

/** Lists the non-zero `counts` (fields, guidanceLines, tasks, prescriptions) as one line. */
export function describeCounts(counts, t) {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`import:counts.${name}`, { count }))
    .join(' · ');
}

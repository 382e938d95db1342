/** Returns the operator's text for an issue that an import reader logged. */
export function describeImportIssue({ code, details }, t, formatters) {
  const { areaHa, count } = details;
  // Rejected slivers are often a few square metres, which two decimals would show as nothing.
  const area =
    areaHa === undefined
      ? undefined
      : formatters.formatQuantity(areaHa, 'ha', areaHa < 0.1 ? 4 : 2);
  return t(code.replace('.', ':errors.'), { count, replace: { ...details, area } });
}

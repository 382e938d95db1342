/**
 * Groups an implement's sections into rows: sections of one boom at the same distance from the
 * hitch, sorted from left to right. A straight boom is one row, so it is projected and painted as
 * one line. `leftEdgesM` and `rightEdgesM` are lateral offsets from the hitch.
 */
export function listSectionRows({ sections, booms }) {
  const sectionsByRow = new Map();
  for (const section of sections) {
    const key = `${section.boomIndex}/${section.offsetXM}`;
    sectionsByRow.set(key, [...(sectionsByRow.get(key) ?? []), section]);
  }
  return Array.from(sectionsByRow.values(), (rowSections) => {
    rowSections.sort((first, second) => first.offsetM - second.offsetM);
    const { boomIndex, offsetXM } = rowSections[0];
    const leftEdgesM = rowSections.map(({ offsetM, widthM }) => offsetM - widthM / 2);
    const rightEdgesM = rowSections.map(({ offsetM, widthM }) => offsetM + widthM / 2);
    const boom = booms.find(({ index }) => index === boomIndex);
    return {
      productIds: boom?.productIds ?? [],
      isSwitchable: boom?.controlMethod !== null,
      offsetXM,
      sectionIndexes: rowSections.map((section) => section.index),
      leftEdgesM,
      rightEdgesM,
      leftM: Math.min(...leftEdgesM),
      rightM: Math.max(...rightEdgesM),
    };
  });
}

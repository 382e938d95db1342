/** Returns the lateral centre of each of a row of adjoining sections that is centred on `centerM`. */
export function computeSectionOffsets(widthsM, centerM) {
  let leftEdgeM = centerM - widthsM.reduce((sum, widthM) => sum + widthM, 0) / 2;
  return widthsM.map((widthM) => {
    leftEdgeM += widthM;
    return leftEdgeM - widthM / 2;
  });
}

/** Returns the distance between the outer edges of `sections`, and its centre. */
export function measureSections(sections) {
  if (sections.length === 0) return { widthM: 0, centerM: 0 };
  const leftM = Math.min(...sections.map(({ offsetM, widthM }) => offsetM - widthM / 2));
  const rightM = Math.max(...sections.map(({ offsetM, widthM }) => offsetM + widthM / 2));
  return { widthM: rightM - leftM, centerM: (leftM + rightM) / 2 };
}

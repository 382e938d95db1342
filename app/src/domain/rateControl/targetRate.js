/** Returns the indexes of the sections through which the product leaves the implement. */
export function listProductSectionIndexes(implement, product) {
  return implement.sections
    .filter((section) => product.boomIndexes.includes(section.boomIndex))
    .map((section) => section.index);
}

/** Returns the centre `{xM, yM}` of the product's booms, or its own offset if it has none. */
export function computeApplicationCenter(implement, product) {
  const sections = listProductSectionIndexes(implement, product).map(
    (index) => implement.sections[index],
  );
  if (sections.length === 0) return { xM: product.offsetXM ?? 0, yM: 0 };
  const leftM = Math.min(...sections.map(({ offsetM, widthM }) => offsetM - widthM / 2));
  const rightM = Math.max(...sections.map(({ offsetM, widthM }) => offsetM + widthM / 2));
  const xM = sections.reduce((sum, { offsetXM }) => sum + offsetXM, 0) / sections.length;
  return { xM, yM: (leftM + rightM) / 2 };
}

/** Tells whether closing sections stops the product. If not, only a rate of 0 does. */
export const hasSwitchableSections = (implement, product) =>
  implement.booms.some(
    ({ index, controlMethod }) => product.boomIndexes.includes(index) && controlMethod !== null,
  );

/** Returns `{target, source}`: the map's rate at `position`, else the default rate, else nulls. */
export function resolveTargetRate({ position, rateLookup, defaultRate }) {
  const mapRate = rateLookup && position ? rateLookup.getRate(position.lat, position.lon) : null;
  if (mapRate !== null) return { target: mapRate, source: 'map' };
  return { target: defaultRate, source: defaultRate === null ? null : 'default' };
}

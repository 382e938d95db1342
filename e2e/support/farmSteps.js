/** Opens a field's detail screen from the list. */
export const openField = (page, name) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) }).click();

/** Taps the map at each `[x, y]`, given as fractions of its width and height. */
export async function tapMap(page, fractions) {
  const map = page.getByTestId('field-map').last();
  await map
    .getByTestId('imagery-tile')
    .or(map.getByTestId('map-grid'))
    .first()
    .waitFor({ state: 'attached' });
  const { x, y, width, height } = await map.boundingBox();
  for (const [fractionX, fractionY] of fractions) {
    await page.mouse.click(x + width * fractionX, y + height * fractionY, { delay: 30 });
    // A quicker second tap would count as a double tap.
    await page.waitForTimeout(400);
  }
}

export const QUADRILATERAL = [
  [0.2, 0.25],
  [0.65, 0.3],
  [0.7, 0.75],
  [0.25, 0.8],
];

/** Draws a field of four points from the Fields screen and submits its name. */
export async function drawField(page, name) {
  await page.getByRole('button', { name: /^(Create|New field)$/ }).click();
  await page.getByRole('button', { name: 'Draw the boundary' }).click();
  await tapMap(page, QUADRILATERAL);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('textbox', { name: 'Field name' }).fill(name);
  await page.getByRole('button', { name: 'Save field' }).click();
}

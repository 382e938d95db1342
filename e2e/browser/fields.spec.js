import { drawField, QUADRILATERAL, tapMap } from '../support/farmSteps';
import { expect, test } from '../support/fixtures';

test('Acceptance check 4: a drawn field is listed with its area, and its name cannot be used again', async ({
  page,
  session,
}) => {
  await session.openApp('/fields', { hasDemoFarm: false });
  await expect(page.getByText('No fields yet')).toBeVisible();

  await drawField(page, 'North 12');
  await expect(page.getByRole('button', { name: /^North 12, \d+\.\d ha$/ })).toBeVisible();

  await drawField(page, 'north 12');
  await expect(page.getByText('You already have a field named “North 12”.')).toBeVisible();
});

test('undo takes back the dragging of a point in one step', async ({ page, session }) => {
  await session.openApp('/field-editor');
  await tapMap(page, QUADRILATERAL);
  const area = page.getByText(/^\d+\.\d\d ha$/);
  const drawnArea = await area.textContent();

  const { x, y, width, height } = await page.getByRole('img', { name: 'Point 1' }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 60, { steps: 5 });
  await page.mouse.up();
  await expect(area).not.toHaveText(drawnArea);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(area).toHaveText(drawnArea);
});

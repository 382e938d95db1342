import { OffReason } from '../../../domain/sectionControl/offReasons';
import texts from '../../../i18n/locales/en/run.json';
import { ControlWarning } from '../../../services/control/describeStep';
import { STATUS_APPEARANCES } from './StatusStrip';

test('every reason and warning of the control loop has an icon and a text', () => {
  const expectedStatuses = [
    ...Object.values(OffReason),
    ...Object.values(ControlWarning),
    'auto',
    'manual',
  ].sort();

  expect(Object.keys(STATUS_APPEARANCES).sort()).toEqual(expectedStatuses);
  expect(Object.keys(texts.status).sort()).toEqual(expectedStatuses);
});

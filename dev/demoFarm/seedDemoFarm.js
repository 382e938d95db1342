import { DEMO_FIELDS } from './demoFields';
import { createDemoPrescription } from './demoPrescription';

/** Stores the demo farm through the app's services, and returns the field ids by key. */
export async function seedDemoFarm({ fields, prescriptions }) {
  const fieldIds = {};
  for (const { key, name, boundary } of DEMO_FIELDS) {
    fieldIds[key] = (await fields.createField({ name, boundary })).id;
  }
  const { fieldKey, ...prescription } = createDemoPrescription();
  await prescriptions.createPrescription({ ...prescription, fieldId: fieldIds[fieldKey] });
  return fieldIds;
}

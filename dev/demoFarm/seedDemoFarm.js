import { DEMO_FIELDS } from './demoFields';
import { DEMO_GUIDANCE_LINES } from './demoGuidanceLines';
import { createDemoPrescription } from './demoPrescription';

/** Stores the demo farm through the app's services, and returns the field ids by key. */
export async function seedDemoFarm({ fields, prescriptions, guidance }) {
  const fieldIds = {};
  for (const { key, name, boundary } of DEMO_FIELDS) {
    fieldIds[key] = (await fields.createField({ name, boundary })).id;
  }
  const { fieldKey, ...prescription } = createDemoPrescription();
  await prescriptions.createPrescription({ ...prescription, fieldId: fieldIds[fieldKey] });
  const lineIds = [];
  for (const { fieldKey: key, ...line } of DEMO_GUIDANCE_LINES) {
    lineIds.push((await guidance.createLine({ ...line, fieldId: fieldIds[key] })).id);
  }
  await guidance.activateLine(lineIds[0]);
  return fieldIds;
}

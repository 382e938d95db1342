import { DEMO_FIELDS } from './demoFields';
import { DEMO_GUIDANCE_LINES } from './demoGuidanceLines';
import { createDemoPrescription } from './demoPrescription';

/** Stores the demo farm through the app's services, and returns the field ids by key. */
export async function seedDemoFarm({ fields, prescriptions, guidance }) {
  const fieldIds = {};
  const assignField = ({ fieldKey, ...record }) => ({ ...record, fieldId: fieldIds[fieldKey] });
  for (const { key, name, boundary } of DEMO_FIELDS) {
    fieldIds[key] = (await fields.createField({ name, boundary })).id;
  }
  await prescriptions.createPrescription(assignField(createDemoPrescription()));
  const [firstLine] = await Promise.all(
    DEMO_GUIDANCE_LINES.map((line) => guidance.createLine(assignField(line))),
  );
  await guidance.activateLine(firstLine.id);
  return fieldIds;
}

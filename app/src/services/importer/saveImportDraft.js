import { AppError } from '../../domain/AppError';
import { createFieldRecord } from '../../domain/fields/createFieldRecord';
import { getFieldNameKey } from '../../domain/fields/fieldNames';
import { getFileName } from '../../formats/archive/filePaths';
import { createFieldRepository } from '../../storage/fieldRepository';
import { createGuidanceLineRepository } from '../../storage/guidanceLineRepository';
import { createPrescriptionRepository } from '../../storage/prescriptionRepository';
import { createTaskRepository } from '../../storage/taskRepository';
import { listNewNames } from './fieldChoices';
import { findMissingLayerChoice, listNewGuidanceLines } from './importDraft';

/** Fields can be added or deleted on another screen while the preview is open. */
function checkDraft(draft, existingFields) {
  const nameKeys = [...existingFields, ...listNewNames(draft.fields)].map(({ name }) =>
    getFieldNameKey(name),
  );
  const existingIds = new Set(existingFields.map(({ id }) => id));
  const isValid =
    new Set(nameKeys).size === nameKeys.length &&
    draft.fields.every(({ choice }) => !choice.fieldId || existingIds.has(choice.fieldId)) &&
    !draft.layers.some((layer) => findMissingLayerChoice(draft, layer, existingFields));
  if (!isValid)
    throw new AppError(
      'import.incompletePlan',
      'The draft has a taken name, a deleted field or an open choice',
    );
}

function createRecordWriter(
  transactionStore,
  { createId, timestamp, existingFields, existingLines, slicer },
) {
  const fields = createFieldRepository(transactionStore);
  const guidanceLines = createGuidanceLineRepository(transactionStore);
  const prescriptions = createPrescriptionRepository(transactionStore);
  const tasks = createTaskRepository({ recordStore: transactionStore });
  const createRecord = (values) => ({ ...values, id: createId(), createdAt: timestamp });

  async function writePrescription(prescription) {
    return (await prescriptions.add(createRecord(prescription), slicer)).id;
  }

  async function writeBoundary({ choice, boundary }) {
    if (choice.action === 'merge') return choice.fieldId;
    const field = existingFields.find(({ id }) => id === choice.fieldId) ?? {
      id: createId(),
      name: choice.name,
    };
    await fields.put(createFieldRecord({ ...field, boundary }, timestamp));
    return field.id;
  }

  async function writeTask({ taskIndex, durationMs, ...task }, fieldId, origin) {
    const products = [];
    for (const {
      name,
      prescriptionName,
      unit,
      defaultRate,
      rateMap,
      importedTotal,
    } of task.products) {
      const prescription = {
        fieldId,
        name: prescriptionName,
        productName: name,
        productUnit: unit,
        defaultRate,
        rateMap,
      };
      const prescriptionId =
        rateMap && (await writePrescription({ ...prescription, source: 'isoxml' }));
      products.push({
        implementId: null,
        productId: null,
        name,
        unit,
        defaultRate,
        prescriptionId,
        importedTotal,
      });
    }
    const endedAt = task.status === 'done' ? task.endedAt : null;
    await tasks.put(
      createRecord({
        ...task,
        endedAt,
        fieldId,
        products,
        origin: { ...origin, taskIndex, durationMs },
      }),
    );
  }

  /** Writes a draft field with its guidance lines and tasks, and resolves to its id. */
  async function writeField(field, origin) {
    const fieldId = await writeBoundary(field);
    for (const line of listNewGuidanceLines(field, existingLines)) {
      await guidanceLines.put(createRecord({ ...line, fieldId, origin }));
      await slicer.yieldIfDue();
    }
    for (const task of field.tasks) {
      await writeTask(task, fieldId, origin);
      await slicer.yieldIfDue();
    }
    return fieldId;
  }

  return { writeField, writePrescription };
}

async function writeOriginalFiles(importId, files, { originalFiles, job }) {
  for (const file of files) {
    const bytes = await file.readBytes(job.slicer);
    try {
      await originalFiles.writeFile(importId, getFileName(file.path), bytes);
    } catch (cause) {
      throw new AppError('common.writeFailed', `Cannot keep path=${file.path}: ${cause.message}`);
    }
    await job.slicer.yieldIfDue();
  }
}

/**
 * Stores the draft whole or not at all, and resolves to the ids of the fields that it touched.
 * Original files go first: until the transaction commits, no task refers to them.
 */
export async function saveImportDraft(draft, context) {
  const { recordStore, createId, existingFields, job, onProgress } = context;
  checkDraft(draft, existingFields);
  const fields = draft.fields.filter(({ choice }) => choice.action !== 'skip');
  const layers = draft.layers.filter(({ role }) => role === 'prescription');
  const origins = draft.taskDataSets.map(({ versionMajor }) => ({
    importId: createId(),
    versionMajor,
  }));
  let stepIndex = 0;
  const completeStep = () =>
    onProgress(++stepIndex / (origins.length + fields.length + layers.length));

  for (const [setIndex, { files }] of draft.taskDataSets.entries()) {
    const hasTasks = fields.some((field) => field.setIndex === setIndex && field.tasks.length > 0);
    if (hasTasks) await writeOriginalFiles(origins[setIndex].importId, files, context);
    completeStep();
  }

  return recordStore.transact(async (transactionStore) => {
    const slicer = job.uninterruptedSlicer;
    const writer = createRecordWriter(transactionStore, { ...context, slicer });
    const fieldIds = new Map();
    for (const field of fields) {
      fieldIds.set(field.key, await writer.writeField(field, origins[field.setIndex]));
      completeStep();
      await slicer.yieldIfDue();
    }
    for (const { fieldKey, name, productUnit, rateMap } of layers) {
      if (!fieldIds.has(fieldKey)) fieldIds.set(fieldKey, fieldKey);
      await writer.writePrescription({
        fieldId: fieldIds.get(fieldKey),
        name,
        productUnit,
        rateMap,
        source: 'shapefile',
      });
      completeStep();
    }
    return [...new Set(fieldIds.values())];
  });
}

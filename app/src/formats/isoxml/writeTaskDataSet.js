import { RATE_QUANTITIES } from '../../isobus/taskController/dataDictionary';
import { createElement, listChildren } from '../xml/elements';
import { serializeXml } from '../xml/serializeXml';
import { DataTransferOrigin, ROOT_TAG, TaskStatus } from './codes';
import { createTaskDataBuilder } from './createTaskDataBuilder';
import { formatName } from './formatValues';
import { readTaskStatus } from './readTaskDataSet';
import { reopenTaskDataSet } from './reopenTaskDataSet';
import { addDevice } from './writeDevice';
import { addField, createGuidanceElement } from './writeField';
import { addPrescription } from './writePrescription';
import { addRecordedWork } from './writeRecordedWork';

// A report is everything about one task:
//   {task, field, guidanceLines, samples,
//    implementList: [{id, label, descriptor, sections, booms: [{elementNumber, sectionIndexes}]}],
//    products: [{implementId, productId, elementNumber, name, unit, defaultRate, rateMap}]}

const MANUFACTURER = 'Drawbar';
const VERSION_MINOR = 3;

// In a file, a running task would claim to be running on the receiving system.
const STATUS_CODES = {
  planned: TaskStatus.PLANNED,
  running: TaskStatus.PAUSED,
  paused: TaskStatus.PAUSED,
  done: TaskStatus.COMPLETED,
};

/** Adds the report's devices to the set, and returns the report with their element ids. */
function addDevices(builder, report) {
  const implementList = report.implementList.map((implement) => ({
    ...implement,
    device: addDevice(builder, implement),
  }));
  const products = report.products.map((product) => ({
    ...product,
    quantity: RATE_QUANTITIES.find(({ unit }) => unit === product.unit),
    deviceElementId: implementList
      .find(({ id }) => id === product.implementId)
      ?.device.getElementId(product.elementNumber),
  }));
  return { ...report, implementList, products };
}

/** Gives each of the report's products the id of the set's only PDT with its name, if there is one. */
function linkProducts(root, report) {
  const products = report.products.map((product) => {
    const elements = listChildren(root, 'PDT').filter(
      ({ attributes }) => attributes.B?.trim() === product.name,
    );
    return elements.length === 1
      ? { ...product, productElementId: elements[0].attributes.A }
      : product;
  });
  return { ...report, products };
}

async function finishSet({ root, files, slicer }, appVersion) {
  Object.assign(root.attributes, {
    TaskControllerManufacturer: MANUFACTURER,
    TaskControllerVersion: appVersion,
    DataTransferOrigin: DataTransferOrigin.TERMINAL,
  });
  return [{ name: 'TASKDATA.XML', bytes: await serializeXml(root, slicer) }, ...files];
}

/**
 * Writes `tasks`, which were created in the app, as a new set of `versionMajor`. `loadReport(task)`
 * resolves to a task's report. Resolves to `[{name, bytes}]`, TASKDATA.XML first.
 */
export async function writeNewTaskDataSet(
  tasks,
  { versionMajor, appVersion, loadReport, ...options },
) {
  const root = createElement(ROOT_TAG, {
    VersionMajor: versionMajor,
    VersionMinor: VERSION_MINOR,
    ManagementSoftwareManufacturer: MANUFACTURER,
    ManagementSoftwareVersion: appVersion,
  });
  const builder = createTaskDataBuilder(root, options);
  const fieldElementIds = new Map();

  for (const task of tasks) {
    const report = addDevices(builder, await loadReport(task));
    const { field, guidanceLines } = report;
    if (!fieldElementIds.has(field.id))
      fieldElementIds.set(field.id, await addField(builder, field, guidanceLines));
    const taskElement = createElement('TSK', {
      A: builder.createId('TSK'),
      B: formatName(task.name ?? field.name),
      E: fieldElementIds.get(field.id),
      G: STATUS_CODES[task.status],
    });
    const products = await addPrescription(builder, taskElement, report.products);
    await addRecordedWork(builder, taskElement, { ...report, products });
    root.children.push(taskElement);
  }
  return finishSet(builder, appVersion);
}

/** Writes imported `tasks` back into the set of `originalFiles`, with the work done on them added. */
export async function writeReturnedTaskDataSet(
  tasks,
  { originalFiles, appVersion, loadReport, ...options },
) {
  const taskIndexes = tasks.map(({ origin }) => origin.taskIndex);
  const { builder, taskElements } = await reopenTaskDataSet(originalFiles, taskIndexes, options);
  const writtenLineIds = new Set();

  for (const [index, task] of tasks.entries()) {
    const taskElement = taskElements[index];
    const report = await loadReport(task);
    if (task.periods.length > 0 || task.status !== readTaskStatus(taskElement)) {
      taskElement.attributes.G = STATUS_CODES[task.status];
    }
    if (task.periods.length > 0)
      await addRecordedWork(
        builder,
        taskElement,
        addDevices(builder, linkProducts(builder.root, report)),
      );

    const partfield = listChildren(builder.root, 'PFD').find(
      ({ attributes }) => attributes.A === taskElement.attributes.E,
    );
    for (const line of report.guidanceLines.filter(
      ({ id, origin }) => !origin && !writtenLineIds.has(id),
    )) {
      partfield?.children.push(createGuidanceElement(line, builder));
      writtenLineIds.add(line.id);
    }
  }
  return finishSet(builder, appVersion);
}

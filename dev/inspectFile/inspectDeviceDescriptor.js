import { readFile } from 'node:fs/promises';

import { analyzeDevice } from '@drawbar/app/src/isobus/taskController/analyzeDevice';
import { parseDeviceDescriptor } from '@drawbar/app/src/isobus/taskController/parseDeviceDescriptor';

const describeMethod = (method) => ({
  controlMethod: method?.name ?? 'none',
  controlDdi: method?.ddi ?? null,
});

/** Describes a .ddop file as the task controller sees it. */
export async function inspectDeviceDescriptor(path) {
  const descriptor = parseDeviceDescriptor(await readFile(path));
  const { label, isImplement, sectionCount, booms, products } = analyzeDevice(descriptor);
  return {
    label,
    version: descriptor.version,
    structureLabel: descriptor.device.structureLabel,
    isImplement,
    sectionCount,
    ...describeMethod(booms.find(({ controlMethod }) => controlMethod !== null)?.controlMethod),
    booms: booms.map(({ element, sections, controlMethod }) => ({
      label: element.designator,
      elementNumber: element.elementNumber,
      sectionCount: sections.length,
      ...describeMethod(controlMethod),
    })),
    products: products.map(({ name, element, quantity, actual, boomIndexes }) => ({
      name,
      elementNumber: element.elementNumber,
      unit: quantity.unit,
      setpointDdi: quantity.setpointDdi,
      actualDdi: actual?.ddi ?? null,
      boomIndexes,
    })),
  };
}

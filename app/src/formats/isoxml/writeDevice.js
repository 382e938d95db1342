import { clamp } from '../../domain/clamp';
import { ElementType } from '../../isobus/taskController/dataDictionary';
import { NULL_OBJECT_ID } from '../../isobus/taskController/parseDeviceDescriptor';
import { createElement, listChildren } from '../xml/elements';
import { formatDdi, formatDecimal, formatName } from './formatValues';

const PROPERTY_MASKS = { version3: 0b11, version4: 0b111 };
const TRIGGER_METHOD_MASK = 0b11111;
const SCALE_RANGE = { min: 1e-9, max: 1e8 };
const FLOAT32_DIGITS = 7;
const MAX_DECIMAL_COUNT = 7;

/** An implement without a task controller client is written as a device with one element. */
const createBareDescriptor = ({ id, label }) => ({
  device: {
    clientName: id,
    designator: label,
    structureLabel: '00000000000000',
    localizationLabel: '656E00000000FF',
  },
  elements: [
    {
      id: 1,
      elementType: ElementType.DEVICE,
      designator: label,
      elementNumber: 0,
      parentId: 0,
      childIds: [],
    },
  ],
  processData: [],
  properties: [],
  presentations: [],
});

/** A file has a label's last byte first, and the schema does not allow the byte FF in it. */
function formatLabel(hex) {
  return hex
    .toUpperCase()
    .match(/../g)
    .reverse()
    .map((byte) => (byte === 'FF' ? 'FE' : byte))
    .join('');
}

const formatReference = (objectId) =>
  objectId === NULL_OBJECT_ID || objectId === 0 ? null : objectId;

function formatScale(scale) {
  const rounded = Number(scale.toPrecision(FLOAT32_DIGITS)) || 1;
  return formatDecimal(clamp(rounded, SCALE_RANGE.min, SCALE_RANGE.max));
}

function createDeviceChildren(
  { elements, processData, properties, presentations },
  { createId, versionMajor },
) {
  const propertyMask = versionMajor >= 4 ? PROPERTY_MASKS.version4 : PROPERTY_MASKS.version3;
  return [
    ...elements.map(({ id, elementType, designator, elementNumber, parentId, childIds }) =>
      createElement(
        'DET',
        {
          A: createId('DET'),
          B: id,
          C: elementType,
          D: formatName(designator),
          E: elementNumber,
          F: formatReference(parentId) ?? 0,
        },
        childIds.filter(formatReference).map((childId) => createElement('DOR', { A: childId })),
      ),
    ),
    ...processData.map((object) =>
      createElement('DPD', {
        A: object.id,
        B: formatDdi(object.ddi),
        C: object.properties & propertyMask,
        D: object.triggerMethods & TRIGGER_METHOD_MASK,
        E: formatName(object.designator),
        F: formatReference(object.presentationId),
      }),
    ),
    ...properties.map(({ id, ddi, value, designator, presentationId }) =>
      createElement('DPT', {
        A: id,
        B: formatDdi(ddi),
        C: value,
        D: formatName(designator),
        E: formatReference(presentationId),
      }),
    ),
    ...presentations.map(({ id, offset, scale, decimalCount, unitDesignator }) =>
      createElement('DVP', {
        A: id,
        B: offset,
        C: formatScale(scale),
        D: Math.min(decimalCount, MAX_DECIMAL_COUNT),
        E: formatName(unitDesignator),
      }),
    ),
  ];
}

function findOrAddDeviceElement(builder, descriptor) {
  const {
    clientName: isoName,
    designator,
    softwareVersion,
    serialNumber,
    structureLabel,
    localizationLabel,
  } = descriptor.device;
  const F = formatLabel(structureLabel);
  const existingDevice = listChildren(builder.root, 'DVC').find(
    ({ attributes, children }) =>
      attributes.D?.toUpperCase() === isoName &&
      attributes.F?.toUpperCase() === F &&
      children.some(({ tag }) => tag === 'DET'),
  );
  if (existingDevice) return existingDevice;

  const attributes = {
    A: builder.createId('DVC'),
    B: formatName(designator),
    C: formatName(softwareVersion),
    D: isoName,
    E: formatName(serialNumber),
    F,
    G: `FF${formatLabel(localizationLabel).slice(2)}`,
  };
  const device = createElement('DVC', attributes, createDeviceChildren(descriptor, builder));
  builder.root.children.push(device);
  return device;
}

/**
 * Adds a DVC for `implement` (`{id, label, descriptor}`) unless the set has it already. Returns its
 * `id`, `isoName` and `getElementId(elementNumber)`, which falls back to the device's root element.
 */
export function addDevice(builder, implement) {
  const device = findOrAddDeviceElement(
    builder,
    implement.descriptor ?? createBareDescriptor(implement),
  );
  const elements = listChildren(device, 'DET').map(({ attributes }) => attributes);
  const rootElement = elements.find(({ C }) => Number(C) === ElementType.DEVICE) ?? elements[0];
  return {
    id: device.attributes.A,
    isoName: device.attributes.D,
    getElementId: (elementNumber) =>
      (elements.find(({ E }) => Number(E) === elementNumber) ?? rootElement).A,
  };
}

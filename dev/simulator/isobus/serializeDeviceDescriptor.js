import { convertNameToBytes } from '@drawbar/app/src/isobus/network/isoName';

import { NOT_AVAILABLE, computeLabel, toLatin1, toUint16, toUint32 } from './messageBytes';

const NULL_OBJECT_ID = 0xffff;
const DEVICE_OBJECT_ID = 0;
const DESCRIPTOR_VERSION = 3;
/** English, decimal point, 24-hour clock, day first, metric units. */
const LOCALIZATION_LABEL = [...toLatin1('en'), 0x4f, 0x00, 0x00, 0x00, NOT_AVAILABLE];

const encodeText = (text) => [text.length, ...toLatin1(text)];

function encodeAttribute(objectId, { ddi, label, value, properties, triggers }) {
  const isProperty = value !== undefined;
  return [
    ...toLatin1(isProperty ? 'DPT' : 'DPD'),
    ...toUint16(objectId),
    ...toUint16(ddi),
    ...(isProperty ? toUint32(Math.round(value)) : [properties, triggers]),
    ...encodeText(label),
    ...toUint16(NULL_OBJECT_ID),
  ];
}

/**
 * Serializes an element tree as a version 3 DDOP. An element is `{type, label, attributes,
 * children}`; an attribute with a `value` is a constant, any other a process data variable.
 */
export function serializeDeviceDescriptor({ name, serialNumber, softwareVersion, rootElement }) {
  const records = [];
  const variables = [];
  let nextObjectId = DEVICE_OBJECT_ID + 1;
  let nextElementNumber = 0;

  function addElement({ type, label, attributes, children = [] }, parentId) {
    const objectId = nextObjectId++;
    const elementNumber = nextElementNumber++;
    const attributeIds = attributes.map(() => nextObjectId++);
    records.push([
      ...toLatin1('DET'),
      ...toUint16(objectId),
      type,
      ...encodeText(label),
      ...[elementNumber, parentId, attributeIds.length, ...attributeIds].flatMap(toUint16),
    ]);
    attributes.forEach((attribute, index) => {
      records.push(encodeAttribute(attributeIds[index], attribute));
      if (attribute.readValue) variables.push({ ...attribute, elementNumber });
    });
    children.forEach((child) => addElement(child, objectId));
  }

  addElement(rootElement, DEVICE_OBJECT_ID);
  const body = records.flat();
  const structureLabel = computeLabel(body);
  const bytes = Uint8Array.from([
    ...toLatin1('DVC'),
    ...toUint16(DEVICE_OBJECT_ID),
    ...encodeText(rootElement.label),
    ...encodeText(softwareVersion),
    ...convertNameToBytes(name),
    ...encodeText(serialNumber),
    ...structureLabel,
    ...LOCALIZATION_LABEL,
    ...body,
  ]);
  return {
    bytes,
    variables,
    structureLabel,
    localizationLabel: LOCALIZATION_LABEL,
    version: DESCRIPTOR_VERSION,
  };
}

import { encodeInteger } from '@drawbar/app/src/isobus/network/frameData';
import { decodeHex } from '@drawbar/app/src/isobus/network/hex';

const NO_PRESENTATION = [0xff, 0xff];

const encodeTag = (tag, id) => [...new TextEncoder().encode(tag), ...encodeInteger(id, 2)];
const encodeText = (text) => [
  new TextEncoder().encode(text).length,
  ...new TextEncoder().encode(text),
];

/** A process data object; by default it can be measured by time and on change. */
export const createProcessData = (ddi, { isSettable = false, triggerMethods = 9 } = {}) => ({
  tag: 'DPD',
  fields: [...encodeInteger(ddi, 2), isSettable ? 2 : 0, triggerMethods],
});

export const createSetpoint = (ddi) => createProcessData(ddi, { isSettable: true });

export const createProperty = (ddi, value) => ({
  tag: 'DPT',
  fields: [...encodeInteger(ddi, 2), ...encodeInteger(value, 4)],
});

/**
 * Encodes a DDOP from a tree of `{type, number, designator, data, children}` elements. An
 * `extendedLabel` (hex) selects the version 4 layout.
 */
export function encodeDescriptor({
  designator = 'Drill',
  structureLabel = '41424344454647',
  extendedLabel,
  root,
}) {
  const bytes = [
    ...encodeTag('DVC', 0),
    ...encodeText(designator),
    ...encodeText('1.0'),
    ...decodeHex('0200e0af008008a0'),
    ...encodeText('42'),
    ...decodeHex(structureLabel),
    ...decodeHex('656e50000000ff'),
    ...(extendedLabel === undefined ? [] : [extendedLabel.length / 2, ...decodeHex(extendedLabel)]),
  ];
  let lastId = 0;

  function appendData({ tag, fields }) {
    lastId += 1;
    bytes.push(...encodeTag(tag, lastId), ...fields, ...encodeText(''), ...NO_PRESENTATION);
    return encodeInteger(lastId, 2);
  }

  function appendElement(
    { type, number, designator: name = '', data = [], children = [] },
    parentId,
  ) {
    const references = data.flatMap(appendData);
    lastId += 1;
    const id = lastId;
    bytes.push(...encodeTag('DET', id), type, ...encodeText(name));
    bytes.push(
      ...[number, parentId, data.length].flatMap((value) => encodeInteger(value, 2)),
      ...references,
    );
    children.forEach((child) => appendElement(child, id));
  }

  appendElement({ type: 1, number: 0, ...root }, 0);
  return Uint8Array.from(bytes);
}

/** Creates a boom element with 3 m sections, numbered from `number` + 1. */
export function createBoom({
  number = 2,
  sectionCount = 3,
  data = [],
  sectionData = [],
  children = [],
}) {
  const sections = Array.from({ length: sectionCount }, (_, index) => ({
    type: 4,
    number: number + 1 + index,
    data: [createProperty(67, 3000), ...sectionData],
  }));
  return { type: 2, number, designator: 'Boom', data, children: [...sections, ...children] };
}

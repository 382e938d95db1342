import { createBoom, createSetpoint, encodeDescriptor } from '@drawbar/testing/encodeDescriptor';
import fc from 'fast-check';

import { AppError } from '../../domain/AppError';
import { decodeHex } from '../network/hex';
import { analyzeDevice } from './analyzeDevice';
import { describeDevice } from './describeDevice';
import { parseDeviceDescriptor } from './parseDeviceDescriptor';

const DEVICE = '445643 0000 03c39641 0131 0200e0af008008a0 0137 01020304050607 656e50000000ff';
const ROOT = '444554 0100 01 00 0000 0000 0200 0200 0300';

const parseHexObjects = (...objects) =>
  parseDeviceDescriptor(decodeHex(objects.join('').replaceAll(' ', '')));

test('reads the fields of all five object types', () => {
  const descriptor = parseHexObjects(
    DEVICE,
    ROOT,
    '445044 0200 0600 03 09 00 0400',
    '445054 0300 8600 94f8ffff 00 ffff',
    '445650 0400 00000000 0000003f 01 026b67',
  );
  expect(descriptor).toMatchObject({
    version: 3,
    device: {
      designator: 'ÖA',
      clientName: 'A0088000AFE00002',
      serialNumber: '7',
      structureLabel: '01020304050607',
    },
    elements: [{ id: 1, elementType: 1, childIds: [2, 3] }],
    processData: [{ ddi: 6, properties: 3, triggerMethods: 9, presentationId: 4 }],
    properties: [{ ddi: 134, value: -1900 }],
    presentations: [{ scale: 0.5, decimalCount: 1, unitDesignator: 'kg' }],
  });
});

test('reads the extended structure label of version 4', () => {
  expect(parseHexObjects(DEVICE, '02abcd', ROOT)).toMatchObject({
    version: 4,
    device: { extendedStructureLabel: 'abcd' },
  });
});

test('refuses elements that are their own ancestors', () => {
  const cycle = ['444554 0500 02 00 0100 0600 0000', '444554 0600 02 00 0200 0500 0000'];
  expect(() => parseHexObjects(DEVICE, ROOT, ...cycle)).toThrow('element 5 with parentId 6');
});

test('refuses an empty pool', () => {
  expect(() => parseHexObjects()).toThrow('0 device objects');
});

test('describes a mutated pool or refuses it with an AppError', () => {
  const pool = encodeDescriptor({
    root: { children: [createBoom({ data: [createSetpoint(290), createSetpoint(1)] })] },
  });
  const mutationArbitrary = fc.tuple(fc.nat(pool.length - 1), fc.nat(255));
  const findError = (bytes) => {
    try {
      describeDevice(analyzeDevice(parseDeviceDescriptor(bytes)));
      return null;
    } catch (error) {
      return error;
    }
  };
  const property = fc.property(fc.array(mutationArbitrary, { maxLength: 3 }), (mutations) => {
    const bytes = pool.slice();
    mutations.forEach(([index, value]) => (bytes[index] = value));
    const error = findError(bytes);
    expect(error === null || error instanceof AppError).toBe(true);
  });
  fc.assert(property, { seed: 11783, numRuns: 1000 });
});

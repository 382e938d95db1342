import { createSquare } from '@drawbar/testing/fieldFixtures';
import { createMemoryAdapters, createMemoryRecordStore } from '@drawbar/testing/memoryAdapters';
import { createFieldService } from './createFieldService';

const boundary = createSquare(200);

function createFields(recordStore = createMemoryRecordStore()) {
  return { ...createFieldService({ ...createMemoryAdapters(), recordStore }), recordStore };
}

test('a field is read back with its area after a restart', async () => {
  const fields = createFields();
  await fields.createField({ name: ' North 12 ', boundary });
  const restarted = createFields(fields.recordStore);
  await restarted.load();
  expect(restarted.store.getState().fields).toMatchObject([
    { name: 'North 12', areaHa: expect.closeTo(4, 3) },
  ]);
});

test.each([
  ['North 12', 'north 12'],
  ['North 12', '  North 12 '],
  ['Müller', 'Mu\u0308ller'],
  ['Große Wiese', 'GROSSE WIESE'],
])('the name %j makes %j a duplicate', async (name, duplicateName) => {
  const fields = createFields();
  await fields.createField({ name, boundary });
  await expect(fields.createField({ name: duplicateName, boundary })).rejects.toMatchObject({
    code: 'fields.nameTaken',
  });
});

test('a double tap on Save creates one field', async () => {
  const fields = createFields();
  await Promise.allSettled([
    fields.createField({ name: 'A', boundary }),
    fields.createField({ name: 'A', boundary }),
  ]);
  expect(fields.store.getState().fields).toHaveLength(1);
});

test.each([
  ['   ', 'fields.nameRequired'],
  ['x'.repeat(61), 'fields.nameTooLong'],
])('the name %j gives %s', async (name, code) => {
  await expect(createFields().createField({ name, boundary })).rejects.toMatchObject({ code });
});

test('a field can be renamed to its own name in another case', async () => {
  const fields = createFields();
  const { id } = await fields.createField({ name: 'north', boundary });
  expect((await fields.updateField(id, { name: 'North' })).name).toBe('North');
});

test('a field whose write fails is not listed', async () => {
  const fields = createFields();
  fields.recordStore.keyValueStore.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await expect(fields.createField({ name: 'A', boundary })).rejects.toMatchObject({
    code: 'common.writeFailed',
  });
  expect(fields.store.getState().fields).toEqual([]);
});

test('a guard that throws keeps the field and its dependants', async () => {
  const fields = createFields();
  const { id } = await fields.createField({ name: 'A', boundary });
  const deleteDependents = jest.fn();
  fields.onFieldDeleted(deleteDependents);
  fields.addDeleteGuard(() => {
    throw new Error('In use');
  });
  await expect(fields.deleteField(id)).rejects.toThrow('In use');
  expect([fields.getField(id).name, deleteDependents.mock.calls]).toEqual(['A', []]);
});

import { FieldKind } from './fields';
import { GRAPHIC_LAYOUTS, ISO_DESIGNER_LAYOUTS } from './layouts/graphicLayouts';
import { STRUCTURE_LAYOUTS } from './layouts/structureLayouts';
import { VALUE_LAYOUTS } from './layouts/valueLayouts';
import { EMPTY_LIST } from './valueTypes';

function createDefinition(type, layout) {
  const fields = layout.flat();
  const storedFields = fields.filter(
    ({ kind }) => kind === FieldKind.VALUE || kind === FieldKind.LIST,
  );
  const attributeFields = fields.filter(({ attributeId }) => attributeId !== null);
  return {
    fields,
    fieldsByKey: Object.fromEntries(storedFields.map((field) => [field.key, field])),
    fieldsByAttributeId: new Map(attributeFields.map((field) => [field.attributeId, field])),
    referenceFields: fields.filter((field) => field.referenceTypes !== null),
    drawnFields: fields.filter((field) => field.isDrawn),
    defaults: {
      id: 0,
      type,
      children: EMPTY_LIST,
      macros: EMPTY_LIST,
      ...Object.fromEntries(storedFields.map((field) => [field.key, field.defaultValue])),
    },
  };
}

function createTable(layouts) {
  return Object.keys(layouts).map((type) => createDefinition(Number(type), layouts[type]));
}

const STANDARD_LAYOUTS = { ...STRUCTURE_LAYOUTS, ...VALUE_LAYOUTS, ...GRAPHIC_LAYOUTS };

/**
 * The definition of every object type, indexed by type. Parsing, serialization, validation,
 * Change Attribute and Get Attribute Value all read it.
 */
export const OBJECT_TABLE = createTable(STANDARD_LAYOUTS);

export const ISO_DESIGNER_OBJECT_TABLE = createTable({
  ...STANDARD_LAYOUTS,
  ...ISO_DESIGNER_LAYOUTS,
});

/** Returns a complete object: omitted ids are null, lists empty, scales 1 and other values 0. */
export function createObject(attributes) {
  return { ...OBJECT_TABLE[attributes.type].defaults, ...attributes };
}

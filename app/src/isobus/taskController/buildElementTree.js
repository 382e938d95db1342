import { ElementType, ProcessDataProperty } from './dataDictionary';

/**
 * Links a descriptor's elements to their parents and variables. A variable is one DDI of one
 * element: `{elementNumber, ddi, isProperty, isSettable, triggerMethods, value}`. A process data
 * variable's `value` is null until the implement reports it.
 */
export function buildElementTree(descriptor) {
  const dataObjects = [...descriptor.processData, ...descriptor.properties];
  const dataObjectsById = new Map(dataObjects.map((object) => [object.id, object]));

  function createVariable(
    elementNumber,
    { ddi, properties = 0, triggerMethods = 0, value = null },
  ) {
    const isSettable = (properties & ProcessDataProperty.SETTABLE) !== 0;
    return { elementNumber, ddi, isProperty: value !== null, isSettable, triggerMethods, value };
  }

  const elements = descriptor.elements.map((element) => ({
    ...element,
    designator: element.designator.trim(),
    variables: new Map(
      element.childIds
        .filter((id) => dataObjectsById.has(id))
        .map((id) => createVariable(element.elementNumber, dataObjectsById.get(id)))
        .map((variable) => [variable.ddi, variable]),
    ),
  }));
  const elementsById = new Map(elements.map((element) => [element.id, element]));
  for (const element of elements) {
    const isRoot = element.elementType === ElementType.DEVICE;
    element.parent = isRoot ? null : elementsById.get(element.parentId);
  }
  return elements.sort((first, second) => first.elementNumber - second.elementNumber);
}

/** Returns the element followed by its ancestors, up to the root. */
export function listLineage(element) {
  const lineage = [];
  for (let node = element; node !== null; node = node.parent) lineage.push(node);
  return lineage;
}

/** Returns the variables for `ddi` of the element and its ancestors, the nearest first. */
export function listInheritedVariables(element, ddi) {
  return listLineage(element).flatMap((node) => node.variables.get(ddi) ?? []);
}

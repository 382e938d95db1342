import { buildElementTree, listInheritedVariables, listLineage } from './buildElementTree';
import { Ddi, ElementType, RATE_QUANTITIES } from './dataDictionary';

const SectionControlMethod = Object.freeze({
  SETPOINT_CONDENSED: 'setpointCondensed',
  ACTUAL_CONDENSED: 'actualCondensed',
  SETPOINT_PER_SECTION: 'setpointPerSection',
  ACTUAL_PER_SECTION: 'actualPerSection',
});

/** In order of preference. An actual state is a command only where the DDOP marks it settable. */
const CONTROL_METHODS = [
  {
    name: SectionControlMethod.SETPOINT_CONDENSED,
    ddi: Ddi.SETPOINT_CONDENSED_WORK_STATE,
    isCondensed: true,
  },
  {
    name: SectionControlMethod.ACTUAL_CONDENSED,
    ddi: Ddi.ACTUAL_CONDENSED_WORK_STATE,
    isCondensed: true,
    requiresSettable: true,
  },
  { name: SectionControlMethod.SETPOINT_PER_SECTION, ddi: Ddi.SETPOINT_WORK_STATE },
  {
    name: SectionControlMethod.ACTUAL_PER_SECTION,
    ddi: Ddi.ACTUAL_WORK_STATE,
    requiresSettable: true,
  },
];

function selectControlMethod(boomElement, sectionElements) {
  const isOffered = ({ ddi, isCondensed, requiresSettable }) =>
    (isCondensed ? [boomElement] : sectionElements).every(({ variables }) => {
      const variable = variables.get(ddi);
      return variable?.isProperty === false && (variable.isSettable || !requiresSettable);
    });
  return CONTROL_METHODS.find(isOffered) ?? null;
}

/** A section's boom is the ancestor that holds its condensed states, or else its parent. */
function findBoomElement(section) {
  const ancestors = listLineage(section.parent);
  const findOwner = (ddi) => ancestors.find(({ variables }) => variables.has(ddi));
  return (
    findOwner(Ddi.SETPOINT_CONDENSED_WORK_STATE) ??
    findOwner(Ddi.ACTUAL_CONDENSED_WORK_STATE) ??
    section.parent
  );
}

function findBooms(elements) {
  const sectionsByBoom = new Map();
  for (const section of elements.filter(({ elementType }) => elementType === ElementType.SECTION)) {
    const boomElement = findBoomElement(section);
    if (!sectionsByBoom.has(boomElement)) sectionsByBoom.set(boomElement, []);
    sectionsByBoom.get(boomElement).push(section);
  }
  return Array.from(sectionsByBoom, ([element, sections]) => ({
    element,
    sections,
    controlMethod: selectControlMethod(element, sections),
  }));
}

/** A product feeds the booms under the nearest ancestor that has any. */
function findBoomIndexes(productElement, booms) {
  for (const ancestor of listLineage(productElement)) {
    const indexes = booms.flatMap((boom, index) =>
      boom.sections.some((section) => listLineage(section).includes(ancestor)) ? [index] : [],
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

function findProducts(elements, booms) {
  const candidates = elements.flatMap((element) => {
    const quantity = RATE_QUANTITIES.find(
      ({ setpointDdi }) => element.variables.get(setpointDdi)?.isSettable,
    );
    return quantity ? [{ element, quantity, isBin: element.elementType === ElementType.BIN }] : [];
  });

  // A boom's setpoint covers its sub-booms and rows, unless its bins have setpoints of their own.
  const isSupersededBy = (candidate, other) =>
    other !== candidate &&
    other.quantity === candidate.quantity &&
    (other.isBin
      ? listLineage(other.element).includes(candidate.element)
      : listLineage(candidate.element).includes(other.element));

  return candidates
    .filter(
      (candidate) =>
        candidate.isBin || !candidates.some((other) => isSupersededBy(candidate, other)),
    )
    .map(({ element, quantity }) => {
      const children = elements.filter(({ parent }) => parent === element);
      const findVariable = (ddi) =>
        [element, ...children, element.parent]
          .find((node) => node?.variables.has(ddi))
          ?.variables.get(ddi) ?? null;
      const bin = children.find(({ elementType }) => elementType === ElementType.BIN);
      return {
        element,
        quantity,
        name: bin?.designator || element.designator,
        boomIndexes: findBoomIndexes(element, booms),
        setpoint: element.variables.get(quantity.setpointDdi),
        actual: findVariable(quantity.actualDdi),
        total: findVariable(quantity.totalDdi),
        controlState: listInheritedVariables(element, Ddi.PRESCRIPTION_CONTROL_STATE)[0] ?? null,
      };
    });
}

/** Finds the booms, products and connector of a parsed descriptor. */
export function analyzeDevice(descriptor) {
  const elements = buildElementTree(descriptor);
  const booms = findBooms(elements);
  const products = findProducts(elements, booms);
  const root = elements.find(({ parent }) => parent === null);
  return {
    label: descriptor.device.designator.trim() || (root?.designator ?? ''),
    elements,
    booms,
    products,
    connector: elements.find(({ elementType }) => elementType === ElementType.CONNECTOR) ?? null,
    sectionCount: booms.reduce((count, boom) => count + boom.sections.length, 0),
    /** A tractor also uploads a descriptor, but has nothing to control. */
    isImplement: booms.length > 0 || products.length > 0,
  };
}

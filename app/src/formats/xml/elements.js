/** Creates an element; attributes that are null or undefined are left out. */
export function createElement(tag, attributes = {}, children = []) {
  const definedAttributes = {};
  for (const name in attributes) {
    if (attributes[name] !== null && attributes[name] !== undefined) {
      definedAttributes[name] = String(attributes[name]);
    }
  }
  return { tag, attributes: definedAttributes, children };
}

/** Returns the direct children of `element` that have `tag`. */
export function listChildren(element, tag) {
  return element.children.filter((child) => child.tag === tag);
}

/** Returns the first direct child of `element` that has `tag`, or undefined. */
export function findChild(element, tag) {
  return element.children.find((child) => child.tag === tag);
}

/** Reads a numeric attribute with either decimal separator; NaN when it is absent or empty. */
export function readNumber(element, name) {
  const text = element.attributes[name];
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

const ELEMENTS_PER_YIELD_CHECK = 2000;

/** Calls `visit` for `root` and each of its descendants, in slices. */
export async function visitElements(root, slicer, visit) {
  const pending = [root];
  for (let visitedCount = 1; pending.length > 0; visitedCount++) {
    const element = pending.pop();
    visit(element);
    for (let index = element.children.length - 1; index >= 0; index--)
      pending.push(element.children[index]);
    if (visitedCount % ELEMENTS_PER_YIELD_CHECK === 0) await slicer.yieldIfDue();
  }
}

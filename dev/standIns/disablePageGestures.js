/** A phone gives the map every touch; a browser would take a pinch over to zoom the whole page. */
export function disablePageGestures() {
  const textContent = '[data-testid="field-map"] { touch-action: none; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

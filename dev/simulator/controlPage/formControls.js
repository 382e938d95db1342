/** A polled state may predate an edit, so a control keeps the operator's value for this long. */
const EDIT_HOLD_MS = 1000;
const editTimesMs = new WeakMap();

function readValue(control) {
  if (control.type === 'checkbox') return control.checked;
  return control.type === 'range' ? control.valueAsNumber : control.value || null;
}

function updateOutput(control) {
  const output = control.closest('.slider')?.querySelector('output');
  if (output) output.value = control.value + output.dataset.unit;
}

/** Calls `onEdit(value)` whenever the operator changes `control`. */
export function listenToControl(control, onEdit) {
  control.addEventListener('input', () => {
    editTimesMs.set(control, performance.now());
    updateOutput(control);
    onEdit(readValue(control));
  });
}

/** Shows the simulator's `value` in `control`. */
export function showControlValue(control, value) {
  if (performance.now() - editTimesMs.get(control) < EDIT_HOLD_MS) return;
  const property = control.type === 'checkbox' ? 'checked' : 'value';
  const shownValue = value ?? '';
  // Assigning the same value again would reset the highlighted option of an open list.
  if (String(control[property]) !== String(shownValue)) control[property] = shownValue;
  updateOutput(control);
}

/** Sets the text and tone of a status pill. */
export function showPill(pill, text, tone) {
  pill.textContent = text;
  pill.dataset.tone = tone;
}

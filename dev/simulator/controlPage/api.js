const errorMessage = document.querySelector('#errorMessage');

/** Shows `text` in the error bar, or hides the bar for an empty text. */
export function showError(text) {
  errorMessage.textContent = text;
  errorMessage.hidden = text === '';
}

/** Reads from the simulator's API. */
export async function fetchJson(path) {
  return (await fetch(`api${path}`)).json();
}

/** Sends an action to the simulator's API, and shows its refusal. A Blob is sent as a recording. */
export async function sendAction(path, body = {}, method = 'POST') {
  const isRecording = body instanceof Blob;
  const response = await fetch(`api${path}`, {
    method,
    headers: { 'Content-Type': isRecording ? 'application/x-ndjson' : 'application/json' },
    body: isRecording ? body : JSON.stringify(body),
  });
  showError(response.ok ? '' : (await response.json()).error);
}

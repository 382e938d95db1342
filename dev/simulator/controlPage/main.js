import { fetchJson, sendAction, showError } from './api.js';
import { listenToControl, showControlValue, showPill } from './formControls.js';
import { attachFiles, findFreeId, showImplements } from './implementCards.js';
import { createLiveMap } from './liveMap.js';

const POLL_INTERVAL_MS = 200;
const RETRY_INTERVAL_MS = 2000;
const AUTOPILOT_SPEED_KMH = 12;
const OFFLINE_MESSAGE = 'The simulator is not running. Start it with npm run dev.';

const getElement = (id) => document.getElementById(id);
/** A named control edits that key of the API path, and shows that of the state, of its group. */
const boundControls = [...document.querySelectorAll('[data-path] [name]')].map((control) => ({
  control,
  ...control.closest('[data-path]').dataset,
}));
let state = null;
let busSample = null;

function describeTractor({ route, isReversing }) {
  if (isReversing) return 'Reversing';
  return route
    ? `Autopilot · ${Math.floor((100 * route.distanceM) / route.lengthM)}% of the route`
    : 'Manual steering';
}

function showLinkStatus({ isPaused, isReachable, clientCount }) {
  const pill = getElement('linkStatus');
  if (!isReachable) showPill(pill, 'Unreachable', 'warning');
  else if (isPaused) showPill(pill, 'Frames paused', 'warning');
  else if (clientCount === 0) showPill(pill, 'Waiting for the app');
  else
    showPill(
      pill,
      `${clientCount} ${clientCount === 1 ? 'client' : 'clients'} connected`,
      'success',
    );
}

function showBusLoad({ busyTimeMs }) {
  const timeMs = performance.now();
  if (busSample && timeMs - busSample.timeMs < 1000) return;
  const load = busSample ? (busyTimeMs - busSample.busyTimeMs) / (timeMs - busSample.timeMs) : 0;
  busSample = { timeMs, busyTimeMs };
  showPill(getElement('busLoad'), `Bus load ${Math.round(100 * Math.max(0, Math.min(1, load)))}%`);
}

function describeRecording({ recording, replay }) {
  if (replay.isPlaying)
    return `Replaying frame ${replay.playedFrameCount} of ${replay.frameCount}.`;
  if (recording.frameCount > 0) return `${recording.frameCount} frames recorded.`;
  return 'Record the bus, or replay a recording or a file shared from Diagnostics.';
}

function showState() {
  const { tractor, gateway, recording, replay } = state;
  for (const { control, state: groupName } of boundControls) {
    showControlValue(control, state[groupName][control.dataset.key ?? control.name]);
  }
  getElement('gatewayAddress').textContent = [gateway.hello?.serial, `port ${state.ports.gateway}`]
    .filter(Boolean)
    .join(' · ');
  getElement('actualSpeed').textContent = `${tractor.speedKmh.toFixed(1)} km/h`;
  getElement('tractorStatus').textContent = describeTractor(tractor);
  getElement('recordingStatus').textContent = describeRecording(state);
  getElement('toggleRecording').textContent = recording.isRecording ? 'Stop recording' : 'Record';
  getElement('saveRecording').hidden = recording.frameCount === 0;
  getElement('startReplay').hidden = replay.isPlaying;
  getElement('stopReplay').hidden = !replay.isPlaying;
  showLinkStatus(gateway);
  showBusLoad(state.bus);
  showImplements(state.implementList);
}

async function pollSimulator(map) {
  let delayMs = POLL_INTERVAL_MS;
  try {
    const [nextState, snapshot] = await Promise.all([fetchJson('/state'), fetchJson('/map')]);
    if (state === null) showError('');
    state = nextState;
    showState();
    map.showSnapshot(snapshot);
  } catch {
    state = null;
    delayMs = RETRY_INTERVAL_MS;
    showError(OFFLINE_MESSAGE);
  }
  setTimeout(pollSimulator, delayMs, map);
}

async function startAutopilot(hasHeadlandLap) {
  const speedKmh = state.tractor.targetSpeedKmh || AUTOPILOT_SPEED_KMH;
  await sendAction('/tractor/field', {
    fieldKey: getElement('fieldKey').value,
    hasHeadlandLap,
    speedKmh,
  });
}

function listenToFileInput(id, onFiles) {
  const input = getElement(id);
  input.addEventListener('change', async () => {
    if (input.files.length > 0) await onFiles([...input.files]);
    input.value = '';
  });
}

function listenToOperator(map) {
  const clickHandlers = {
    zoomIn: () => map.changeZoom(1),
    zoomOut: () => map.changeZoom(-1),
    halt: () => sendAction('/tractor', { speedKmh: 0 }),
    steerStraight: () => sendAction('/tractor', { steeringDeg: 0 }),
    workField: () => startAutopilot(true),
    workPasses: () => startAutopilot(false),
    toggleRecording: () => sendAction('/recording', { isRecording: !state.recording.isRecording }),
    stopReplay: () => sendAction('/replay', {}, 'DELETE'),
  };
  for (const [id, handler] of Object.entries(clickHandlers))
    getElement(id).addEventListener('click', handler);
  for (const { control, path } of boundControls) {
    listenToControl(control, (value) => sendAction(path, { [control.name]: value }));
  }
  for (const button of document.querySelectorAll('[data-attach]')) {
    const kind = button.dataset.attach;
    button.addEventListener('click', () =>
      sendAction('/implements', { kind, id: findFreeId(kind) }),
    );
  }
  listenToFileInput('implementFiles', attachFiles);
  listenToFileInput('replayFile', ([file]) => sendAction('/replay', file));
}

async function startControlPage() {
  const fields = await fetchJson('/fields');
  getElement('fieldKey').append(...fields.map(({ key, name }) => new Option(name, key)));
  const onPick = (position) => sendAction('/tractor/position', position);
  const map = createLiveMap({ canvas: getElement('map'), fields, onPick });
  listenToOperator(map);
  await pollSimulator(map);
}

startControlPage();

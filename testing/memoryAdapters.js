import { createRecordStore } from '@drawbar/app/src/storage/createRecordStore';
import { createMemoryAuthClient } from './memoryAuthClient';
import { createSimulatedClock } from './simulatedClock';

/** AsyncStorage in memory. Set `beforeWrite` to a function that throws to make writes fail. */
export function createMemoryKeyValueStore(initialEntries = []) {
  const entries = new Map(initialEntries);
  const store = {
    entries,
    beforeWrite: null,
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      store.beforeWrite?.(key);
      entries.set(key, value);
    },
    async removeItem(key) {
      store.beforeWrite?.(key);
      entries.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}

/** The file adapter in memory. Set `beforeWrite` to a function that throws to make writes fail. */
export function createMemoryFileStore(initialFiles = []) {
  const files = new Map(initialFiles);
  const listPathsUnder = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const store = {
    files,
    beforeWrite: null,
    freeBytes: 8e9,
    readFile: async (path) => files.get(path) ?? null,
    async writeFile(path, bytes) {
      store.beforeWrite?.(path);
      files.set(path, bytes);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listPathsUnder(path)]) files.delete(filePath);
    },
    listFiles: async (directory) => [
      ...new Set(
        listPathsUnder(directory).map((path) => path.slice(directory.length + 1).split('/')[0]),
      ),
    ],
    getFileUri: (path) => `memory:///${path}`,
    getFreeBytes: () => store.freeBytes,
  };
  return store;
}

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}

function createMemoryNetwork() {
  const { subscribe, emit } = createEventSource();
  let state = {
    isWifiConnected: true,
    isInternetReachable: false,
    ipAddress: '127.0.0.1',
    subnet: '255.255.255.255',
  };
  return {
    subscribe,
    getState: async () => state,
    setState(changes) {
      state = { ...state, ...changes };
      emit(state);
    },
  };
}

function createMemoryLocation() {
  const { subscribe, emit } = createEventSource();
  const location = {
    isGranted: true,
    emit,
    requestPermission: async () => location.isGranted,
    watchPosition: async (listener) => subscribe(listener),
  };
  return location;
}

/** Creates an adapter whose methods only append `[name, ...arguments]` to its `calls`. */
function createCallRecorder(...methodNames) {
  const recorder = { calls: [] };
  for (const name of methodNames) {
    recorder[name] = (...values) => {
      recorder.calls.push([name, ...values]);
    };
  }
  return recorder;
}

/** Creates the full set of adapters with no device and no network behind them. */
export function createMemoryAdapters(overrides = {}) {
  let nextId = 1;
  const clock = overrides.clock ?? createSimulatedClock();
  const filePicker = {
    pickedFiles: null,
    pickFiles: async () => filePicker.pickedFiles,
    pickDirectory: async () => filePicker.pickedFiles,
  };
  return {
    clock,
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    // The time keeps ids distinct across a simulated restart.
    createId: () => `id-${clock.getEpochMs().toString(36)}-${nextId++}`,
    createWebSocket: () => ({ readyState: 0, ...createCallRecorder('send', 'close') }),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    listGatewayCandidates: async () => [],
    network: createMemoryNetwork(),
    appState: createEventSource(),
    errorSource: createEventSource(),
    authClient: createMemoryAuthClient(),
    location: createMemoryLocation(),
    keepAwake: createCallRecorder('setActive'),
    orientation: createCallRecorder('lockLandscape', 'unlock'),
    systemSettings: createCallRecorder('open'),
    sound: createCallRecorder('playTone', 'stopTone', 'vibrate'),
    fileSharer: createCallRecorder('shareFile'),
    filePicker,
    ...overrides,
    config: {
      appVersion: '1.0.0',
      platform: 'android',
      deviceLanguage: 'en',
      deviceUnits: 'metric',
      functionsUrl: 'http://127.0.0.1:5001',
      licensePublicKey: null,
      tileSource: null,
      ...overrides.config,
    },
  };
}

/** Creates a record store in memory; `errors` collects what it reports. */
export function createMemoryRecordStore({
  keyValueStore = createMemoryKeyValueStore(),
  clock = createSimulatedClock(),
} = {}) {
  const errors = [];
  const recordStore = createRecordStore({
    keyValueStore,
    clock,
    onError: (error) => errors.push(error),
  });
  return { ...recordStore, keyValueStore, errors };
}

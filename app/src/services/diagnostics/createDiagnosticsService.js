import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { getTimestamp } from '../../domain/time/getTimestamp';
import { decodeName } from '../../isobus/network/isoName';
import { createFrameRecorder } from './createFrameRecorder';
import { createImplementSnapshots } from './createImplementSnapshots';
import { encodeRecording } from './encodeRecording';
import { generateConnectionFrames } from './generateConnectionFrames';

export const RECORDING_PERIOD_MINUTES = 10;
export const HISTORY_LENGTH = 60;
/** Eight-byte extended frames on a 250 kbit/s bus. */
export const MAX_FRAMES_PER_SECOND = 1850;

const SAMPLE_INTERVAL_MS = 1000;
const MAX_ERROR_COUNT = 30;

/** Measures the bus once a second, keeps recent protocol errors, and records frames for sharing. */
export function createDiagnosticsService(dependencies) {
  const { clock, gateway, bus, fileSharer } = dependencies;
  const snapshots = createImplementSnapshots(dependencies);
  const recorder = createFrameRecorder({ clock });
  const store = createStore(() => ({
    devices: [],
    canFramesPerSecond: 0,
    gnssFramesPerSecond: 0,
    frameRateHistory: [],
    droppedFrameCount: 0,
    linkLossCount: 0,
    protocolErrors: [],
    hasRecording: false,
  }));
  let canFrameCount = 0;
  let gnssFrameCount = 0;
  let droppedFrameCount = 0;
  let protocolErrors = [];
  let lastDevices = [];
  let sampleStartMs = 0;
  let timer = null;

  function publishSample() {
    const elapsedS = (clock.getMonotonicMs() - sampleStartMs) / SAMPLE_INTERVAL_MS;
    const canFramesPerSecond = Math.round(canFrameCount / elapsedS);
    const devices = bus.network
      .listDevices()
      .map((device) => ({ ...decodeName(device.name), ...device }));
    if (!isEqual(devices, lastDevices)) lastDevices = devices;
    snapshots.update();
    store.setState(({ frameRateHistory }) => ({
      devices: lastDevices,
      canFramesPerSecond,
      gnssFramesPerSecond: Math.round(gnssFrameCount / elapsedS),
      frameRateHistory: [...frameRateHistory, canFramesPerSecond].slice(-HISTORY_LENGTH),
      droppedFrameCount,
      protocolErrors,
    }));
    startSample();
  }

  function startSample() {
    canFrameCount = 0;
    gnssFrameCount = 0;
    sampleStartMs = clock.getMonotonicMs();
  }

  function stopSampling() {
    if (timer !== null) clock.clearInterval(timer);
    timer = null;
  }

  /** A repeated error is counted in one entry, so that it cannot displace the others. */
  function recordProtocolError(error) {
    const key = `${error.sourceName}/${error.message}`;
    const count = (protocolErrors.find((entry) => entry.key === key)?.count ?? 0) + 1;
    const others = protocolErrors.filter((entry) => entry.key !== key);
    protocolErrors = [{ ...error, key, count, occurredAt: getTimestamp(clock) }, ...others].slice(
      0,
      MAX_ERROR_COUNT,
    );
  }

  gateway.setFrameObserver((frame, isOutgoing) => {
    if (frame.type === 'gnss') {
      gnssFrameCount += 1;
      recorder.recordGnssFrame(frame);
    } else {
      canFrameCount += 1;
      recorder.recordCanFrame(frame, isOutgoing);
    }
  });
  gateway.events.on('malformedFrame', () => (droppedFrameCount += 1));
  gateway.events.on('linkUp', () => {
    startSample();
    timer = clock.setInterval(publishSample, SAMPLE_INTERVAL_MS);
    store.setState({ hasRecording: true, frameRateHistory: [] });
  });
  gateway.events.on('linkDown', ({ isDeliberate }) => {
    stopSampling();
    store.setState(({ linkLossCount }) => ({
      devices: [],
      canFramesPerSecond: 0,
      gnssFramesPerSecond: 0,
      linkLossCount: linkLossCount + (isDeliberate ? 0 : 1),
      droppedFrameCount,
      protocolErrors,
    }));
  });
  bus.events.on('protocolError', recordProtocolError);

  /** Offers the last minutes of traffic to the share sheet, as a file that the fake gateway replays. */
  async function shareRecording() {
    // Measured from the last frame, so that a recording outlasts the drive back to the yard.
    const endMs = timer === null ? sampleStartMs : clock.getMonotonicMs();
    const readEntry = recorder.createReader(
      endMs - RECORDING_PERIOD_MINUTES * millisecondsInMinute,
    );
    snapshots.update();
    const connectionFrames = generateConnectionFrames({
      devices: lastDevices,
      ...snapshots.listClients(lastDevices),
    });
    const bytes = await encodeRecording({ clock, connectionFrames, readEntry });
    if (bytes === null) throw new AppError('diagnostics.noFrames', 'No frame has been recorded');
    const fileName = `drawbar-bus-${format(clock.getEpochMs(), 'yyyyMMdd-HHmmss')}.jsonl`;
    await fileSharer.shareFile({ fileName, mimeType: 'text/plain', bytes });
  }

  return {
    store,
    shareRecording,
    clearProtocolErrors() {
      protocolErrors = [];
      store.setState({ protocolErrors });
    },
    dispose: stopSampling,
  };
}

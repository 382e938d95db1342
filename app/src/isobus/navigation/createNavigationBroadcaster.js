import { millisecondsInSecond } from 'date-fns/constants';

import { KMH_PER_MPS } from '../../domain/units/units';
import { FunctionCode, getGenericFunctionCode } from '../network/isoName';
import { GLOBAL_ADDRESS, Pgn } from '../network/pgn';
import {
  encodeCourseAndSpeed,
  encodeGnssPosition,
  encodeGroundSpeed,
  encodeRapidPosition,
  encodeWheelSpeed,
  splitIntoFastPackets,
} from './navigationMessages';

const TICK_INTERVAL_MS = 50;
/** The bus is observed for this long before anything is sent, and after another sender stops. */
const SILENCE_PERIOD_MS = 3000;
const PRESENCE_CHECK_INTERVAL_MS = 500;
const PRIORITY = 3;
/** Not the usual 28 and 240, which are left to a real receiver and a real tractor ECU. */
const RECEIVER_ADDRESS = 244;
const TRACTOR_ECU_ADDRESS = 245;

const RECEIVER_MESSAGES = [
  {
    pgn: Pgn.POSITION_RAPID_UPDATE,
    intervalMs: 100,
    encodeFrames: ({ fix }) => [encodeRapidPosition(fix)],
  },
  {
    pgn: Pgn.COURSE_AND_SPEED,
    intervalMs: 250,
    encodeFrames: ({ fix }) => [encodeCourseAndSpeed(fix)],
  },
  {
    pgn: Pgn.GNSS_POSITION_DATA,
    intervalMs: 1000,
    encodeFrames: ({ fix, epochMs }, messageCount) =>
      splitIntoFastPackets(encodeGnssPosition(fix, epochMs), messageCount),
  },
];

const TRACTOR_ECU_MESSAGES = [
  {
    pgn: Pgn.GROUND_SPEED,
    intervalMs: 100,
    encodeFrames: ({ fix, distanceM }) => [encodeGroundSpeed(fix, distanceM)],
  },
  {
    pgn: Pgn.WHEEL_SPEED,
    intervalMs: 100,
    encodeFrames: ({ fix, distanceM }) => [encodeWheelSpeed(fix, distanceM)],
  },
];

/**
 * Broadcasts position as an NMEA 2000 receiver and speed as a tractor ECU, each only while no other
 * device provides it. `getFix` returns the current GnssFix, or null when there is none to trust.
 */
export function createNavigationBroadcaster({ clock, network, getFix }) {
  const silentUntilMsByPgn = new Map();
  const receiver = network.addTerminalFunction({
    functionCode: FunctionCode.NAVIGATION,
    preferredAddress: RECEIVER_ADDRESS,
  });
  let tractorEcu = null;
  let timer = null;
  let elapsedMs = 0;
  let previousTickMs = 0;
  let distanceM = 0;

  const allMessages = [...RECEIVER_MESSAGES, ...TRACTOR_ECU_MESSAGES];
  const suppressPgn = (pgn) =>
    silentUntilMsByPgn.set(pgn, clock.getMonotonicMs() + SILENCE_PERIOD_MS);
  const isSuppressed = ({ pgn }) => clock.getMonotonicMs() < silentUntilMsByPgn.get(pgn);

  function removeTractorEcu() {
    if (tractorEcu !== null) network.removeControlFunction(tractorEcu);
    tractorEcu = null;
  }

  /** A second tractor ECU disturbs a real one even when it only claims an address. */
  function updateTractorEcu() {
    const isTractorEcu = ({ name, isLocal }) =>
      !isLocal && getGenericFunctionCode(name) === FunctionCode.TRACTOR_ECU;
    if (TRACTOR_ECU_MESSAGES.every(isSuppressed) || network.listDevices().some(isTractorEcu)) {
      removeTractorEcu();
    } else {
      tractorEcu ??= network.addTerminalFunction({
        functionCode: FunctionCode.TRACTOR_ECU,
        preferredAddress: TRACTOR_ECU_ADDRESS,
      });
    }
  }

  function sendDueMessages(controlFunction, messages, sample) {
    for (const message of messages) {
      if (elapsedMs % message.intervalMs !== 0 || isSuppressed(message)) continue;
      for (const data of message.encodeFrames(sample, elapsedMs / message.intervalMs)) {
        controlFunction.sendMessage({
          pgn: message.pgn,
          dst: GLOBAL_ADDRESS,
          priority: PRIORITY,
          data,
        });
      }
    }
  }

  function handleTick() {
    const nowMs = clock.getMonotonicMs();
    const stepS = (nowMs - previousTickMs) / millisecondsInSecond;
    previousTickMs = nowMs;
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs % PRESENCE_CHECK_INTERVAL_MS === 0) updateTractorEcu();
    const fix = getFix();
    if (fix === null) return;
    distanceM += (Math.abs(fix.speedKmh ?? 0) / KMH_PER_MPS) * stepS;
    const sample = { fix, distanceM, epochMs: clock.getEpochMs() };
    sendDueMessages(receiver, RECEIVER_MESSAGES, sample);
    if (tractorEcu !== null) sendDueMessages(tractorEcu, TRACTOR_ECU_MESSAGES, sample);
  }

  function stop() {
    if (timer !== null) clock.clearInterval(timer);
    timer = null;
    removeTractorEcu();
  }

  allMessages.forEach(({ pgn }) => network.addFrameListener(pgn, () => suppressPgn(pgn)));
  receiver.events.on('released', stop);
  receiver.events.on('claimed', () => {
    allMessages.forEach(({ pgn }) => suppressPgn(pgn));
    previousTickMs = clock.getMonotonicMs();
    timer = clock.setInterval(handleTick, TICK_INTERVAL_MS);
  });

  return { dispose: stop };
}

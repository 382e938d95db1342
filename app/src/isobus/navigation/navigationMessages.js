import { millisecondsInDay } from 'date-fns/constants';

import { normalizeHeadingDeg, toRadians } from '../../domain/geometry/angles';
import { KMH_PER_MPS } from '../../domain/units/units';
import { encodeInteger, NOT_AVAILABLE } from '../network/frameData';

const UNAVAILABLE_UINT16 = 0xffff;
const UNAVAILABLE_INT16 = [0xff, 0x7f];
const UNAVAILABLE_INT32 = [0xff, 0xff, 0xff, 0x7f];
const UNAVAILABLE_INT64 = [0xff, 0xff, 0xff, 0xff, ...UNAVAILABLE_INT32];
const TRUE_NORTH_REFERENCE = 0xfc;
const NO_INTEGRITY_CHECK = 0xfc;
const GNSS_METHODS = { none: 0, gps: 1, dgps: 2, rtkFixed: 4, rtkFloat: 5 };
const MAX_SPEED_COUNT = 0xfaff;
/** The key switch is "not off", and the other two fields are not available. */
const WHEEL_SPEED_FLAGS = 0b1111_0100;
const GROUND_SPEED_FLAGS = 0b1111_1100;
const FIRST_FAST_PACKET_BYTE_COUNT = 6;
const FAST_PACKET_BYTE_COUNT = 7;
const FAST_PACKET_SEQUENCE_COUNT = 8;

const encodeScaled = (value, countsPerUnit, byteCount) =>
  encodeInteger(Math.round(value * countsPerUnit), byteCount);

function encodeSpeed(speedKmh, countsPerMps) {
  if (!Number.isFinite(speedKmh)) return encodeInteger(UNAVAILABLE_UINT16, 2);
  const count = Math.round((Math.abs(speedKmh) / KMH_PER_MPS) * countsPerMps);
  return encodeInteger(Math.min(count, MAX_SPEED_COUNT), 2);
}

/** Encodes PGN 129025: latitude and longitude in 1e-7 degrees. */
export function encodeRapidPosition({ lat, lon }) {
  return [...encodeScaled(lat, 1e7, 4), ...encodeScaled(lon, 1e7, 4)];
}

/** Encodes PGN 129026: the course of travel in 0.0001 rad and the speed in 0.01 m/s. */
export function encodeCourseAndSpeed({ headingDeg, dir, speedKmh }) {
  const courseBytes = Number.isFinite(headingDeg)
    ? encodeScaled(toRadians(normalizeHeadingDeg(headingDeg + (dir === 'rev' ? 180 : 0))), 1e4, 2)
    : encodeInteger(UNAVAILABLE_UINT16, 2);
  return [NOT_AVAILABLE, TRUE_NORTH_REFERENCE, ...courseBytes, ...encodeSpeed(speedKmh, 100)];
}

/** Encodes the 43 bytes of PGN 129029, the full fix. */
export function encodeGnssPosition({ lat, lon, altM, fix, hdop }, epochMs) {
  return [
    NOT_AVAILABLE,
    ...encodeInteger(Math.floor(epochMs / millisecondsInDay), 2),
    ...encodeScaled(epochMs % millisecondsInDay, 10, 4),
    ...encodeScaled(lat, 1e16, 8),
    ...encodeScaled(lon, 1e16, 8),
    ...(Number.isFinite(altM) ? encodeScaled(altM, 1e6, 8) : UNAVAILABLE_INT64),
    GNSS_METHODS[fix] << 4,
    NO_INTEGRITY_CHECK,
    // The satellite count is unknown; after HDOP come PDOP, the geoid and the station count.
    NOT_AVAILABLE,
    ...(Number.isFinite(hdop) ? encodeScaled(hdop, 100, 2) : UNAVAILABLE_INT16),
    ...UNAVAILABLE_INT16,
    ...UNAVAILABLE_INT32,
    0,
  ];
}

/** Splits a message into NMEA 2000 fast packet frames. `messageCount` numbers the sequence. */
export function splitIntoFastPackets(bytes, messageCount) {
  const sequenceBits = (messageCount % FAST_PACKET_SEQUENCE_COUNT) << 5;
  const frames = [[sequenceBits, bytes.length, ...bytes.slice(0, FIRST_FAST_PACKET_BYTE_COUNT)]];
  for (
    let offset = FIRST_FAST_PACKET_BYTE_COUNT;
    offset < bytes.length;
    offset += FAST_PACKET_BYTE_COUNT
  ) {
    frames.push([
      sequenceBits | frames.length,
      ...bytes.slice(offset, offset + FAST_PACKET_BYTE_COUNT),
    ]);
  }
  return frames;
}

function encodeSpeedAndDistance({ speedKmh, dir }, distanceM, flags) {
  const direction = dir === 'rev' ? 0 : 1;
  return [
    ...encodeSpeed(speedKmh, 1000),
    ...encodeScaled(distanceM, 1000, 4),
    NOT_AVAILABLE,
    flags | direction,
  ];
}

/** Encodes PGN 65096: speed in mm/s, distance in mm and the direction. */
export const encodeWheelSpeed = (fix, distanceM) =>
  encodeSpeedAndDistance(fix, distanceM, WHEEL_SPEED_FLAGS);

/** Encodes PGN 65097, which has the layout of wheel speed. */
export const encodeGroundSpeed = (fix, distanceM) =>
  encodeSpeedAndDistance(fix, distanceM, GROUND_SPEED_FLAGS);

import { FRAME_BYTE_COUNT } from '../../isobus/network/frameData';
import { decodeHex, encodeHex } from '../../isobus/network/hex';
import { DEFAULT_PRIORITY } from '../../isobus/network/pgn';

export const DEFAULT_GATEWAY_PORT = 11783;
export const PROTOCOL_VERSION = 1;

const PGN_MASK = 0x3ffff;
const ADDRESS_MASK = 0xff;
const PRIORITY_MASK = 0b111;
const FIX_TYPES = ['none', 'gps', 'dgps', 'rtkFloat', 'rtkFixed'];
const UNKNOWN_FRAME = Object.freeze({ type: 'unknown' });

const fitsMask = (value, mask) => typeof value === 'number' && (value & mask) === value;
const isWithin = (value, limit) => typeof value === 'number' && Math.abs(value) <= limit;
const readNumber = (value) => (Number.isFinite(value) ? value : null);
const readText = (value) => (typeof value === 'string' && value !== '' ? value : null);

function decodeCanFrame({ pgn, src, dst, priority = DEFAULT_PRIORITY, data: hex }) {
  const isValid =
    fitsMask(pgn, PGN_MASK) &&
    fitsMask(src, ADDRESS_MASK) &&
    fitsMask(dst, ADDRESS_MASK) &&
    fitsMask(priority, PRIORITY_MASK) &&
    typeof hex === 'string' &&
    hex.length <= 2 * FRAME_BYTE_COUNT;
  const data = isValid ? decodeHex(hex) : null;
  return data === null ? null : { type: 'can', pgn, src, dst, priority, data };
}

function decodeGnssFrame(json) {
  const hasPosition = isWithin(json.lat, 90) && isWithin(json.lon, 180);
  if (!FIX_TYPES.includes(json.fix) || (json.fix !== 'none' && !hasPosition)) return null;
  return {
    type: 'gnss',
    fix: json.fix,
    lat: hasPosition ? json.lat : null,
    lon: hasPosition ? json.lon : null,
    speed: readNumber(json.speed),
    hdg: readNumber(json.hdg),
    timestampMs: readNumber(json.timestampMs),
    altM: readNumber(json.altM),
    hdop: readNumber(json.hdop),
    correctionAgeS: readNumber(json.correctionAgeS),
  };
}

function decodeHelloFrame(json) {
  if (!Number.isInteger(json.protocolVersion)) return null;
  return {
    type: 'hello',
    protocolVersion: json.protocolVersion,
    serial: readText(json.serial),
    firmware: readText(json.firmware),
    minAppVersion: readText(json.minAppVersion),
    rssiDbm: readNumber(json.rssiDbm),
  };
}

/**
 * Decodes one WebSocket message. Returns null for a malformed frame and `{type: 'unknown'}` for a
 * type that this version does not know. Absent optional values are null.
 */
export function decodeFrame(text) {
  let json;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  switch (json?.type) {
    case 'can':
      return decodeCanFrame(json);
    case 'gnss':
      return decodeGnssFrame(json);
    case 'hello':
      return decodeHelloFrame(json);
    default:
      return typeof json?.type === 'string' ? UNKNOWN_FRAME : null;
  }
}

/** Encodes a frame as one WebSocket message. A frame without a `type` is a CAN frame. */
export function encodeFrame(frame) {
  if (frame.type !== undefined && frame.type !== 'can') {
    return JSON.stringify(frame, (key, value) => value ?? undefined);
  }
  const { pgn, src, dst, priority = DEFAULT_PRIORITY, data } = frame;
  const identifier = `"pgn":${pgn},"src":${src},"dst":${dst},"priority":${priority}`;
  return `{"type":"can",${identifier},"data":"${encodeHex(data)}"}`;
}

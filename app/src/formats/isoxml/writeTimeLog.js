import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { MILLIMETERS_PER_METER } from '../../domain/units/units';
import { concatenateChunks } from '../concatenateChunks';
import { createElement } from '../xml/elements';
import { serializeXml } from '../xml/serializeXml';
import { TimeType } from './codes';
import { formatDdi } from './formatValues';

const EPOCH_1980_MS = Date.UTC(1980, 0, 1);
const UNITS_PER_DEGREE = 1e7;
const FIX_STATUS_CODES = { none: 0, gps: 1, dgps: 2, rtkFixed: 4, rtkFloat: 5 };
const BINARY_TIME_LOG_TYPE = 1;
const SAMPLES_PER_CHUNK = 128;

const RecordOffset = {
  TIME: 0,
  DATE: 4,
  LAT: 6,
  LON: 10,
  HEIGHT: 14,
  STATUS: 18,
  VALUE_COUNT: 19,
  VALUES: 20,
};
const VALUE_BYTES = 5;
const MAX_CHANNEL_COUNT = 255;

/** Writes one record at `offset` and returns the offset after it. */
function writeRecord(view, offset, sample, channels) {
  const localMs =
    sample.epochMs -
    new Date(sample.epochMs).getTimezoneOffset() * millisecondsInMinute -
    EPOCH_1980_MS;
  view.setUint32(offset + RecordOffset.TIME, localMs % millisecondsInDay, true);
  view.setUint16(offset + RecordOffset.DATE, Math.floor(localMs / millisecondsInDay), true);
  view.setInt32(offset + RecordOffset.LAT, Math.round(sample.lat * UNITS_PER_DEGREE), true);
  view.setInt32(offset + RecordOffset.LON, Math.round(sample.lon * UNITS_PER_DEGREE), true);
  view.setInt32(
    offset + RecordOffset.HEIGHT,
    Math.round((sample.altM ?? 0) * MILLIMETERS_PER_METER),
    true,
  );
  view.setUint8(
    offset + RecordOffset.STATUS,
    FIX_STATUS_CODES[sample.fix] ?? FIX_STATUS_CODES.none,
  );

  let valueCount = 0;
  channels.forEach((channel, channelIndex) => {
    const value = channel.readValue(sample);
    if (value === null) return;
    const valueOffset = offset + RecordOffset.VALUES + valueCount++ * VALUE_BYTES;
    view.setUint8(valueOffset, channelIndex);
    view.setInt32(valueOffset + 1, value, true);
  });
  view.setUint8(offset + RecordOffset.VALUE_COUNT, valueCount);
  return offset + RecordOffset.VALUES + valueCount * VALUE_BYTES;
}

async function encodeRecords(samples, channels, slicer) {
  const chunks = [];
  for (let start = 0; start < samples.length; start += SAMPLES_PER_CHUNK) {
    const bytes = new Uint8Array(
      SAMPLES_PER_CHUNK * (RecordOffset.VALUES + channels.length * VALUE_BYTES),
    );
    const view = new DataView(bytes.buffer);
    const length = samples
      .slice(start, start + SAMPLES_PER_CHUNK)
      .reduce((offset, sample) => writeRecord(view, offset, sample, channels), 0);
    chunks.push(bytes.subarray(0, length));
    await slicer.yieldIfDue();
  }
  return concatenateChunks(chunks, slicer);
}

/**
 * Adds the header and binary file of a time log to the set, and resolves to its TLG. A channel is
 * `{ddi, elementId, readValue(sample)}`; a value of null is left out of that record.
 */
export async function addTimeLog(builder, samples, allChannels) {
  const channels = allChannels.slice(0, MAX_CHANNEL_COUNT);
  const header = createElement('TIM', { A: '', D: TimeType.EFFECTIVE }, [
    createElement('PTN', { A: '', B: '', C: '', D: '' }),
    ...channels.map(({ ddi, elementId }) =>
      createElement('DLV', { A: formatDdi(ddi), B: '', C: elementId }),
    ),
  ]);
  const fileName = builder.createFileName('TLG');
  const bytes = await encodeRecords(samples, channels, builder.slicer);
  builder.files.push(
    { name: `${fileName}.XML`, bytes: await serializeXml(header, builder.slicer) },
    { name: `${fileName}.BIN`, bytes },
  );
  return createElement('TLG', { A: fileName, B: bytes.length, C: BINARY_TIME_LOG_TYPE });
}

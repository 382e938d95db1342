import { createTimeSlicer } from '../../../domain/time/createTimeSlicer';
import { FRAME_BYTE_COUNT, NOT_AVAILABLE } from '../../network/frameData';
import { decodeHex, encodeHex } from '../../network/hex';
import { MAX_POOL_BYTES } from '../capabilities';
import { NO_ERROR } from '../commands/errorBits';
import { FunctionCode } from '../functionCode';
import { toUint16Bytes } from '../messageBytes';
import { ObjectPoolError, PoolErrorCode } from '../objects/ObjectPoolError';
import { NULL_OBJECT_ID, ObjectType } from '../objects/objectType';
import { parseObjectPool } from '../objects/parseObjectPool';
import { runStepsInSlices } from '../objects/runSteps';
import { serializeObjectPoolInSteps } from '../objects/serializeObjectPool';
import { buildObjectPoolInSteps } from '../pool/buildObjectPool';
import { createObjectPool } from '../pool/createObjectPool';
import { hashObjectPoolInSteps } from '../pool/hashObjectPool';

const BusyBit = { SAVING: 0x02, EXECUTING_COMMAND: 0x04, PARSING: 0x10 };
const EndError = { POOL_HAS_ERRORS: 0x01, OUT_OF_MEMORY: 0x02 };
const PoolError = { UNSUPPORTED: 0x01, UNKNOWN_REFERENCE: 0x02, OTHER: 0x04, DELETED: 0x08 };
const POOL_ERROR_BY_CODE = {
  [PoolErrorCode.UNKNOWN_TYPE]: PoolError.UNSUPPORTED,
  [PoolErrorCode.MISSING_OBJECT]: PoolError.UNKNOWN_REFERENCE,
};
const VersionError = { CORRUPT: 0x01, INVALID_LABEL: 0x02, NO_MEMORY: 0x04, OTHER: 0x08 };
const LABEL_BYTE_COUNT = 7;
const EXTENDED_LABEL_BYTE_COUNT = 32;
const BLANK_LABEL_PATTERN = /^(20)+$/;

const runInSlices = ({ clock }, steps) => runStepsInSlices(steps, createTimeSlicer(clock));

/** An object as small as a pointer fits into one frame, where padding follows it. */
function removePadding(bytes) {
  try {
    parseObjectPool(bytes);
    return bytes;
  } catch {
    const lastIndex = bytes.length - 1;
    return bytes[lastIndex] === NOT_AVAILABLE ? removePadding(bytes.subarray(0, lastIndex)) : bytes;
  }
}

/** Keeps an Object Pool Transfer until End of Object Pool. Beyond the limit it is only counted. */
export function receivePoolTransfer(workingSet, data) {
  const bytes = data.length > FRAME_BYTE_COUNT ? data.subarray(1) : removePadding(data.subarray(1));
  workingSet.transferByteCount += bytes.length;
  if (workingSet.transferByteCount <= MAX_POOL_BYTES) workingSet.transfers.push(bytes);
}

function joinTransfers({ transfers, transferByteCount }) {
  if (transferByteCount > MAX_POOL_BYTES) {
    throw new ObjectPoolError(
      PoolErrorCode.TOO_LARGE,
      `Received ${transferByteCount} bytes; the maximum is ${MAX_POOL_BYTES}`,
    );
  }
  const bytes = new Uint8Array(transferByteCount);
  let offset = 0;
  for (const transfer of transfers) {
    bytes.set(transfer, offset);
    offset += transfer.length;
  }
  return bytes;
}

function activatePool(terminal, workingSet, { objects, workingSetId }, poolHash) {
  const pool = createObjectPool({ clock: terminal.clock, objects, workingSetId });
  pool.applySpecialControls();
  terminal.workingSets.setPool(workingSet, pool, { state: 'ready', poolHash });
}

function updatePool(terminal, workingSet, { newObjects }) {
  const { pool } = workingSet;
  const { colorMapId, colorPaletteId } = pool.getObject(pool.workingSetId);
  newObjects.forEach(pool.putObject);
  pool.updateObject(pool.workingSetId, { colorMapId, colorPaletteId });
  if (newObjects.some(({ type }) => type === ObjectType.WORKING_SET_SPECIAL_CONTROLS))
    pool.applySpecialControls();
  terminal.workingSets.update(workingSet, { transfers: [], transferByteCount: 0 });
  terminal.display.invalidate();
}

function createEndResponse(
  errorBits,
  poolErrorBits,
  { parentId = NULL_OBJECT_ID, objectId = NULL_OBJECT_ID } = {},
) {
  return [
    FunctionCode.END_OF_OBJECT_POOL,
    errorBits,
    ...toUint16Bytes(parentId),
    ...toUint16Bytes(objectId),
    poolErrorBits,
  ];
}

function rejectPool(terminal, workingSet, error) {
  const {
    code = PoolErrorCode.INVALID_OBJECT,
    objectId = NULL_OBJECT_ID,
    parentId = NULL_OBJECT_ID,
    message,
  } = error;
  terminal.network.reportProtocolError({
    code: 'poolRejected',
    sourceName: workingSet.name,
    message,
  });
  terminal.workingSets.setPool(workingSet, null, {
    state: 'error',
    error: { code, objectId, parentId },
  });
  const errorBits =
    code === PoolErrorCode.TOO_LARGE ? EndError.OUT_OF_MEMORY : EndError.POOL_HAS_ERRORS;
  return createEndResponse(
    errorBits,
    (POOL_ERROR_BY_CODE[code] ?? PoolError.OTHER) | PoolError.DELETED,
    error,
  );
}

const endObjectPool = {
  busyBits: BusyBit.PARSING,
  async prepare({ terminal, workingSet }) {
    const bytes = joinTransfers(workingSet);
    const built = await runInSlices(terminal, buildObjectPoolInSteps(bytes, workingSet.pool));
    return { built, poolHash: await runInSlices(terminal, hashObjectPoolInSteps(bytes)) };
  },
  complete({ terminal, workingSet }, { built, poolHash }) {
    if (workingSet.pool) updatePool(terminal, workingSet, built);
    else activatePool(terminal, workingSet, built, poolHash);
    return createEndResponse(NO_ERROR, NO_ERROR);
  },
  fail: ({ terminal, workingSet }, error) => rejectPool(terminal, workingSet, error),
};

const createVersionResponse = (data, errorBits) => [
  data[0],
  NOT_AVAILABLE,
  NOT_AVAILABLE,
  NOT_AVAILABLE,
  NOT_AVAILABLE,
  errorBits,
];

function failVersionCommand({ terminal, name, data }, error, errorBits) {
  terminal.network.reportProtocolError({
    code: 'storedVersionFailed',
    sourceName: name,
    message: error.message,
  });
  return createVersionResponse(data, errorBits);
}

/** Returns the label as hex, or null if the command is too short to hold one. */
function readLabel(data, labelByteCount) {
  return data.length > labelByteCount ? encodeHex(data.subarray(1, 1 + labelByteCount)) : null;
}

async function listLabels({ terminal, name }, labelByteCount) {
  const labels = await terminal.versionStore.listLabels(name);
  return labels.filter((label) => label.length === 2 * labelByteCount);
}

/** Returns the stored label that the command names; a blank one names the last stored. */
async function findStoredLabel(request, labelByteCount) {
  const label = readLabel(request.data, labelByteCount);
  const labels = await listLabels(request, labelByteCount);
  return BLANK_LABEL_PATTERN.test(label)
    ? labels[labels.length - 1]
    : labels.find((stored) => stored === label);
}

const getVersions = (responseCode, labelByteCount) => ({
  busyBits: BusyBit.EXECUTING_COMMAND,
  prepare: (request) => listLabels(request, labelByteCount),
  complete: (request, labels) => [
    responseCode,
    labels.length,
    ...labels.flatMap((label) => [...decodeHex(label)]),
  ],
  fail: () => [responseCode, 0],
});

const storeVersion = (labelByteCount) => ({
  busyBits: BusyBit.SAVING,
  async prepare({ terminal, name, workingSet, data }) {
    const label = readLabel(data, labelByteCount);
    if (label === null || BLANK_LABEL_PATTERN.test(label)) return VersionError.INVALID_LABEL;
    const { pool, poolHash } = workingSet;
    if (!pool) return VersionError.OTHER;
    const bytes = await runInSlices(terminal, serializeObjectPoolInSteps(pool.listObjects()));
    await terminal.versionStore.storeVersion(name, label, { bytes, poolHash });
    return NO_ERROR;
  },
  complete: ({ data }, errorBits) => createVersionResponse(data, errorBits),
  fail: (request, error) => failVersionCommand(request, error, VersionError.NO_MEMORY),
});

const loadVersion = (labelByteCount) => ({
  busyBits: BusyBit.PARSING,
  async prepare(request) {
    const { terminal, name } = request;
    const label = await findStoredLabel(request, labelByteCount);
    if (!label) return null;
    const { bytes, poolHash } = await terminal.versionStore.loadVersion(name, label);
    return { built: await runInSlices(terminal, buildObjectPoolInSteps(bytes)), poolHash };
  },
  complete({ terminal, workingSet, data }, version) {
    if (version) activatePool(terminal, workingSet, version.built, version.poolHash);
    return createVersionResponse(data, version ? NO_ERROR : VersionError.INVALID_LABEL);
  },
  fail: (request, error) => failVersionCommand(request, error, VersionError.CORRUPT),
});

const deleteVersion = (labelByteCount) => ({
  busyBits: BusyBit.SAVING,
  async prepare(request) {
    const label = await findStoredLabel(request, labelByteCount);
    if (!label) return VersionError.INVALID_LABEL;
    await request.terminal.versionStore.deleteVersion(request.name, label);
    return NO_ERROR;
  },
  complete: ({ data }, errorBits) => createVersionResponse(data, errorBits),
  fail: (request, error) => failVersionCommand(request, error, VersionError.OTHER),
});

/**
 * The messages that take time, by function code. `prepare(request)` does the slow part and leaves
 * the session alone. Then `complete(request, result)` or `fail(request, error)` applies the outcome
 * and returns the response, unless the session has ended meanwhile.
 */
export const POOL_OPERATIONS = {
  [FunctionCode.END_OF_OBJECT_POOL]: endObjectPool,
  [FunctionCode.GET_VERSIONS]: getVersions(FunctionCode.GET_VERSIONS_RESPONSE, LABEL_BYTE_COUNT),
  [FunctionCode.STORE_VERSION]: storeVersion(LABEL_BYTE_COUNT),
  [FunctionCode.LOAD_VERSION]: loadVersion(LABEL_BYTE_COUNT),
  [FunctionCode.DELETE_VERSION]: deleteVersion(LABEL_BYTE_COUNT),
  [FunctionCode.EXTENDED_GET_VERSIONS]: getVersions(
    FunctionCode.EXTENDED_GET_VERSIONS,
    EXTENDED_LABEL_BYTE_COUNT,
  ),
  [FunctionCode.EXTENDED_STORE_VERSION]: storeVersion(EXTENDED_LABEL_BYTE_COUNT),
  [FunctionCode.EXTENDED_LOAD_VERSION]: loadVersion(EXTENDED_LABEL_BYTE_COUNT),
  [FunctionCode.EXTENDED_DELETE_VERSION]: deleteVersion(EXTENDED_LABEL_BYTE_COUNT),
};

import { concatBytes } from '@noble/hashes/utils.js';

import { NOT_AVAILABLE, padFrameData } from '../../isobus/network/frameData';
import { convertNameToBytes, FunctionCode } from '../../isobus/network/isoName';
import { GLOBAL_ADDRESS, Pgn } from '../../isobus/network/pgn';
import {
  Command,
  encodeProcessData,
  MessageCode,
} from '../../isobus/taskController/processDataMessages';
import { generateTransferFrames } from '../../isobus/transport/generateTransferFrames';
import { FunctionCode as TerminalFunction } from '../../isobus/virtualTerminal/functionCode';
import { serializeObjectPool } from '../../isobus/virtualTerminal/objects/serializeObjectPool';

/** A pool of this size adds 14 MB to the file. */
const MAX_POOL_BYTE_COUNT = 1024 * 1024;
const FRAMES_PER_MAINTENANCE = 1000;
const CLIENT_VERSION = 4;
const CLIENT_TASK = [MessageCode.CLIENT_TASK, ...Array(3).fill(NOT_AVAILABLE), 0, 0, 0, 0];

const createFrame = (route, bytes) => ({ ...route, data: padFrameData(bytes) });
const createTransfer = (route, code, bytes) =>
  generateTransferFrames({ ...route, data: concatBytes(Uint8Array.of(code), bytes) });

function* generatePoolUpload({ address: src, pool, versionLabel }, dst) {
  const route = { pgn: Pgn.ECU_TO_VT, src, dst };
  const bytes = serializeObjectPool(pool.listObjects());
  if (bytes.length > MAX_POOL_BYTE_COUNT) return;
  yield* createTransfer(route, TerminalFunction.OBJECT_POOL_TRANSFER, bytes);
  yield createFrame(route, [TerminalFunction.END_OF_OBJECT_POOL]);
  // The recording may hold a Load Version with this label.
  if (versionLabel) yield createFrame(route, [TerminalFunction.STORE_VERSION, ...versionLabel]);
}

function* generateDescriptorUpload({ address: src, bytes, variables }, dst) {
  const route = { pgn: Pgn.PROCESS_DATA, src, dst };
  yield createFrame(route, CLIENT_TASK);
  yield createFrame(route, [MessageCode.REQUEST_VERSION]);
  yield* createTransfer(route, MessageCode.TRANSFER, bytes);
  yield createFrame(route, [MessageCode.ACTIVATE]);
  for (const variable of variables.filter(({ value }) => value !== null))
    yield createFrame(route, encodeProcessData(Command.VALUE, variable, variable.value));
}

function* generateClaims(devices) {
  for (const { name, address: src, isLocal } of devices) {
    const route = { pgn: Pgn.ADDRESS_CLAIM, src, dst: GLOBAL_ADDRESS, isOutgoing: isLocal };
    yield createFrame(route, convertNameToBytes(name));
  }
  for (const { name, workingSetMaster } of devices) {
    const master = devices.find((device) => device.name === workingSetMaster);
    if (!master || master.name === name) continue;
    const route = { pgn: Pgn.WORKING_SET_MEMBER, src: master.address, dst: GLOBAL_ADDRESS };
    yield createFrame(route, convertNameToBytes(name));
  }
}

/**
 * Generates the frames with which `devices` would claim their addresses and upload their pools and
 * descriptors, so that a replay on another terminal starts with the implements connected.
 */
export function* generateConnectionFrames({ devices, terminalClients, taskControllerClients }) {
  const findServerAddress = (expectedCode) =>
    devices.find(({ isLocal, functionCode }) => isLocal && functionCode === expectedCode)?.address;
  const terminalAddress = findServerAddress(FunctionCode.VIRTUAL_TERMINAL);
  const taskControllerAddress = findServerAddress(FunctionCode.TASK_CONTROLLER);
  const listMaintenanceFrames = ({ isInitiating }) =>
    terminalClients.map(({ address }) =>
      createFrame({ pgn: Pgn.ECU_TO_VT, src: address, dst: terminalAddress }, [
        TerminalFunction.WORKING_SET_MAINTENANCE,
        Number(isInitiating),
        CLIENT_VERSION,
      ]),
    );
  const uploads = [
    ...terminalClients.map((client) => generatePoolUpload(client, terminalAddress)),
    ...taskControllerClients.map((client) =>
      generateDescriptorUpload(client, taskControllerAddress),
    ),
  ];

  yield* generateClaims(devices);
  yield* listMaintenanceFrames({ isInitiating: true });
  let frameCount = 0;
  for (const upload of uploads) {
    for (const frame of upload) {
      yield frame;
      frameCount += 1;
      if (frameCount % FRAMES_PER_MAINTENANCE === 0)
        yield* listMaintenanceFrames({ isInitiating: false });
    }
  }
}

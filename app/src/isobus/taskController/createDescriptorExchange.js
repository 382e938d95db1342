import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '../../domain/AppError';
import { encodeInteger, NOT_AVAILABLE, readUnsigned } from '../network/frameData';
import { decodeHex, encodeHex } from '../network/hex';
import { analyzeDevice } from './analyzeDevice';
import {
  createDescriptorError,
  LABEL_BYTE_COUNT,
  NULL_OBJECT_ID,
  parseDeviceDescriptor,
} from './parseDeviceDescriptor';
import { MessageCode } from './processDataMessages';

export const MAX_SECTION_COUNT = 64;
const MAX_DESCRIPTOR_BYTE_COUNT = 256 * 1024;
const ANY_LABEL = 'ff'.repeat(LABEL_BYTE_COUNT);
const DEACTIVATE = 0x00;
const SUCCESS = 0;
const OUT_OF_MEMORY = 1;
const ACTIVATION_ERRORS_IN_POOL = 0x01;
const POOL_ERROR_OTHER = 0x04;
const DESIGNATOR_ERROR_OTHER = 0x04;

/**
 * Creates the exchange of one client's descriptor: labels, transfer, activation and deletion.
 * `descriptorStore` is `{findDescriptor, saveDescriptor, removeDescriptor}`, all synchronous.
 */
export function createDescriptorExchange(options) {
  const { clientName, descriptorStore, getVersion, sendData } = options;
  const { onActivated, onDeactivated, onRefused } = options;
  let storedDescriptor = null;
  let transfers = [];

  const hasCapacityFor = (byteCount) =>
    transfers.reduce((sum, { length }) => sum + length, byteCount) <= MAX_DESCRIPTOR_BYTE_COUNT;

  function answerStructureLabel(data) {
    const label = encodeHex(data.subarray(1, 1 + LABEL_BYTE_COUNT));
    transfers = [];
    storedDescriptor = descriptorStore.findDescriptor(
      clientName,
      label === ANY_LABEL ? null : label,
    );
    const extendedLabel = decodeHex(storedDescriptor?.extendedStructureLabel ?? '');
    sendData([
      MessageCode.STRUCTURE_LABEL,
      ...decodeHex(storedDescriptor?.structureLabel ?? ANY_LABEL),
      ...(extendedLabel.length > 0 ? [extendedLabel.length, ...extendedLabel] : []),
    ]);
  }

  function answerLocalizationLabel() {
    const label = storedDescriptor?.localizationLabel ?? ANY_LABEL;
    sendData([MessageCode.LOCALIZATION_LABEL, ...decodeHex(label)]);
  }

  function answerTransferRequest(data) {
    const status = hasCapacityFor(readUnsigned(data, 1, 4)) ? SUCCESS : OUT_OF_MEMORY;
    sendData([MessageCode.REQUEST_TRANSFER_RESPONSE, status]);
  }

  function receiveTransfer(data) {
    const bytes = data.subarray(1);
    const status = hasCapacityFor(bytes.length) ? SUCCESS : OUT_OF_MEMORY;
    if (status === SUCCESS) transfers.push(bytes);
    sendData([MessageCode.TRANSFER_RESPONSE, status, ...encodeInteger(bytes.length, 4)]);
  }

  /** A transfer is either a whole pool or, after a language change, an update of the stored one. */
  function assemblePool() {
    const parsePool = (bytes) => ({
      bytes,
      descriptor: parseDeviceDescriptor(bytes, getVersion()),
    });
    const transferredBytes = concatBytes(...transfers);
    if (storedDescriptor === null) return parsePool(transferredBytes);
    const parseMergedPool = () => parsePool(concatBytes(storedDescriptor.bytes, transferredBytes));
    try {
      const pool = parsePool(transferredBytes);
      return pool.descriptor.elements.length > 0 ? pool : parseMergedPool();
    } catch {
      return parseMergedPool();
    }
  }

  function loadDevice() {
    if (transfers.length === 0)
      storedDescriptor ??= descriptorStore.findDescriptor(clientName, null);
    const { bytes, descriptor } = assemblePool();
    const device = analyzeDevice(descriptor);
    if (device.sectionCount > MAX_SECTION_COUNT) {
      const message = `sectionCount ${device.sectionCount} exceeds ${MAX_SECTION_COUNT}`;
      throw createDescriptorError('tooManySections', message);
    }
    if (transfers.length > 0) {
      const { structureLabel, extendedStructureLabel, localizationLabel } = descriptor.device;
      storedDescriptor = {
        clientName,
        structureLabel,
        extendedStructureLabel,
        localizationLabel,
        bytes,
      };
      descriptorStore.saveDescriptor(storedDescriptor);
    }
    return device;
  }

  function sendActivationResponse(error) {
    sendData([
      MessageCode.ACTIVATE_RESPONSE,
      error ? ACTIVATION_ERRORS_IN_POOL : SUCCESS,
      ...encodeInteger(error?.details.parentId ?? NULL_OBJECT_ID, 2),
      ...encodeInteger(error?.details.objectId ?? NULL_OBJECT_ID, 2),
      error ? POOL_ERROR_OTHER : SUCCESS,
    ]);
  }

  function handleActivation(data) {
    if (data[1] === DEACTIVATE) {
      sendActivationResponse(null);
      onDeactivated();
      return;
    }
    let device;
    try {
      device = loadDevice();
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      sendActivationResponse(error);
      onRefused(error);
      return;
    } finally {
      transfers = [];
    }
    sendActivationResponse(null);
    onActivated(device, storedDescriptor.structureLabel);
  }

  function deletePool() {
    if (storedDescriptor) descriptorStore.removeDescriptor(storedDescriptor);
    storedDescriptor = null;
    transfers = [];
    sendData([MessageCode.DELETE_RESPONSE, SUCCESS, NOT_AVAILABLE]);
  }

  function refuseDesignatorChange(data) {
    sendData([MessageCode.CHANGE_DESIGNATOR_RESPONSE, data[1], data[2], DESIGNATOR_ERROR_OTHER]);
  }

  /** The handler of each message code. */
  return {
    [MessageCode.REQUEST_STRUCTURE_LABEL]: answerStructureLabel,
    [MessageCode.REQUEST_LOCALIZATION_LABEL]: answerLocalizationLabel,
    [MessageCode.REQUEST_TRANSFER]: answerTransferRequest,
    [MessageCode.TRANSFER]: receiveTransfer,
    [MessageCode.ACTIVATE]: handleActivation,
    [MessageCode.DELETE]: deletePool,
    [MessageCode.CHANGE_DESIGNATOR]: refuseDesignatorChange,
  };
}

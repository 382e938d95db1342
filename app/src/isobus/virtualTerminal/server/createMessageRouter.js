import { GLOBAL_ADDRESS, Pgn } from '../../network/pgn';
import { COMMAND_TABLE } from '../commands/commandTable';
import { FunctionCode } from '../functionCode';
import { createObjectPool } from '../pool/createObjectPool';
import { answerPreferredAssignment } from './answerPreferredAssignment';
import { createMessageQueue } from './createMessageQueue';
import { POOL_OPERATIONS, receivePoolTransfer } from './poolOperations';
import { TECHNICAL_DATA_QUERIES } from './technicalData';

const TRANSFER_REFUSAL_INTERVAL_MS = 1000;
/** A transfer does not show its function code until it ends, so its size has to tell. */
const LONGEST_VERSION_COMMAND_BYTES = 33;
const PROGRESS_STEP_COUNT = 100;

const COMMANDS = {
  ...COMMAND_TABLE,
  [FunctionCode.PREFERRED_ASSIGNMENT]: answerPreferredAssignment,
};

const POOL_INDEPENDENT_COMMANDS = new Set([
  FunctionCode.CONTROL_AUDIO_SIGNAL,
  FunctionCode.SET_AUDIO_VOLUME,
  FunctionCode.DELETE_OBJECT_POOL,
]);

const UNANSWERED_FUNCTIONS = new Set([
  FunctionCode.AUXILIARY_ASSIGNMENT_1,
  FunctionCode.AUXILIARY_INPUT_STATUS_1,
  FunctionCode.AUXILIARY_INPUT_MAINTENANCE,
  FunctionCode.AUXILIARY_ASSIGNMENT_2,
  FunctionCode.AUXILIARY_INPUT_ENABLE,
  FunctionCode.AUXILIARY_INPUT_STATUS_2,
  FunctionCode.UNSUPPORTED_FUNCTION,
]);

/** The lowest function codes are a client's responses to the VT's own activation messages. */
const isUnanswered = (functionCode) =>
  functionCode <= FunctionCode.VT_AUDIO_SIGNAL_TERMINATION ||
  UNANSWERED_FUNCTIONS.has(functionCode);

/** Passes each message from a client to its handler, in order, and sends the response. */
export function createMessageRouter(terminal) {
  const { clock, network, controlFunction, workingSets } = terminal;
  const emptyPool = createObjectPool({ clock, objects: new Map(), workingSetId: null });
  const nextRefusalMsByAddress = new Map();

  const sendRefusal = (dst) =>
    controlFunction.sendNegativeAcknowledgement({ pgn: Pgn.ECU_TO_VT, dst });

  /** Returns the session of a master or member, and counts the message as a sign of activity. */
  function findActiveSession(sourceName) {
    const workingSet =
      workingSets.get(sourceName) ?? workingSets.get(network.getWorkingSetMaster(sourceName));
    if (!workingSets.isConnected(workingSet)) return undefined;
    if (workingSet.name === sourceName) workingSet.lastSeenMs = clock.getMonotonicMs();
    return workingSet;
  }

  function showUploadProgress(workingSet, pendingByteCount, pendingTotalByteCount) {
    if (workingSet.pool) return;
    const { transferByteCount, announcedByteCount } = workingSet;
    const totalByteCount = Math.max(announcedByteCount, transferByteCount + pendingTotalByteCount);
    const stepCount = Math.floor(
      (PROGRESS_STEP_COUNT * (transferByteCount + pendingByteCount)) / totalByteCount,
    );
    workingSets.update(workingSet, {
      state: 'loading',
      error: null,
      uploadProgress: stepCount / PROGRESS_STEP_COUNT,
    });
  }

  /** Holds back the working set's later messages until the operation has its response. */
  function startOperation(workingSet, { src, data }, { busyBits, prepare, complete, fail }) {
    const request = { terminal, workingSet, name: workingSet.name, data };
    const operation = { busyBits, functionCode: data[0] };
    workingSets.update(workingSet, { operation });

    const finishWith = (createResponse) => (outcome) => {
      if (workingSet.operation !== operation) return;
      terminal.runAction(() => {
        workingSets.update(workingSet, { operation: null });
        terminal.sendMessage(src, createResponse(request, outcome));
      });
      workingSet.messageQueue.processMessages();
    };
    prepare(request).then(finishWith(complete), finishWith(fail));
  }

  function handleSessionMessage(workingSet, message) {
    const { src, data } = message;
    const functionCode = data[0];
    const executeCommand = COMMANDS[functionCode];
    if (executeCommand) {
      // Without a pool, a command finds no object in the empty one and gives its usual error.
      const needsEmptyPool = !workingSet.pool && !POOL_INDEPENDENT_COMMANDS.has(functionCode);
      const target = needsEmptyPool ? { ...workingSet, pool: emptyPool } : workingSet;
      terminal.sendMessage(src, executeCommand(target, data, terminal));
    } else if (functionCode === FunctionCode.OBJECT_POOL_TRANSFER) {
      receivePoolTransfer(workingSet, data);
      showUploadProgress(workingSet, 0, 0);
    } else if (functionCode in POOL_OPERATIONS) {
      startOperation(workingSet, message, POOL_OPERATIONS[functionCode]);
    } else {
      terminal.sendMessage(src, [FunctionCode.UNSUPPORTED_FUNCTION, functionCode]);
    }
  }

  function queueSessionMessage(workingSet, message) {
    workingSet.messageQueue ??= createMessageQueue(terminal, {
      handleMessage: (queuedMessage) => handleSessionMessage(workingSet, queuedMessage),
      isBlocked: () => workingSet.operation !== null,
    });
    workingSet.messageQueue.addMessage(message);
  }

  return {
    receiveMessage(message) {
      const { pgn, src, dst, sourceName, data } = message;
      if (pgn !== Pgn.ECU_TO_VT || dst === GLOBAL_ADDRESS) return;
      const functionCode = data[0];
      const workingSet = findActiveSession(sourceName);
      const answerQuery = TECHNICAL_DATA_QUERIES[functionCode];
      if (answerQuery) {
        terminal.sendMessage(src, [functionCode, ...answerQuery(data, workingSet)]);
      } else if (functionCode === FunctionCode.WORKING_SET_MAINTENANCE) {
        if (!workingSets.receiveMaintenance(sourceName, data)) sendRefusal(src);
      } else if (!isUnanswered(functionCode)) {
        if (workingSet) queueSessionMessage(workingSet, message);
        else sendRefusal(src);
      }
    },

    receiveTransferProgress({ pgn, sourceName, receivedBytes, totalBytes }) {
      if (pgn !== Pgn.ECU_TO_VT) return;
      const workingSet = findActiveSession(sourceName);
      if (workingSet) {
        if (totalBytes > LONGEST_VERSION_COMMAND_BYTES)
          showUploadProgress(workingSet, receivedBytes, totalBytes);
        return;
      }
      // Refusing now spares an unknown client an upload that can take minutes.
      const address = network.getAddress(sourceName);
      const nowMs = clock.getMonotonicMs();
      if (nowMs < nextRefusalMsByAddress.get(address)) return;
      nextRefusalMsByAddress.set(address, nowMs + TRANSFER_REFUSAL_INTERVAL_MS);
      sendRefusal(address);
    },
  };
}

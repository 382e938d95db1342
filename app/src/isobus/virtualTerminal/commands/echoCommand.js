import { FRAME_BYTE_COUNT, NOT_AVAILABLE } from '../../network/frameData';

/**
 * Creates a handler with the usual response: the command's first `echoedByteCount` bytes, then
 * the error bits that `executeCommand(workingSet, data, terminal)` returns.
 */
export function echoCommand(echoedByteCount, executeCommand) {
  return (workingSet, data, terminal) => {
    const response = data.slice(0, FRAME_BYTE_COUNT).fill(NOT_AVAILABLE, echoedByteCount);
    response[echoedByteCount] = executeCommand(workingSet, data, terminal);
    return response;
  };
}

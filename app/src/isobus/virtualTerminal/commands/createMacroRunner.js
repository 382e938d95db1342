import { FRAME_BYTE_COUNT, NOT_AVAILABLE, padFrameData } from '../../network/frameData';
import { MAX_MACRO_COMMAND_COUNT, MAX_MACRO_DEPTH, MAX_MACRO_DURATION_MS } from '../capabilities';
import { FunctionCode } from '../functionCode';
import { readUint16 } from '../messageBytes';
import { ObjectType } from '../objects/objectType';
import { COMMAND_TABLE } from './commandTable';
import { getGraphicsCommandLength } from './graphicsCommands';
import { CHILD_POSITION_BYTE_COUNT } from './layoutCommands';
import { STRING_VALUE_OFFSET } from './valueCommands';

const FORBIDDEN_COMMANDS = [
  FunctionCode.DELETE_OBJECT_POOL,
  FunctionCode.SELECT_ACTIVE_WORKING_SET,
];

function getCommandLength(bytes, offset) {
  switch (bytes[offset]) {
    case FunctionCode.CHANGE_STRING_VALUE:
      return STRING_VALUE_OFFSET + readUint16(bytes, offset + 3);
    case FunctionCode.CHANGE_CHILD_POSITION:
      return CHILD_POSITION_BYTE_COUNT;
    case FunctionCode.GRAPHICS_CONTEXT:
      return getGraphicsCommandLength(bytes, offset);
    default:
      return FRAME_BYTE_COUNT;
  }
}

/** Limits the macro work that follows from one message or operator action, until `reset`. */
export function createMacroBudget(clock) {
  let commandCount = 0;
  let startMs = 0;
  return {
    reset() {
      commandCount = 0;
    },
    /** Returns whether one more command may run. */
    consumeCommandBudget() {
      const nowMs = clock.getMonotonicMs();
      if (commandCount++ === 0) startMs = nowMs;
      return commandCount <= MAX_MACRO_COMMAND_COUNT && nowMs - startMs <= MAX_MACRO_DURATION_MS;
    },
  };
}

/** Runs one working set's macros, within the nesting limit and the terminal's command budget. */
export function createMacroRunner(workingSet, terminal) {
  let depth = 0;

  function runCommands(commands) {
    let offset = 0;
    while (offset < commands.length) {
      const functionCode = commands[offset];
      const executeCommand = COMMAND_TABLE[functionCode];
      if (!executeCommand || FORBIDDEN_COMMANDS.includes(functionCode)) return false;
      if (!terminal.macroBudget.consumeCommandBudget()) return false;
      const endOffset = offset + getCommandLength(commands, offset);
      const command = commands.subarray(offset, endOffset);
      executeCommand(
        workingSet,
        command.length < FRAME_BYTE_COUNT ? padFrameData(command) : command,
        terminal,
      );
      // Some tools pad a short command to a full frame, and others do not.
      offset = endOffset;
      while (commands[offset] === NOT_AVAILABLE) offset++;
    }
    return true;
  }

  /** Returns whether the macro ran to its end. */
  function runMacro(macroId) {
    const macro = workingSet.pool?.getObjectOfType(macroId, ObjectType.MACRO);
    if (!macro || depth >= MAX_MACRO_DEPTH) return false;
    depth++;
    const isComplete = runCommands(macro.commands);
    depth--;
    return isComplete;
  }

  function runEvent(objectId, event) {
    const macros = workingSet.pool?.getObject(objectId)?.macros;
    if (!macros) return;
    for (let index = 0; index < macros.length; index++) {
      if (macros[index].event === event) runMacro(macros[index].macroId);
    }
  }

  return { runMacro, runEvent };
}

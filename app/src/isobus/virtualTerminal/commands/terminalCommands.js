import { FunctionCode } from '../functionCode';
import { readUint16 } from '../messageBytes';
import { ObjectType } from '../objects/objectType';
import { echoCommand } from './echoCommand';
import { INVALID_OBJECT, NO_ERROR, OTHER_ERROR } from './errorBits';

const AUDIO_BUSY = 0x01;
const MAX_VOLUME_PCT = 100;
const MacroError = { NOT_A_MACRO: 0x02, OTHER: 0x04 };

function controlAudioSignal(workingSet, data, { audio }) {
  const isAccepted = audio.playSignal(workingSet, {
    repetitionCount: data[1],
    frequencyHz: readUint16(data, 2),
    onTimeMs: readUint16(data, 4),
    offTimeMs: readUint16(data, 6),
  });
  return isAccepted ? NO_ERROR : AUDIO_BUSY;
}

function setAudioVolume(workingSet, data) {
  if (data[1] > MAX_VOLUME_PCT) return OTHER_ERROR;
  workingSet.volume = data[1] / MAX_VOLUME_PCT;
  return NO_ERROR;
}

function deleteObjectPool(workingSet, data, { workingSets }) {
  workingSets.deletePool(workingSet);
  return NO_ERROR;
}

function identifyTerminal(workingSet, data, { display }) {
  display.showIdentification();
  return [data[0]];
}

function executeMacro({ pool, macros }, macroId) {
  const macro = pool.getObject(macroId);
  if (!macro) return INVALID_OBJECT;
  if (macro.type !== ObjectType.MACRO) return MacroError.NOT_A_MACRO;
  return macros.runMacro(macroId) ? NO_ERROR : MacroError.OTHER;
}

export const TERMINAL_COMMANDS = {
  [FunctionCode.CONTROL_AUDIO_SIGNAL]: echoCommand(1, controlAudioSignal),
  [FunctionCode.SET_AUDIO_VOLUME]: echoCommand(1, setAudioVolume),
  [FunctionCode.DELETE_OBJECT_POOL]: echoCommand(1, deleteObjectPool),
  [FunctionCode.IDENTIFY_VT]: identifyTerminal,
  [FunctionCode.EXECUTE_MACRO]: echoCommand(2, (workingSet, data) =>
    executeMacro(workingSet, data[1]),
  ),
  [FunctionCode.EXECUTE_EXTENDED_MACRO]: echoCommand(3, (workingSet, data) =>
    executeMacro(workingSet, readUint16(data, 1)),
  ),
};

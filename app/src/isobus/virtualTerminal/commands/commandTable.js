import { ATTRIBUTE_COMMANDS } from './attributeCommands';
import { GRAPHICS_COMMANDS } from './graphicsCommands';
import { INPUT_COMMANDS } from './inputCommands';
import { LAYOUT_COMMANDS } from './layoutCommands';
import { MASK_COMMANDS } from './maskCommands';
import { TERMINAL_COMMANDS } from './terminalCommands';
import { VALUE_COMMANDS } from './valueCommands';

/**
 * The 33 commands by function code. A handler takes `(workingSet, data, terminal)`, where `data`
 * holds at least a full frame, applies the command and returns the response.
 */
export const COMMAND_TABLE = {
  ...ATTRIBUTE_COMMANDS,
  ...GRAPHICS_COMMANDS,
  ...INPUT_COMMANDS,
  ...LAYOUT_COMMANDS,
  ...MASK_COMMANDS,
  ...TERMINAL_COMMANDS,
  ...VALUE_COMMANDS,
};

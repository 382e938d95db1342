import { FunctionCode as NameFunctionCode } from '../../network/isoName';
import { Pgn } from '../../network/pgn';
import { createMacroBudget } from '../commands/createMacroRunner';
import { FunctionCode } from '../functionCode';
import { toUint16Bytes } from '../messageBytes';
import { MacroEvent, NULL_OBJECT_ID } from '../objects/objectType';
import { resolveExternalObject } from '../pool/resolveExternalObject';
import { advanceAnimation } from './advanceAnimation';
import { createAlarms } from './createAlarms';
import { createAudio } from './createAudio';
import { createDisplay } from './createDisplay';
import { createInputs } from './createInputs';
import { createKeys } from './createKeys';
import { createMaskLock } from './createMaskLock';
import { createMessageRouter } from './createMessageRouter';
import { createStatusBroadcast } from './createStatusBroadcast';
import { createWorkingSets } from './createWorkingSets';
import { describeTerminal } from './describeTerminal';

const PREFERRED_ADDRESS = 38;
const MESSAGE_PRIORITY = 5;
const SESSION_CHECK_INTERVAL_MS = 250;

/** Creates the parts of the terminal, which reach each other through the returned object. */
function createTerminal({ onChange, ...dependencies }) {
  const { clock, network } = dependencies;
  const controlFunction = network.addTerminalFunction({
    functionCode: NameFunctionCode.VIRTUAL_TERMINAL,
    preferredAddress: PREFERRED_ADDRESS,
  });
  let hasChanged = false;
  let isInAction = false;

  function sendMessage(dst, data) {
    controlFunction.sendMessage({ pgn: Pgn.VT_TO_ECU, dst, data, priority: MESSAGE_PRIORITY });
  }

  /** Runs one message, timer or operator action, then updates the display and publishes once. */
  function runAction(action, argument) {
    if (isInAction) return action(argument);
    isInAction = true;
    terminal.macroBudget.reset();
    try {
      const result = action(argument);
      terminal.display.refresh();
      return result;
    } finally {
      isInAction = false;
      if (hasChanged) {
        hasChanged = false;
        terminal.status.sendIfChanged();
        onChange(describeTerminal(terminal));
      }
    }
  }

  const terminal = {
    ...dependencies,
    controlFunction,
    runAction,
    sendMessage,
    macroBudget: createMacroBudget(clock),
    sendToWorkingSet: (workingSet, data) => sendMessage(network.getAddress(workingSet.name), data),
    markChanged() {
      hasChanged = true;
    },
  };
  return Object.assign(terminal, {
    workingSets: createWorkingSets(terminal),
    display: createDisplay(terminal),
    alarms: createAlarms(terminal),
    audio: createAudio(terminal),
    inputs: createInputs(terminal),
    keys: createKeys(terminal),
    maskLock: createMaskLock(terminal),
    status: createStatusBroadcast(terminal),
  });
}

function createOperatorActions(terminal) {
  const { workingSets, display, inputs, keys, runAction } = terminal;
  const createAction = (action) => (argument) => runAction(action, argument);
  /** Takes a NAME in place of the session, and does nothing while that working set has no pool. */
  const createPoolAction =
    (action) =>
    (name, ...values) => {
      const workingSet = workingSets.get(name);
      if (workingSet?.pool) runAction(() => action(workingSet, ...values));
    };

  function sendUserLayoutVisibility(workingSet, objectId, isShown) {
    terminal.sendToWorkingSet(workingSet, [
      FunctionCode.VT_USER_LAYOUT_HIDE_SHOW,
      ...toUint16Bytes(objectId),
      Number(isShown),
      ...toUint16Bytes(NULL_OBJECT_ID),
      0,
    ]);
    workingSet.macros.runEvent(objectId, isShown ? MacroEvent.SHOW : MacroEvent.HIDE);
  }

  return {
    selectWorkingSet: createAction(
      (name) => workingSets.get(name) && display.selectWorkingSet(workingSets.get(name)),
    ),
    dismissWorkingSet: createAction(workingSets.dismiss),
    pressKey: createPoolAction(keys.pressKey),
    releaseKey: createPoolAction(keys.releaseKey),
    abortKey: createPoolAction(keys.abortKey),
    sendPointingEvent: createPoolAction(keys.sendPointingEvent),
    releaseAllKeys: createAction(keys.releaseAllKeys),
    acknowledgeAlarm: createAction(keys.acknowledgeAlarm),
    openInput: createPoolAction(inputs.openInput),
    previewNumericValue: createAction(inputs.previewNumericValue),
    commitNumericValue: createAction(inputs.commitNumericValue),
    commitStringValue: createAction(inputs.commitStringValue),
    cancelInput: createAction(inputs.cancelInput),
    advanceAnimation: createPoolAction(advanceAnimation),
    /** Takes `(name, objectId, isShown)` for a window mask or key group. */
    setUserLayoutObjectShown: createPoolAction(sendUserLayoutVisibility),
  };
}

/**
 * Creates a version 5 Virtual Terminal on `network`. The options are `clock`, `network`, `sound`,
 * `versionStore`, `onChange(state)` and `onWorkingSetLost({name, label, reason})`.
 */
export function createVirtualTerminalServer(options) {
  const terminal = createTerminal(options);
  const { clock, controlFunction, runAction, workingSets, status } = terminal;
  const router = createMessageRouter(terminal);
  let sessionTimer = null;

  function start() {
    status.start();
    sessionTimer ??= clock.setInterval(
      () => runAction(workingSets.expireSilentSessions),
      SESSION_CHECK_INTERVAL_MS,
    );
  }

  function stop() {
    status.stop();
    if (sessionTimer !== null) clock.clearInterval(sessionTimer);
    sessionTimer = null;
    runAction(workingSets.loseAllSessions);
  }

  controlFunction.events.on('claimed', start);
  controlFunction.events.on('released', stop);
  controlFunction.events.on('message', (message) => runAction(router.receiveMessage, message));
  controlFunction.events.on('transferProgress', (progress) =>
    runAction(router.receiveTransferProgress, progress),
  );

  const getPool = (name) => workingSets.get(name)?.pool?.view ?? null;

  return {
    ...createOperatorActions(terminal),
    controlFunction,
    getPool,
    getState: () => describeTerminal(terminal),
    resolveExternalObject: (name, pointer) => resolveExternalObject(getPool, name, pointer),
    dispose() {
      stop();
      terminal.display.dispose();
    },
  };
}

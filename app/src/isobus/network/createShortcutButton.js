import { createDeadline } from './createDeadline';
import { FRAME_BYTE_COUNT, padFrameData } from './frameData';
import { FunctionCode } from './isoName';
import { GLOBAL_ADDRESS, Pgn } from './pgn';

const PREFERRED_ADDRESS = 246;
const PRIORITY = 3;
const REPEAT_INTERVAL_MS = 1000;
const SENDER_TIMEOUT_MS = 3000;
const TRANSITION_COUNT_INDEX = 6;
const STATE_INDEX = 7;
const STATE_MASK = 0b11;
const SwitchState = { STOP: 0, PERMIT: 1 };

/** Creates the ISOBUS shortcut button (ISB): sends this terminal's state and follows the others'. */
export function createShortcutButton({ clock, network, onRemoteStop, onRemoteStateChange }) {
  const controlFunction = network.addTerminalFunction({
    functionCode: FunctionCode.OPERATOR_CONTROLS,
    preferredAddress: PREFERRED_ADDRESS,
  });
  const repeatDeadline = createDeadline(clock, sendState);
  const remoteButtons = new Map();
  let isPressed = false;
  let transitionCount = 0;

  function sendState() {
    if (controlFunction.getAddress() === null) return;
    const data = padFrameData([]);
    data[TRANSITION_COUNT_INDEX] = transitionCount;
    data[STATE_INDEX] = ~STATE_MASK | (isPressed ? SwitchState.STOP : SwitchState.PERMIT);
    controlFunction.sendMessage({
      pgn: Pgn.SHORTCUT_BUTTON,
      dst: GLOBAL_ADDRESS,
      priority: PRIORITY,
      data,
    });
    repeatDeadline.restart(REPEAT_INTERVAL_MS);
  }

  function publishRemoteState() {
    onRemoteStateChange(Array.from(remoteButtons.values()).some((button) => button.isPressed));
  }

  function removeRemoteButton(address) {
    remoteButtons.get(address).deadline.cancel();
    remoteButtons.delete(address);
    publishRemoteState();
  }

  function receiveRemoteState({ src, data }) {
    if (data.length < FRAME_BYTE_COUNT) return;
    const previous = remoteButtons.get(src);
    const button = {
      isPressed: (data[STATE_INDEX] & STATE_MASK) === SwitchState.STOP,
      transitionCount: data[TRANSITION_COUNT_INDEX],
      deadline: previous?.deadline ?? createDeadline(clock, () => removeRemoteButton(src)),
    };
    button.deadline.restart(SENDER_TIMEOUT_MS);
    remoteButtons.set(src, button);
    publishRemoteState();
    // A count that changed while the state stayed "permit" means that a stop frame was lost.
    const isStopMissed =
      previous?.isPressed === false && previous.transitionCount !== button.transitionCount;
    if ((button.isPressed && !previous?.isPressed) || isStopMissed) onRemoteStop();
  }

  network.addFrameListener(Pgn.SHORTCUT_BUTTON, receiveRemoteState);
  controlFunction.events.on('claimed', sendState);
  controlFunction.events.on('released', () => {
    repeatDeadline.cancel();
    Array.from(remoteButtons.keys()).forEach(removeRemoteButton);
  });

  return {
    setPressed(isNowPressed) {
      if (isNowPressed === isPressed) return;
      isPressed = isNowPressed;
      if (isPressed) transitionCount = (transitionCount + 1) % 256;
      sendState();
    },
  };
}

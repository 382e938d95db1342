import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import { createNetwork } from '../../isobus/network/createNetwork';
import { createShortcutButton } from '../../isobus/network/createShortcutButton';
import { encodeLanguageCommand } from '../../isobus/network/languageCommand';
import { GLOBAL_ADDRESS, Pgn } from '../../isobus/network/pgn';
import { createTerminalIdentity } from './createTerminalIdentity';

/**
 * Runs the ISOBUS network over the gateway link, with the shortcut button and the language
 * command. Events: `stop` ({isRemote}), `protocolError` ({code, sourceName, message}) and
 * `exception` (what a message handler threw).
 */
export function createBusService({ clock, createId, recordStore, gateway, settings }) {
  const identity = createTerminalIdentity({ recordStore, createId });
  const events = new EventEmitter();
  const store = createStore(() => ({ isStopActive: false, isRemoteStopActive: false }));
  const languageSenders = [];

  const network = createNetwork({
    clock,
    sendFrame: gateway.sendCanFrame,
    onProtocolError: (error) => events.emit('protocolError', error),
    onException: (error) => events.emit('exception', error),
    getIdentityNumber: identity.getIdentityNumber,
  });

  const shortcutButton = createShortcutButton({
    clock,
    network,
    onRemoteStop: () => events.emit('stop', { isRemote: true }),
    onRemoteStateChange(isRemoteStopActive) {
      if (isRemoteStopActive !== store.getState().isRemoteStopActive) {
        store.setState({ isRemoteStopActive });
      }
    },
  });

  gateway.events.on('can', network.receiveFrame);
  gateway.events.on('linkUp', network.start);
  // Not on linkDown: its listeners still need their addresses to command the sections off.
  gateway.events.on('linkClosed', network.stop);

  const unsubscribeFromSettings = settings.store.subscribe((current, previous) => {
    if (current.language === previous.language && current.units === previous.units) return;
    languageSenders.forEach((sendLanguageCommand) => sendLanguageCommand());
  });

  /** Makes a server send the language command at start-up, on request and when Settings change. */
  function attachLanguageCommand(controlFunction) {
    function sendLanguageCommand() {
      const data = encodeLanguageCommand(settings.store.getState());
      controlFunction.sendMessage({ pgn: Pgn.LANGUAGE_COMMAND, dst: GLOBAL_ADDRESS, data });
    }
    controlFunction.addRequestHandler(Pgn.LANGUAGE_COMMAND, sendLanguageCommand);
    controlFunction.events.on('claimed', sendLanguageCommand);
    languageSenders.push(sendLanguageCommand);
  }

  return {
    store,
    events,
    network,
    attachLanguageCommand,
    load: identity.load,
    pressStop() {
      shortcutButton.setPressed(true);
      store.setState({ isStopActive: true });
      events.emit('stop', { isRemote: false });
    },
    releaseStop() {
      shortcutButton.setPressed(false);
      store.setState({ isStopActive: false });
    },
    dispose() {
      unsubscribeFromSettings();
      network.stop();
    },
  };
}

import { createStore } from 'zustand/vanilla';

import { MAX_STORED_VERSION_COUNT } from '../../isobus/virtualTerminal/capabilities';
import { createVirtualTerminalServer } from '../../isobus/virtualTerminal/server/createVirtualTerminalServer';
import { createObjectPoolRepository } from '../../storage/objectPoolRepository';
import { reuseIfEqual } from '../reuseIfEqual';

/** Keeps the reference of each part that is unchanged, so that its subscribers do not render. */
function shareUnchangedParts(previous, next) {
  const workingSets = next.workingSets.map((workingSet, index) =>
    reuseIfEqual(previous.workingSets[index], workingSet),
  );
  const parts = Object.entries({ ...next, workingSets }).map(([key, part]) => [
    key,
    reuseIfEqual(previous[key], part),
  ]);
  return reuseIfEqual(previous, Object.fromEntries(parts));
}

/** Runs the Virtual Terminal on the bus. Pools stay outside the store; read them with `getPool`. */
export function createVirtualTerminalService({
  clock,
  bus,
  gateway,
  fileStore,
  sound,
  appState,
  notices,
}) {
  let findImplementLabel = () => null;
  const { controlFunction, getState, dispose, ...terminal } = createVirtualTerminalServer({
    clock,
    sound,
    network: bus.network,
    versionStore: createObjectPoolRepository({
      fileStore,
      maxVersionCount: MAX_STORED_VERSION_COUNT,
    }),
    onChange: (state) => store.setState(shareUnchangedParts(store.getState(), state), true),
    onWorkingSetLost({ name, label: designatorText, reason }) {
      // "Gateway lost" already covers every implement at once.
      if (reason === 'linkLost') return;
      const label = findImplementLabel(name) || designatorText;
      const code = label ? 'virtualTerminal.implementLost' : 'virtualTerminal.unnamedImplementLost';
      notices.showNotice({ code, details: { label }, tone: 'warning' });
    },
  });
  const store = createStore(getState);

  bus.attachLanguageCommand(controlFunction);
  // A held key may be moving a boom, so it never outlasts the operator's view of the machine.
  gateway.events.on('linkDown', terminal.releaseAllKeys);
  bus.events.on('stop', terminal.releaseAllKeys);
  const unsubscribeFromAppState = appState.subscribe((state) => {
    if (state !== 'active') terminal.releaseAllKeys();
  });

  return {
    ...terminal,
    store,

    /** Registers `lookUpLabel(name)`, which returns what the operator calls an implement. */
    setLabelLookup(lookUpLabel) {
      findImplementLabel = lookUpLabel;
    },

    /** Tells the terminal whether a screen shows it. */
    setVisible(isVisible) {
      if (isVisible) return;
      terminal.releaseAllKeys();
      terminal.cancelInput();
    },

    dispose() {
      unsubscribeFromAppState();
      dispose();
    },
  };
}

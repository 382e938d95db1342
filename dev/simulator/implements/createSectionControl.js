/** Decides who may switch an implement's sections: the TC, the operator at its panel, or nobody. */
export function createSectionControl(applicator) {
  let isRequested = false;
  let isManual = false;
  let isStopped = false;

  const isAutomatic = () => isRequested && !isManual;

  return {
    isAutomatic,
    isManual: () => isManual,

    /** The TC asks for, or gives up, automatic control. */
    setRequested(nextIsRequested) {
      isRequested = nextIsRequested;
    },

    /** The operator takes over at the implement's own panel, or hands control back. */
    setManual(nextIsManual) {
      isManual = nextIsManual;
    },

    /** The ISOBUS shortcut button closes every valve; releasing it opens none. */
    setStopped(nextIsStopped) {
      isStopped = nextIsStopped;
      if (isStopped) applicator.closeAllSections();
    },

    applySetpoints(firstIndex, values) {
      if (isAutomatic() && !isStopped) applicator.valves.commandSections(firstIndex, values);
    },

    /** Switches sections from the implement's own panel, which selects manual mode. */
    switchManually(firstIndex, values) {
      isManual = true;
      if (!isStopped) applicator.valves.commandSections(firstIndex, values);
    },

    /** Without a TC the valves close, unless the operator controls them. */
    handleDisconnect() {
      isRequested = false;
      if (!isManual) applicator.closeAllSections();
    },
  };
}

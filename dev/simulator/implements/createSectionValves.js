/**
 * Creates section valves that follow their commands after an on delay or an off delay. A command
 * that takes effect first cancels the earlier ones. `onSwitch(states)` receives a new array.
 */
export function createSectionValves({ clock, sectionCount, onDelayS, offDelayS, onSwitch }) {
  const commandedStates = new Uint8Array(sectionCount);
  const appliedSequenceNumbers = new Float64Array(sectionCount);
  const timers = new Set();
  let states = new Uint8Array(sectionCount);
  let sequenceNumber = 0;

  function scheduleSwitch(indexes, state) {
    if (indexes.length === 0) return;
    const ownNumber = ++sequenceNumber;
    const timer = clock.setTimeout(
      () => {
        timers.delete(timer);
        const nextStates = states.slice();
        for (const index of indexes.filter((item) => appliedSequenceNumbers[item] < ownNumber)) {
          appliedSequenceNumbers[index] = ownNumber;
          nextStates[index] = state;
        }
        if (nextStates.every((nextState, index) => nextState === states[index])) return;
        states = nextStates;
        onSwitch(states);
      },
      1000 * (state ? onDelayS : offDelayS),
    );
    timers.add(timer);
  }

  return {
    getStates: () => states,
    getCommandedStates: () => commandedStates,

    /** Commands the sections from `firstIndex`; a value other than 0 and 1 means no change. */
    commandSections(firstIndex, values) {
      const changedIndexes = [[], []];
      values.forEach((value, offset) => {
        const index = firstIndex + offset;
        if (value > 1 || commandedStates[index] === value) return;
        commandedStates[index] = value;
        changedIndexes[value].push(index);
      });
      changedIndexes.forEach(scheduleSwitch);
    },

    dispose: () => timers.forEach((timer) => clock.clearTimeout(timer)),
  };
}

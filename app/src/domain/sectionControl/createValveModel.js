/** Estimates the states of sections that do not report them: the commands, after the delays. */
export function createValveModel(sectionCount) {
  const estimatedStates = new Uint8Array(sectionCount);
  const previousCommands = new Uint8Array(sectionCount);
  const dueTimesMs = new Float64Array(sectionCount);

  return {
    /** Returns the estimated states in an array that the next call overwrites. */
    updateStates(commandedStates, nowMs, { onDelayS, offDelayS }) {
      for (let index = 0; index < sectionCount; index += 1) {
        const command = commandedStates[index];
        if (command !== previousCommands[index]) {
          previousCommands[index] = command;
          dueTimesMs[index] = nowMs + 1000 * (command === 1 ? onDelayS : offDelayS);
        }
        if (nowMs >= dueTimesMs[index]) estimatedStates[index] = command;
      }
      return estimatedStates;
    },
  };
}

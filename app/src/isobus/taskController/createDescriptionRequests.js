/** A controller drops the requests that overflow its receive buffer. */
const MAX_OUTSTANDING_REQUEST_COUNT = 16;

/**
 * Creates the requests for the `variables` that describe a device's geometry and delays. Each
 * answer releases the next request.
 */
export function createDescriptionRequests({ variables, requestValue }) {
  const unansweredVariables = new Set(variables);
  const refusedVariables = new Set();
  let queue = [];

  const isMissing = (variable) =>
    unansweredVariables.has(variable) ||
    (variable.value === null && !refusedVariables.has(variable));

  function sendRequests(requestCount) {
    queue = queue.filter(isMissing);
    queue.splice(0, requestCount).forEach(requestValue);
  }

  function recordAnswer(variable) {
    if (unansweredVariables.delete(variable)) sendRequests(1);
  }

  return {
    recordAnswer,
    countUnanswered: () => unansweredVariables.size,

    recordRefusal(variable) {
      refusedVariables.add(variable);
      recordAnswer(variable);
    },

    /** Requests the next variables that are unanswered or still have no usable value. */
    requestMissingValues() {
      if (!queue.some(isMissing)) queue = [...variables];
      sendRequests(MAX_OUTSTANDING_REQUEST_COUNT);
    },
  };
}

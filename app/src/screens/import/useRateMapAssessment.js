import { useEffect, useState } from 'react';

import { useServices } from '../../stores/servicesContext';

/**
 * Returns the range of `rateMap` and, with a `boundary`, the product that it needs there; null
 * while that is being computed.
 */
export function useRateMapAssessment({ rateMap, boundary, defaultRate }) {
  const { importer, notices } = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!rateMap) return undefined;
    const controller = new AbortController();
    importer.assessRateMap({ rateMap, boundary, defaultRate }, controller.signal).then(
      (assessment) => !controller.signal.aborted && setResult({ rateMap, boundary, assessment }),
      (error) => !controller.signal.aborted && notices.showError(error),
    );
    return () => controller.abort();
  }, [importer, notices, rateMap, boundary, defaultRate]);

  return result && result.rateMap === rateMap && result.boundary === boundary
    ? result.assessment
    : null;
}

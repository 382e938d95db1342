import { useEffect, useState } from 'react';

import { useServices } from '../../stores/servicesContext';
import { useAppTheme } from '../../theme/theme';

const NOT_LOADED = { taskCoverage: null, layers: [] };

/** Opens a task's coverage and returns `{taskCoverage, layers}`; empty until it has loaded. */
export function useTaskCoverage(taskId) {
  const { coverage, notices } = useServices();
  const [loaded, setLoaded] = useState(NOT_LOADED);

  useEffect(() => {
    if (!taskId) return undefined;
    let isCurrent = true;
    let unsubscribe;

    function watchLayers(taskCoverage) {
      if (!isCurrent) return;
      const publishLayers = () => setLoaded({ taskCoverage, layers: taskCoverage.layers });
      taskCoverage.events.on('layersChanged', publishLayers);
      unsubscribe = () => taskCoverage.events.off('layersChanged', publishLayers);
      publishLayers();
    }

    coverage.openTaskCoverage(taskId).then(watchLayers, notices.showError);
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [coverage, notices, taskId]);

  return taskId && loaded.taskCoverage?.taskId === taskId ? loaded : NOT_LOADED;
}

/** Returns `getColor(layerIndex)`, the color in which a task's coverage layer is drawn. */
export function useCoverageColors() {
  const { coverage } = useAppTheme().colors;
  return (layerIndex) => coverage[layerIndex % coverage.length];
}

import { useLayoutEffect, useState } from 'react';

import { updateScene } from './updateScene';

const ZOOM_SETTLE_DELAY_MS = 120;

/** Returns the scene for the camera, rendering only when the layers need a new layout. */
export function useScene(camera) {
  const [scene, setScene] = useState(null);

  useLayoutEffect(() => {
    let currentScene = null;
    let settleTimer;

    function refreshScene(options) {
      const nextScene = updateScene(currentScene, camera.getView(), options);
      if (nextScene === currentScene) return;
      currentScene = nextScene;
      setScene(nextScene);
    }

    refreshScene();
    const unsubscribe = camera.subscribe((view, previousView) => {
      refreshScene();
      if (view.zoom === previousView.zoom) return;
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => refreshScene({ isSettled: true }), ZOOM_SETTLE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(settleTimer);
    };
  }, [camera]);

  return scene;
}

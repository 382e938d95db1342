import { useLayoutEffect, useState } from 'react';

import { updateScene } from './updateScene';

const ZOOM_DEBOUNCE_MS = 120;

/** Returns the scene for the camera, rendering only when the layers need a new layout. */
export function useScene(camera) {
  const [scene, setScene] = useState(null);

  useLayoutEffect(() => {
    let currentScene = null;
    let debounceTimer;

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
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => refreshScene({ isSettled: true }), ZOOM_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(debounceTimer);
    };
  }, [camera]);

  return scene;
}

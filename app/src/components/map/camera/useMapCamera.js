import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useServices } from '../../../stores/servicesContext';
import { createMachineFollower } from './createMachineFollower';
import { clampZoom, createMapCamera } from './createMapCamera';
import { usePoseStore } from './usePoseStore';

const CENTER_ZOOM = 16.5;
const ZOOM_DURATION_MS = 180;
const VIEWPORT_REPORT_DELAY_MS = 150;

function useAnimatedZoom(camera) {
  const [zoomValue] = useState(() => new Animated.Value(0));
  const targetZoomRef = useRef(null);

  useEffect(() => {
    const listenerId = zoomValue.addListener(({ value }) => camera.setZoom(value));
    return () => {
      zoomValue.stopAnimation();
      zoomValue.removeListener(listenerId);
    };
  }, [camera, zoomValue]);

  return function zoomBy(levelCount) {
    // Quick repeated taps add up from where the running animation would have ended.
    const toValue = clampZoom((targetZoomRef.current ?? camera.getView().zoom) + levelCount);
    zoomValue.setValue(camera.getView().zoom);
    targetZoomRef.current = toValue;
    Animated.timing(zoomValue, {
      toValue,
      duration: ZOOM_DURATION_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: false,
    }).start(() => {
      targetZoomRef.current = null;
    });
  };
}

function useViewportReports(camera, onViewportChange) {
  const isObserved = Boolean(onViewportChange);
  const reportViewport = useEffectEvent(() => onViewportChange(camera.getViewport()));
  useLayoutEffect(() => {
    if (!isObserved) return undefined;
    let timer = null;
    const unsubscribe = camera.subscribe(() => {
      timer ??= setTimeout(() => {
        timer = null;
        reportViewport();
      }, VIEWPORT_REPORT_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [camera, isObserved]);
}

/**
 * Creates the camera and points it at the machine while `isFollowing` and there is a pose, else at
 * `fitBbox` or `center`. A resize fits again only if the operator has not moved the map since.
 */
export function useMapCamera(options) {
  const { size, insets, fitBbox, center, onViewportChange } = options;
  const { followMachine, isFollowing, isHeadingUp, followSpanM, followZoom } = options;
  const { clock } = useServices().device;
  const [camera] = useState(createMapCamera);
  const poseStore = usePoseStore(camera);
  const targetViewRef = useRef(null);
  const zoomBy = useAnimatedZoom(camera);
  useViewportReports(camera, onViewportChange);

  function showTarget() {
    if (camera.getView().width === 0) return;
    if (followMachine && poseStore.getState().snapshot) return;
    if (fitBbox) camera.fitBbox(fitBbox);
    else if (center) camera.moveTo(center, { zoom: CENTER_ZOOM });
    targetViewRef.current = camera.getView();
  }

  const handleTargetChange = useEffectEvent(showTarget);
  const { top, right, bottom, left } = insets;
  useLayoutEffect(() => {
    if (!size) return;
    const isUnmoved = !targetViewRef.current || targetViewRef.current === camera.getView();
    camera.setViewport(size, { top, right, bottom, left });
    if (isUnmoved) handleTargetChange();
  }, [camera, size, top, right, bottom, left]);

  // `center` counts only when it first appears, so that a live position does not drag the map.
  const targetKey = fitBbox?.join() ?? Boolean(center);
  useLayoutEffect(() => handleTargetChange(), [targetKey]);

  const [followPose] = useState(() => createMachineFollower({ camera, clock }));
  useEffect(() => {
    if (!isFollowing) return undefined;
    const followOptions = { isHeadingUp, spanM: followSpanM, zoom: followZoom };
    return poseStore.subscribe(({ snapshot }) => followPose(snapshot.pose, followOptions));
  }, [poseStore, followPose, isFollowing, isHeadingUp, followSpanM, followZoom]);

  return { camera, poseStore, zoomBy, showTarget };
}

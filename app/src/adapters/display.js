import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'gateway';

export const keepAwake = {
  setActive: (isActive) =>
    isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};

export const orientation = {
  lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
  unlock: () => unlockAsync(),
};

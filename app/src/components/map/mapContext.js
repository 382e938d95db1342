import { createContext, useContext } from 'react';

export const MapPlaneContext = createContext(null);
export const MapRegionContext = createContext(null);

/**
 * Returns the pixel `plane` that layers lay out in, the `uprightTransform` that undoes the map's
 * rotation and scale, the machine's `poseStore`, and `registerDragHandler` for draggable objects.
 */
export function useMapPlane() {
  return useContext(MapPlaneContext);
}

/** Returns the part of the plane to fill, as a geographic `bbox` and a pixel `rectangle`. */
export function useMapRegion() {
  return useContext(MapRegionContext);
}

import { memo, useEffect, useRef, useState } from 'react';

import { PixelRatio } from 'react-native';

import { useServices } from '../../../stores/servicesContext';
import { useMapPlane, useMapRegion } from '../mapContext';
import { getEdgeProps, TileImage } from './TileImage';

// Two antialiased edges add up to less than one pixel, and this much overlap makes up for it.
const SEAM_OVERLAP_PX = 0.2 / PixelRatio.get();

/**
 * Shows the images that `createImages({clock, onChange, onError})` produces for the visible region.
 * That function returns `{setView, dispose}`, and must keep its identity between renders.
 */
export const RasterLayer = memo(function RasterLayer({ createImages, opacity, testID }) {
  const { device, notices } = useServices();
  const { zoom, pixelsPerMeter } = useMapPlane().plane;
  const { bbox } = useMapRegion();
  const [images, setImages] = useState([]);
  const producerRef = useRef(null);

  useEffect(() => {
    const producer = createImages({
      clock: device.clock,
      onChange: setImages,
      onError: notices.showError,
    });
    producerRef.current = producer;
    return () => {
      producer.dispose();
      setImages([]);
    };
  }, [createImages, device, notices]);

  useEffect(() => {
    producerRef.current.setView({ bbox, zoom, pixelsPerMeter });
  }, [createImages, bbox, zoom, pixelsPerMeter]);

  return images.map((image) => (
    <TileImage
      key={image.key}
      {...getEdgeProps(image.bbox)}
      opacity={opacity}
      overlapPx={SEAM_OVERLAP_PX}
      testID={testID}
      uri={image.uri}
    />
  ));
});

import { memo, useEffect, useRef, useState } from 'react';

import { useServices } from '../../../stores/servicesContext';
import { useMapPlane, useMapRegion } from '../mapContext';
import { getEdgeProps, TileImage } from './TileImage';

/**
 * Shows the images that `createImages({clock, onChange, onError})` produces for the visible region.
 * That function returns `{setView, dispose}`, and must keep its identity between renders.
 */
export const RasterLayer = memo(function RasterLayer({ createImages, testID }) {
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
    <TileImage key={image.key} {...getEdgeProps(image.bbox)} testID={testID} uri={image.uri} />
  ));
});

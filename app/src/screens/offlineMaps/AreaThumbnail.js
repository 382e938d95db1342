import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { IconChip } from '../../components/IconChip';
import { findPreviewTile, getTilePath } from '../../domain/tiles/offlineAreaRules';
import { useServices } from '../../stores/servicesContext';
import { radius } from '../../theme/theme';

const THUMBNAIL_SIZE = 76;

/** A downloaded tile from the middle of the area, or an icon until there is one. */
export function AreaThumbnail({ area }) {
  const { fileStore } = useServices().device;
  const tile = findPreviewTile(area);
  if (!tile) return <IconChip icon="map-outline" size={THUMBNAIL_SIZE} />;
  return (
    <Image
      accessible={false}
      cachePolicy="none"
      source={{ uri: fileStore.getFileUri(getTilePath(area.id, tile)) }}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.md },
});

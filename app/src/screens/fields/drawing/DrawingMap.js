import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { FieldMap, PolylineLayer, VertexEditLayer } from '../../../components/map/FieldMap';
import { mapColors } from '../../../theme/mapColors';
import { spacing } from '../../../theme/theme';

/**
 * The map on which the draft's active ring is drawn, with undo and delete buttons. `children` are
 * the layers under the rings. While `isRecording`, the ring is only shown.
 */
export function DrawingMap({
  draft,
  edits,
  isInvalid,
  isRecording,
  canAddByTap = true,
  children,
  ...mapProps
}) {
  const { t } = useTranslation('fields');
  const { rings, activeIndex, selectedIndex, undoSteps } = draft;
  const { vertices } = rings[activeIndex];

  function handlePress(position) {
    if (selectedIndex !== null) edits.toggleSelection(selectedIndex);
    else if (canAddByTap) edits.addVertex(position);
  }

  return (
    <>
      <FieldMap onPress={handlePress} {...mapProps}>
        {children}
        {rings.map(
          (ring, index) =>
            index !== activeIndex && (
              <PolylineLayer key={index} points={ring.vertices} width={2} isClosed />
            ),
        )}
        {isRecording ? (
          <PolylineLayer points={vertices} color={mapColors.boundary} />
        ) : (
          <VertexEditLayer
            vertices={vertices}
            selectedIndex={selectedIndex}
            isInvalid={isInvalid}
            onDragStart={edits.beginChange}
            onMoveVertex={edits.moveVertex}
            onDragEnd={edits.endDrag}
            onPressVertex={edits.toggleSelection}
            onInsertVertex={edits.insertVertex}
          />
        )}
      </FieldMap>
      <View style={styles.tools}>
        {undoSteps.length > 0 && !isRecording && (
          <IconButton
            isFloating
            icon="undo"
            label={t('common:actions.undo')}
            onPress={edits.undoChange}
          />
        )}
        {selectedIndex !== null && (
          <IconButton
            isFloating
            icon="vector-point-minus"
            color="danger"
            label={t('editor.deletePoint')}
            onPress={edits.removeSelectedVertex}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GnssBadge } from './GnssBadge';
import { GuidanceBar } from './guidance/GuidanceBar';
import { NudgeBar } from './guidance/NudgeBar';
import { CellCard } from './map/CellCard';
import { LayerSheet } from './map/LayerSheet';
import { MapButtons } from './map/MapButtons';
import { MapLegend } from './map/MapLegend';
import { RunMap } from './map/RunMap';
import { resolveMapLayer, useLayerSubjects } from './map/layerSubjects';
import { RateSheet } from './rates/RateSheet';
import { RunNotices } from './RunNotices';
import { SectionMagnifier } from './sections/SectionMagnifier';
import { SectionPanel } from './sections/SectionPanel';
import { useSectionRange } from './sections/useSectionRange';
import { TaskSheet } from './task/TaskSheet';
import { useRunLayout } from './useRunLayout';
import { useRunView } from './useRunView';

/** From this width the guidance bar has room to stand centered over the tractor. */
const CENTERED_GUIDANCE_MIN_WIDTH = 700;
const MAX_NOTICE_WIDTH = 560;
const UNMEASURED = { y: 0, width: 0, height: 0 };

/**
 * The map with the panels that float over it. `sideColumn` stands at its right edge, and
 * `sheet` (`{kind, productId?}` or null) is the open sheet.
 */
export function MapPane({ work, sideColumn, sheet, onChangeSheet }) {
  const { gap, margin, padding, topRowHeight, sideWidth, badgeWidth, isTablet } = useRunLayout();
  const [view, changeView] = useRunView();
  const mapRef = useRef(null);
  const [paneHeight, setPaneHeight] = useState(0);
  const [freeLayout, setFreeLayout] = useState(UNMEASURED);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isNudgeOpen, setIsNudgeOpen] = useState(false);
  const [selectedPosition, setSelectedPosition] = useState(null);
  const { range, selectSection, turnPage, restartTimeout } = useSectionRange(freeLayout.width);
  const subjectsByLayer = useLayerSubjects(work);
  const mapLayer = resolveMapLayer(view, subjectsByLayer);
  const cellPosition = work.task && selectedPosition;
  const fitsLegend = isTablet || !(isNudgeOpen || range || cellPosition);
  const closeSheet = () => onChangeSheet(null);

  const paddingRight = sideColumn ? padding.right : margin;
  const top = padding.top + freeLayout.y;
  const insets = {
    top,
    right: paddingRight + (sideColumn ? sideWidth + gap : 0),
    bottom: paneHeight - top - freeLayout.height,
    left: padding.left,
  };
  const paddings = {
    paddingTop: padding.top,
    paddingRight,
    paddingBottom: padding.bottom,
    paddingLeft: padding.left,
  };

  function handleMapPress(position) {
    if (sheet) closeSheet();
    else setSelectedPosition(work.task && position);
  }

  return (
    <View
      style={styles.pane}
      testID="map-pane"
      onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
    >
      {paneHeight > 0 && freeLayout.width > 0 && (
        <RunMap
          ref={mapRef}
          freeArea={{ insets, height: freeLayout.height }}
          isFollowing={isFollowing}
          isHeadingUp={view.isHeadingUp}
          mapLayer={mapLayer}
          selectedPosition={cellPosition}
          work={work}
          onFollowChange={setIsFollowing}
          onPress={handleMapPress}
        />
      )}
      <View style={[styles.overlay, paddings, { gap }]}>
        <View style={[styles.column, { gap }]}>
          <View style={[styles.row, { gap, height: topRowHeight }]}>
            <GnssBadge />
            <GuidanceBar fieldId={work.field?.id} />
            {freeLayout.width >= CENTERED_GUIDANCE_MIN_WIDTH && (
              <View style={[styles.side, { width: badgeWidth }]} />
            )}
          </View>
          <View
            style={styles.column}
            testID="map-free-area"
            onLayout={({ nativeEvent }) => setFreeLayout(nativeEvent.layout)}
          >
            <View style={[styles.notices, { gap }]}>
              {isNudgeOpen && <NudgeBar onClose={() => setIsNudgeOpen(false)} />}
              <RunNotices />
              {cellPosition && (
                <CellCard
                  position={cellPosition}
                  task={work.task}
                  onClose={() => setSelectedPosition(null)}
                />
              )}
              {fitsLegend && <MapLegend mapLayer={mapLayer} />}
            </View>
            {(isTablet || !range) && (
              <MapButtons
                isFollowing={isFollowing}
                mapRef={mapRef}
                view={view}
                onChangeView={changeView}
                onOpenLayers={() => onChangeSheet({ kind: 'layers' })}
                onToggleNudge={() => setIsNudgeOpen(!isNudgeOpen)}
              />
            )}
          </View>
          {range && <SectionMagnifier range={range} onOperate={restartTimeout} onPage={turnPage} />}
          <SectionPanel
            range={range}
            width={freeLayout.width}
            work={work}
            onSelectSection={selectSection}
          />
          {sheet?.kind === 'layers' && (
            <LayerSheet
              mapLayer={mapLayer}
              subjectsByLayer={subjectsByLayer}
              onChange={changeView}
              onClose={closeSheet}
            />
          )}
          {sheet?.kind === 'rate' && (
            <RateSheet key={sheet.productId} productId={sheet.productId} onClose={closeSheet} />
          )}
          {sheet?.kind === 'task' && <TaskSheet work={work} onClose={closeSheet} />}
        </View>
        {sideColumn && <View style={[styles.side, { gap, width: sideWidth }]}>{sideColumn}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  overlay: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', pointerEvents: 'box-none' },
  side: { pointerEvents: 'box-none' },
  notices: {
    maxWidth: MAX_NOTICE_WIDTH,
    pointerEvents: 'box-none',
  },
});

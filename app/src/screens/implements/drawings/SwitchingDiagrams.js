import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createThemedStyles, radius, useAppTheme } from '../../../theme/theme';
import { DimensionLine, DrawingText, Tag } from './DrawingParts';

const WIDTH = 320;
const HEIGHT = 112;
const GROUND = { top: 28, height: 50 };
const GROUND_MIDDLE = GROUND.top + GROUND.height / 2;
const CAPTION_Y = 15;
const DIMENSION_Y = 95;
const EDGE_X = 208;
const MAX_LEAD = 150;
/** The delay that is drawn at half the longest lead, so that every delay fits. */
const HALF_LEAD_DELAY_S = 0.8;
const COVERAGE_OPACITY = 0.45;
const SECTION = { left: 90, width: 140 };

function DiagramFrame({ label, children }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={0}
          y={GROUND.top}
          width={WIDTH}
          height={GROUND.height}
          fill={colors.surfaceMuted}
        />
        {children}
      </Svg>
    </View>
  );
}

function Coverage({ fromX, toX }) {
  const { colors } = useAppTheme();
  return (
    <Rect
      x={fromX}
      y={GROUND.top}
      width={toX - fromX}
      height={GROUND.height}
      fill={colors.coverage[0]}
      fillOpacity={COVERAGE_OPACITY}
    />
  );
}

function Edge({ x }) {
  const { colors } = useAppTheme();
  return (
    <Path
      d={`M${x} ${GROUND.top - 2}v${GROUND.height + 4}`}
      stroke={colors.boundary}
      strokeWidth={3}
    />
  );
}

/** Shows a boom that is commanded `on` or `off` ahead of the edge where that must take effect. */
export function DelayDiagram({ edge, delayS, distanceText, label }) {
  const { t } = useTranslation('implements');
  const { colors } = useAppTheme();
  const boomX = EDGE_X - (MAX_LEAD * delayS) / (delayS + HALF_LEAD_DELAY_S);
  const isOn = edge === 'on';
  return (
    <DiagramFrame label={label}>
      <Coverage fromX={isOn ? EDGE_X : 0} toX={isOn ? WIDTH : EDGE_X} />
      <Edge x={EDGE_X} />
      <Path
        d={`M14 ${GROUND_MIDDLE}h26m-7 -6l7 6l-7 6`}
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <G fill={colors[isOn ? 'sectionOn' : 'sectionOff']}>
        {[0, 1, 2].map((index) => (
          <Rect
            key={index}
            x={boomX - 4}
            y={GROUND.top + 2 + index * 16}
            width={8}
            height={14}
            rx={2}
          />
        ))}
      </G>
      <DrawingText x={Math.min(boomX, EDGE_X - 52)} y={CAPTION_Y}>
        {t(`delays.${edge}.command`)}
      </DrawingText>
      <DrawingText x={EDGE_X} y={CAPTION_Y} color="muted" anchor="start">
        {t(`delays.${edge}.effect`)}
      </DrawingText>
      <DimensionLine x1={boomX} y1={DIMENSION_Y} x2={EDGE_X} y2={DIMENSION_Y} />
      <Tag x={EDGE_X + 38} y={DIMENSION_Y} text={distanceText} />
    </DiagramFrame>
  );
}

/** Shows a section at the point where it overlaps covered ground enough to switch off. */
export function OverlapDiagram({ overlapPct, overlapText, label }) {
  const { t } = useTranslation('implements');
  const { colors } = useAppTheme();
  const edgeX = SECTION.left + (SECTION.width * overlapPct) / 100;
  return (
    <DiagramFrame label={label}>
      <Coverage fromX={0} toX={edgeX} />
      <Edge x={edgeX} />
      <Rect
        x={SECTION.left}
        y={GROUND_MIDDLE - 10}
        width={SECTION.width}
        height={20}
        rx={4}
        fill={colors.sectionOn}
      />
      <DrawingText x={SECTION.left + SECTION.width / 2} y={GROUND_MIDDLE} color="onFill">
        {t('overlap.section')}
      </DrawingText>
      <DrawingText x={10} y={CAPTION_Y} color="muted" anchor="start">
        {t('overlap.covered')}
      </DrawingText>
      <DrawingText x={WIDTH - 10} y={CAPTION_Y} color="muted" anchor="end">
        {t('overlap.uncovered')}
      </DrawingText>
      <DimensionLine x1={SECTION.left} y1={DIMENSION_Y} x2={edgeX} y2={DIMENSION_Y} />
      <Tag x={edgeX + 34} y={DIMENSION_Y} text={overlapText} />
    </DiagramFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

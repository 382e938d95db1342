import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useMeasuredSize } from '../../../components/virtualTerminal/useMeasuredSize';
import { measureSections } from '../../../domain/implements/computeSectionOffsets';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppTheme } from '../../../theme/theme';
import { DimensionLine, DrawingText, measureTagWidth, Tag } from './DrawingParts';
import { layOutDrawing, TRACTOR } from './layOutDrawing';
import { ImplementShape, TractorShape } from './MachineShapes';

const GRID_STEPS_M = [1, 2, 5, 10, 20];
const MIN_GRID_SPACING = 18;
const SECTION_HEIGHT = 16;
const MIN_NUMBERED_SECTION_WIDTH = 18;
const DIMENSION_GAP = 10;
const WIDTH_DIMENSION_OFFSET = 27;
const LEGEND_MARGIN = 18;
const LEGEND_ROW_HEIGHT = 20;

function Grid({ layout: { width, height, scale, toScreenX, toScreenY } }) {
  const { colors } = useAppTheme();
  const spacing = GRID_STEPS_M.find((stepM) => stepM * scale >= MIN_GRID_SPACING) * scale;
  let path = '';
  for (let x = toScreenX(0) % spacing; x < width; x += spacing) path += `M${x} 0V${height}`;
  for (let y = toScreenY(0) % spacing; y < height; y += spacing) path += `M0 ${y}H${width}`;
  return <Path d={path} stroke={colors.border} strokeOpacity={0.7} />;
}

function Sections({ sections, layout: { scale, toScreenX, toScreenY } }) {
  const { colors } = useAppTheme();
  return sections.map(({ index, widthM, offsetM, offsetXM }) => {
    const width = widthM * scale;
    const gap = Math.min(2, width / 4);
    const [x, y] = [toScreenX(offsetM), toScreenY(offsetXM)];
    return (
      <G key={index}>
        <Rect
          x={x - (width - gap) / 2}
          y={y - SECTION_HEIGHT / 2}
          width={width - gap}
          height={SECTION_HEIGHT}
          rx={Math.min(4, width / 4)}
          fill={colors.sectionOn}
        />
        {width >= MIN_NUMBERED_SECTION_WIDTH && (
          <DrawingText x={x} y={y} color="onFill" size={11}>
            {index + 1}
          </DrawingText>
        )}
      </G>
    );
  });
}

/** The distance from the hitch to `xM`, drawn at the left (-1) or right (1) of the tractor. */
function LengthDimension({ xM, side, layout: { toScreenX, toScreenY } }) {
  const { formatQuantity } = useFormatters();
  if (xM === 0) return null;
  const text = formatQuantity(Math.abs(xM), 'm');
  const x = toScreenX(side * TRACTOR.halfWidthM) + side * DIMENSION_GAP;
  // A short dimension has its value on the tractor's side of the hitch, clear of the sections.
  const isNearHitch = side < 0 && Math.abs(toScreenY(xM) - toScreenY(0)) < 2.5 * SECTION_HEIGHT;
  const tagY = isNearHitch
    ? toScreenY(xM) + Math.sign(xM) * (SECTION_HEIGHT + 5)
    : toScreenY(xM / 2);
  return (
    <G>
      <DimensionLine x1={x} y1={toScreenY(0)} x2={x} y2={toScreenY(xM)} />
      <Tag x={x + side * (measureTagWidth(text) / 2 + 7)} y={tagY} text={text} />
    </G>
  );
}

function WidthDimension({ sections, isAtTop, layout: { toScreenX, toScreenY, rearM, frontM } }) {
  const { formatQuantity } = useFormatters();
  const { widthM, centerM } = measureSections(sections);
  const y = isAtTop
    ? toScreenY(frontM) - WIDTH_DIMENSION_OFFSET
    : toScreenY(rearM) + WIDTH_DIMENSION_OFFSET;
  return (
    <G>
      <DimensionLine
        x1={toScreenX(centerM - widthM / 2)}
        y1={y}
        x2={toScreenX(centerM + widthM / 2)}
        y2={y}
      />
      <Tag x={toScreenX(centerM)} y={y} text={formatQuantity(widthM, 'm')} />
    </G>
  );
}

function AntennaMarker({ x, y }) {
  const { colors } = useAppTheme();
  return (
    <Circle cx={x} cy={y} r={5} fill={colors.boundary} stroke={colors.navy} strokeWidth={1.5} />
  );
}

function HitchMarker({ x, y }) {
  const { colors } = useAppTheme();
  return (
    <Path
      d={`M${x} ${y - 5}l5 5l-5 5l-5 -5z`}
      fill={colors.surface}
      stroke={colors.text}
      strokeWidth={1.75}
    />
  );
}

/** The legend sits in a corner at the tractor's end of the drawing, where the boom is not. */
function Legend({ isAtBottom, layout: { height } }) {
  const { t } = useTranslation('implements');
  const firstY = isAtBottom ? height - LEGEND_MARGIN - LEGEND_ROW_HEIGHT : LEGEND_MARGIN;
  return Object.entries({ antenna: AntennaMarker, hitch: HitchMarker }).map(
    ([name, Marker], index) => (
      <G key={name}>
        <Marker x={LEGEND_MARGIN + 4} y={firstY + index * LEGEND_ROW_HEIGHT} />
        <DrawingText
          x={LEGEND_MARGIN + 16}
          y={firstY + index * LEGEND_ROW_HEIGHT}
          color="muted"
          anchor="start"
        >
          {t(`drawing.${name}`)}
        </DrawingText>
      </G>
    ),
  );
}

function Plan({ implement, size }) {
  const layout = layOutDrawing(implement, size);
  const { scale, rearAxleXM, toScreenX, toScreenY } = layout;
  const { sections, hitchToAntenna, offsetXM, mounting } = implement;
  const formatTransform = (xM) => `translate(${toScreenX(0)} ${toScreenY(xM)}) scale(${scale})`;
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
      <Grid layout={layout} />
      <G transform={formatTransform(rearAxleXM)}>
        <TractorShape />
      </G>
      <G transform={formatTransform(0)}>
        <ImplementShape implement={implement} />
      </G>
      <LengthDimension xM={offsetXM} side={-1} layout={layout} />
      <LengthDimension xM={hitchToAntenna.x} side={1} layout={layout} />
      <Sections sections={sections} layout={layout} />
      {sections.length > 0 && (
        <WidthDimension sections={sections} isAtTop={mounting === 'front'} layout={layout} />
      )}
      <HitchMarker x={toScreenX(0)} y={toScreenY(0)} />
      <AntennaMarker x={toScreenX(hitchToAntenna.y)} y={toScreenY(hitchToAntenna.x)} />
      <Legend isAtBottom={mounting === 'front'} layout={layout} />
    </Svg>
  );
}

/** A plan view of the tractor and the implement, to scale, that fills its parent. */
export function GeometryDrawing({ implement, style }) {
  const { t } = useTranslation('implements');
  const { formatQuantity } = useFormatters();
  const { colors } = useAppTheme();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={t('drawing.label', { width: formatQuantity(implement.workingWidthM, 'm') })}
      style={[{ backgroundColor: colors.surface }, style]}
      onLayout={handleLayout}
    >
      {size && <Plan implement={implement} size={size} />}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '../../../domain/clamp';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius, useAppTheme } from '../../../theme/theme';
import { getSectionAppearance, SECTION_APPEARANCES } from './SectionButton';

/** Working sections stand taller than the others, so that the state shows without color. */
const BAR_HEIGHTS = { on: '100%', forcedOn: '100%', off: '40%', forcedOff: '40%' };

/**
 * Shows sections that are too narrow to touch. A tap calls `onSelect` with the index under the
 * finger, and `range` (`{firstIndex, count}`) marks the sections that are enlarged.
 */
export function SectionStrip({ implement, states, width, height, isUnderTag, range, onSelect }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const sectionCount = implement.sections.length;
  const sectionWidth = width / sectionCount;
  const onCount = states?.filter((state) => state.isOn).length ?? 0;

  function handlePress({ nativeEvent }) {
    // A press from a mouse or a screen reader has no `locationX`.
    const x = nativeEvent.locationX ?? nativeEvent.offsetX ?? 0;
    onSelect(clamp(Math.floor(x / sectionWidth), 0, sectionCount - 1));
  }

  return (
    <Touchable
      aria-expanded={Boolean(range)}
      label={t('sections.strip', { implement: implement.label, onCount, sectionCount })}
      style={[styles.strip, { height }]}
      onPress={handlePress}
    >
      <View style={[styles.bars, isUnderTag && styles.underTag]}>
        {implement.sections.map(({ index }) => {
          const appearance = getSectionAppearance(states?.[index]);
          const backgroundColor = colors[SECTION_APPEARANCES[appearance].fill];
          return (
            <View
              key={index}
              style={[styles.bar, { height: BAR_HEIGHTS[appearance], backgroundColor }]}
            />
          );
        })}
        {range && (
          <View
            style={[
              styles.range,
              { left: range.firstIndex * sectionWidth, width: range.count * sectionWidth },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flex: 1,
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 1, pointerEvents: 'none' },
  underTag: { paddingTop: 17 },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 4,
    borderWidth: 3,
    borderColor: colors.boundary,
  },
}));

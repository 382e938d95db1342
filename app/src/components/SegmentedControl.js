import { View } from 'react-native';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** One choice among `options` (`[{value, label, icon?}]`). `isStrong` fills the selected one. */
export function SegmentedControl({ label, options, value, onChange, isStrong, style }) {
  const styles = useStyles();
  const selectedStyle = isStrong ? styles.selectedStrong : styles.selected;
  const selectedColor = isStrong ? 'onFill' : 'primaryText';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText
              variant="label"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.tint },
  selectedStrong: { backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
}));

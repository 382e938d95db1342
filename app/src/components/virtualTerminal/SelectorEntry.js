import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconChip } from '../IconChip';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { useColorTable, usePool, usePoolObject } from './drawing/poolHooks';
import { FittedObject } from './FittedObject';
import { useWorkingSetLabel } from './useWorkingSetLabel';

export const ENTRY_HEIGHT = 64;
const DESIGNATOR_SIZE = 44;
const COMPACT_DESIGNATOR_SIZE = 36;
const MAX_FONT_SCALE = 1.2;

const STATUS_APPEARANCES = {
  connecting: { tone: 'neutral', icon: 'timer-sand' },
  loading: { tone: 'neutral', icon: 'tray-arrow-down' },
  ready: { tone: 'neutral', icon: 'tractor-variant' },
  alarm: { tone: 'danger', icon: 'tractor-variant' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
  lost: { tone: 'warning', icon: 'power-plug-off-outline' },
};

/** One tab of the selector. `renderIcon(size)` draws its picture; `children` lie over it. */
export function SelectorEntry({
  label,
  status,
  tone = 'neutral',
  renderIcon,
  isSelected,
  isCompact,
  onPress,
  children,
}) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Touchable
      role="tab"
      label={`${label}, ${status}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.entry, isCompact && styles.compactEntry, isSelected && styles.selectedEntry]}
    >
      <View aria-hidden>{renderIcon(isCompact ? COMPACT_DESIGNATOR_SIZE : DESIGNATOR_SIZE)}</View>
      {isCompact ? (
        <AppText
          variant="small"
          {...textProps}
          allowFontScaling={false}
          style={styles.compactLabel}
        >
          {label}
        </AppText>
      ) : (
        <View style={styles.texts}>
          <AppText variant="label" {...textProps}>
            {label}
          </AppText>
          <AppText variant="caption" color={tones[tone].color} {...textProps}>
            {status}
          </AppText>
        </View>
      )}
      {children}
    </Touchable>
  );
}

function Designator({ name, size, fallback }) {
  const styles = useStyles();
  const pool = usePool(name);
  const workingSet = usePoolObject(pool, pool?.workingSetId);
  const backgroundColor = useColorTable(pool).styles[workingSet?.backgroundColor];
  if (!workingSet?.children.length) return fallback;
  return (
    <View style={[styles.designator, { width: size, height: size, backgroundColor }]}>
      <FittedObject name={name} objectId={workingSet.id} maxWidth={size - 2} maxHeight={size - 2} />
    </View>
  );
}

/** A working set's tab, with its own designator, its upload progress and an alarm badge. */
export function WorkingSetEntry({
  workingSet: { name, state, uploadProgress, hasAlarm },
  ...entryProps
}) {
  const { t } = useTranslation('virtualTerminal');
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const statusKey = hasAlarm ? 'alarm' : state;
  const { tone, icon } = STATUS_APPEARANCES[statusKey];
  const status = t(`selector.status.${statusKey}`, { progress: formatPercent(uploadProgress) });
  function renderIcon(size) {
    const chip = <IconChip icon={icon} tone={tone} size={size} />;
    return state === 'ready' ? <Designator name={name} size={size} fallback={chip} /> : chip;
  }
  return (
    <SelectorEntry
      label={useWorkingSetLabel(name)}
      status={status}
      tone={tone}
      renderIcon={renderIcon}
      {...entryProps}
    >
      {state === 'loading' && (
        <ProgressBar progress={uploadProgress} label={status} style={styles.progress} />
      )}
      {hasAlarm && (
        <View style={styles.badge}>
          <Icon name="exclamation-thick" size={14} color="onFill" />
        </View>
      )}
    </SelectorEntry>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  compactEntry: {
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
  },
  selectedEntry: { borderColor: colors.primaryText, backgroundColor: colors.tint },
  texts: { flex: 1 },
  compactLabel: { maxWidth: '100%' },
  designator: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.alarm,
  },
}));

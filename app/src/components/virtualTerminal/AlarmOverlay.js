import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { MASTER_SWITCH_HEIGHT, radius, spacing, useAppTheme } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MasterControls } from '../machineControls/MasterControls';
import { useBackButton } from '../navigation/useBackButton';
import { usePool, usePoolObject } from './drawing/poolHooks';
import { InputEditor } from './editors/InputEditor';
import { MaskView } from './MaskView';
import { SoftKeyPad } from './SoftKeyPad';
import { TerminalFrame } from './TerminalFrame';
import { MIN_CONTROL_ROW_WIDTH, PANE_GAP } from './terminalLayout';
import { useTerminalPadding } from './useTerminalPadding';
import { useWorkingSetLabel } from './useWorkingSetLabel';

const BANNER_HEIGHT = 96;
const CONTROLS_HEIGHT = 2 * MASTER_SWITCH_HEIGHT + PANE_GAP;
const MIN_TABLET_BAR_WIDTH = 260;
const MIN_WIDE_BAR_WIDTH = 220;

/** Indexed by the alarm mask's priority. `fill` and `content` are theme colour names. */
const PRIORITY_APPEARANCES = [
  { key: 'priority.high', icon: 'alert-octagon', tone: 'danger', fill: 'alarm', content: 'onFill' },
  { key: 'priority.medium', icon: 'alert', tone: 'warning', fill: 'boundary', content: 'navy' },
  { key: 'priority.low', icon: 'information', tone: 'info', fill: 'primary', content: 'onFill' },
];
const ENDED_APPEARANCE = {
  key: 'ended',
  icon: 'check-circle',
  tone: 'neutral',
  fill: 'sectionOff',
  content: 'onFill',
};

function selectAppearance({ hasEnded, priority }) {
  return hasEnded
    ? ENDED_APPEARANCE
    : (PRIORITY_APPEARANCES[priority] ?? PRIORITY_APPEARANCES.at(-1));
}

function AlarmBanner({ alarm, layout: { isStacked, bar } }) {
  const { t } = useTranslation('virtualTerminal');
  const { colors } = useAppTheme();
  const label = useWorkingSetLabel(alarm.name);
  const { key, icon, fill, content } = selectAppearance(alarm);
  const isWideBar = !isStacked && bar.width >= MIN_WIDE_BAR_WIDTH;
  const textProps = {
    color: content,
    align: 'center',
    maxFontSizeMultiplier: 1.2,
    numberOfLines: isStacked ? 1 : 3,
  };
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={isStacked ? 28 : 56} color={content} />
      <AppText variant={isWideBar ? 'headline' : 'title'} {...textProps}>
        {t(`alarm.${key}`)}
      </AppText>
      <AppText variant={isWideBar ? 'label' : 'caption'} {...textProps}>
        {label}
      </AppText>
      {alarm.hasEnded && isWideBar && (
        <AppText variant="caption" {...textProps}>
          {t('alarm.endedMessage')}
        </AppText>
      )}
    </View>
  );
}

function AlarmControls({ layout }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const isWide = layout.bar.width >= MIN_WIDE_BAR_WIDTH;
  return (
    <View style={styles.controls}>
      <AppButton
        isLarge={isWide}
        icon={isWide ? 'check' : undefined}
        label={t('alarm.acknowledge')}
        onPress={() => virtualTerminal.acknowledgeAlarm()}
        style={styles.acknowledge}
      />
      <MasterControls />
    </View>
  );
}

function AlarmPage({ alarm }) {
  const { t } = useTranslation('virtualTerminal');
  const padding = useTerminalPadding();
  const { isTablet } = useLayout();
  const backgroundColor = useAppTheme().tones[selectAppearance(alarm).tone].background;
  const { name, maskId, hasEnded } = alarm;
  const softKeyMaskId = usePoolObject(usePool(name), maskId)?.softKeyMaskId;

  // A keyboard would cover the master switch, and Back would change the screen beneath.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => true);

  const renderBanner = (layout) => <AlarmBanner alarm={alarm} layout={layout} />;
  const renderControls = (layout) => <AlarmControls layout={layout} />;

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t('alarm.title')}
      testID="alarm-overlay"
      style={[StyleSheet.absoluteFill, padding, { backgroundColor }]}
    >
      <TerminalFrame
        sideBar={{
          minWidth: isTablet ? MIN_TABLET_BAR_WIDTH : MIN_CONTROL_ROW_WIDTH,
          render: (layout) => (
            <View style={styles.bar}>
              {renderBanner(layout)}
              {renderControls(layout)}
            </View>
          ),
        }}
        header={{ height: BANNER_HEIGHT, render: renderBanner }}
        footer={{ height: CONTROLS_HEIGHT, render: renderControls }}
        renderStage={(layout) => (
          <>
            <MaskView
              name={name}
              maskId={maskId}
              size={layout.maskSize}
              isInteractive={!hasEnded}
            />
            <SoftKeyPad
              name={name}
              softKeyMaskId={softKeyMaskId}
              layout={layout}
              isInteractive={!hasEnded}
            />
            <InputEditor layout={layout} />
          </>
        )}
      />
    </View>
  );
}

/** Covers the app with the top unacknowledged alarm, and repeats Stop and the master switch. */
export function AlarmOverlay() {
  const alarm = useServiceState('virtualTerminal', (state) => state.alarm);
  return alarm ? <AlarmPage alarm={alarm} /> : null;
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: PANE_GAP },
  controls: { gap: PANE_GAP },
  banner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  acknowledge: { minHeight: MASTER_SWITCH_HEIGHT, borderRadius: radius.lg },
});

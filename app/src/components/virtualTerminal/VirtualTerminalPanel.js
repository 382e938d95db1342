import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { IconChip } from '../IconChip';
import { InputEditor } from './editors/InputEditor';
import { IdentificationBadge } from './IdentificationBadge';
import { MaskView } from './MaskView';
import { ENTRY_HEIGHT, SelectorEntry, WorkingSetEntry } from './SelectorEntry';
import { SoftKeyPad } from './SoftKeyPad';
import { TerminalFrame } from './TerminalFrame';
import { PANE_GAP } from './terminalLayout';
import { NoWorkingSetState, WorkingSetState } from './terminalStates';
import { useTerminalSelection, WINDOW_PAGE_KEY } from './useTerminalSelection';
import { WindowPage } from './WindowPage';
import { WorkingSetSelector } from './WorkingSetSelector';

const MIN_BAR_WIDTH = 104;

function TerminalSelector({ selection: { workingSets, windows, selectedKey, selectKey }, isRow }) {
  const { t } = useTranslation('virtualTerminal');
  const getTabProps = (key) => ({ isSelected: key === selectedKey, onPress: () => selectKey(key) });
  const entries = workingSets.map((workingSet) => ({
    key: workingSet.name,
    hasAlarm: workingSet.hasAlarm,
    render: (props) => (
      <WorkingSetEntry workingSet={workingSet} {...getTabProps(workingSet.name)} {...props} />
    ),
  }));
  const windowEntry = {
    key: WINDOW_PAGE_KEY,
    render: (props) => (
      <SelectorEntry
        label={t('windows.title')}
        status={t('windows.count', { count: windows.length })}
        renderIcon={(size) => <IconChip icon="view-dashboard-outline" size={size} />}
        {...getTabProps(WINDOW_PAGE_KEY)}
        {...props}
      />
    ),
  };
  return (
    <WorkingSetSelector
      entries={windows.length > 0 ? [...entries, windowEntry] : entries}
      selectedKey={selectedKey}
      isRow={isRow}
    />
  );
}

function TerminalStage({ selection: { workingSet, windows, showsWindows, showsMask }, layout }) {
  if (showsWindows) return <WindowPage windows={windows} width={layout.stage.width} />;
  if (!workingSet) return <NoWorkingSetState />;
  if (!showsMask) return <WorkingSetState workingSet={workingSet} />;
  const { name, activeMaskId, softKeyMaskId, hasAlarm } = workingSet;
  return (
    <>
      <MaskView name={name} maskId={activeMaskId} size={layout.maskSize} />
      <SoftKeyPad
        name={name}
        softKeyMaskId={softKeyMaskId}
        layout={layout}
        offersAcknowledge={hasAlarm}
      />
    </>
  );
}

/**
 * The working set selector, the mask and the soft keys, sized to fill the parent.
 * `renderControls(layout)` adds controls to the selector's bar, where no editor covers them.
 */
export function VirtualTerminalPanel({ renderControls }) {
  const { virtualTerminal } = useServices();
  const selection = useTerminalSelection();
  const hasAlarm = useServiceState('virtualTerminal', (state) => state.alarm !== null);

  useEffect(() => {
    virtualTerminal.setVisible(true);
    return () => virtualTerminal.setVisible(false);
  }, [virtualTerminal]);

  const renderBar = (layout) => (
    <View style={[styles.bar, layout.isStacked && styles.row]}>
      <TerminalSelector selection={selection} isRow={layout.isStacked} />
      {renderControls?.(layout)}
    </View>
  );
  const stackedBar = { height: ENTRY_HEIGHT, render: renderBar };

  return (
    <TerminalFrame
      sideBar={{ minWidth: MIN_BAR_WIDTH, render: renderBar }}
      header={!renderControls && stackedBar}
      footer={renderControls && stackedBar}
      renderStage={(layout) => (
        <>
          <TerminalStage selection={selection} layout={layout} />
          {!hasAlarm && <InputEditor layout={layout} />}
          <IdentificationBadge />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: PANE_GAP },
  row: { flexDirection: 'row' },
});

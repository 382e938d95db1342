import { View } from 'react-native';
import { GuidanceChip } from '../../components/machineControls/GuidanceChip';
import { MasterControls } from '../../components/machineControls/MasterControls';
import { MIN_CONTROL_ROW_WIDTH } from '../../components/virtualTerminal/terminalLayout';
import { useTerminalPadding } from '../../components/virtualTerminal/useTerminalPadding';
import { VirtualTerminalPanel } from '../../components/virtualTerminal/VirtualTerminalPanel';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles } from '../../theme/theme';

/** A narrow bar holds the guidance chip or a third tab, and the tab matters more here. */
const MAX_TABS_BESIDE_CHIP = 2;

function MachineControls({ layout: { isStacked, bar } }) {
  const styles = useStyles();
  const workingSetCount = useServiceState('virtualTerminal', (state) => state.workingSets.length);
  const isNarrow = bar.width < MIN_CONTROL_ROW_WIDTH;
  return (
    <>
      {(!isNarrow || workingSetCount <= MAX_TABS_BESIDE_CHIP) && (
        <GuidanceChip style={isStacked && styles.chipInRow} />
      )}
      <MasterControls isVertical={isNarrow} style={isStacked && styles.controlsInRow} />
    </>
  );
}

export function VirtualTerminalScreen() {
  const styles = useStyles();
  return (
    <View style={[styles.screen, useTerminalPadding()]}>
      <VirtualTerminalPanel renderControls={(layout) => <MachineControls layout={layout} />} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  chipInRow: { width: 170 },
  controlsInRow: { width: '28%', minWidth: MIN_CONTROL_ROW_WIDTH },
}));

import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { MasterControls } from '../../components/machineControls/MasterControls';
import { VirtualTerminalPanel } from '../../components/virtualTerminal/VirtualTerminalPanel';
import { usePositionFallback } from '../../stores/usePositionFallback';
import { createThemedStyles } from '../../theme/theme';
import { MapPane } from './MapPane';
import { ModeSwitch } from './ModeSwitch';
import { RatePanels, useProductIds } from './rates/RatePanels';
import { TaskCard } from './task/TaskCard';
import { useRunLayout } from './useRunLayout';
import { useRunView } from './useRunView';
import { useRunWork } from './useRunWork';

const RATE_ROW_HEIGHTS = [0, 116, 170];

/** The Virtual Terminal beside the map, with the rates, the task and the switches under it. */
function TerminalPane({ taskCard, onPressProduct }) {
  const styles = useStyles();
  const { gap, margin, padding } = useRunLayout();
  const rateRowCount = Math.min(2, Math.ceil(useProductIds().length / 2));
  const paddings = {
    paddingTop: padding.top,
    paddingRight: padding.right,
    paddingBottom: padding.bottom,
    paddingLeft: margin,
  };
  return (
    <View style={[styles.terminalPane, paddings, { gap }]}>
      <View style={styles.fill}>
        <VirtualTerminalPanel />
      </View>
      <RatePanels
        style={{ height: RATE_ROW_HEIGHTS[rateRowCount] }}
        onPressProduct={onPressProduct}
      />
      {taskCard}
      <View style={[styles.switches, { gap }]}>
        <ModeSwitch style={styles.fill} />
        <MasterControls style={styles.fill} />
      </View>
    </View>
  );
}

/** The driving screen. Each panel subscribes to its own values, so this renders only on taps. */
export function RunScreen() {
  const styles = useStyles();
  const { isTablet } = useRunLayout();
  const [view] = useRunView();
  const work = useRunWork();
  const [sheet, setSheet] = useState(null);
  const openRateSheet = useCallback((productId) => setSheet({ kind: 'rate', productId }), []);
  usePositionFallback();

  const isTerminalShown = isTablet && view.isTerminalShown;
  const taskCard = <TaskCard work={work} onOpenTask={() => setSheet({ kind: 'task' })} />;
  const sideColumn = (
    <>
      <RatePanels style={styles.fill} onPressProduct={openRateSheet} />
      {taskCard}
      <ModeSwitch />
      <MasterControls />
    </>
  );
  return (
    <View style={styles.screen}>
      <MapPane
        sheet={sheet}
        sideColumn={!isTerminalShown && sideColumn}
        work={work}
        onChangeSheet={setSheet}
      />
      {isTerminalShown && <TerminalPane taskCard={taskCard} onPressProduct={openRateSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  terminalPane: { width: '52%' },
  switches: { flexDirection: 'row' },
}));

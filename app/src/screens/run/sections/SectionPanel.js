import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useCoverageColors, useTaskCoverage } from '../../../components/map/useTaskCoverage';
import { openDestination } from '../../../components/navigation/routes';
import { useServiceState } from '../../../stores/servicesContext';
import { RunPanel } from '../RunPanel';
import { RunPrompt } from '../RunPrompt';
import { useRunLayout } from '../useRunLayout';
import { fitsLabelColumn, SectionBar } from './SectionBar';
import { StatusStrip } from './StatusStrip';

const PANEL_PADDING = 4;
const ROW_GAP = 3;

function MissingMachinePrompt({ gatewayStatus }) {
  const { t } = useTranslation('run');
  const navigation = useNavigation();
  const isConnected = gatewayStatus === 'connected';
  const isBusy = gatewayStatus === 'connecting' || gatewayStatus === 'lost';
  const gatewayKey = isBusy ? 'connecting' : 'noGateway';
  const key = isConnected ? 'noImplement' : gatewayKey;
  return (
    <RunPrompt
      actionLabel={t(`prompts.${key}.action`)}
      icon={isConnected ? 'power-plug-off-outline' : 'router-wireless-off'}
      isBusy={isBusy}
      message={t(`prompts.${key}.message`)}
      title={t(`prompts.${key}.title`)}
      tone="warning"
      onAction={() => openDestination(navigation, isConnected ? 'Implements' : 'Connect')}
    />
  );
}

/** The status line and a section bar per implement, or what is missing to have any. */
export function SectionPanel({ work: { task, implementList }, width, range, onSelectSection }) {
  const { sectionHeight, visibleSectionRowCount } = useRunLayout();
  const gatewayStatus = useServiceState('gateway', (state) => state.status);
  const { layers } = useTaskCoverage(task?.id);
  const getCoverageColor = useCoverageColors();
  const hasLink = gatewayStatus === 'connected' || gatewayStatus === 'lost';
  if (!hasLink || implementList.length === 0)
    return <MissingMachinePrompt gatewayStatus={gatewayStatus} />;

  const sectionImplements = implementList.filter(({ sections }) => sections.length > 0);
  const barWidth = width - 2 * PANEL_PADDING;
  const hasLabelColumn = fitsLabelColumn(sectionImplements, barWidth);

  function findColor({ id }) {
    const layerIndex = layers.findIndex(({ implementId }) => implementId === id);
    return layerIndex < 0 ? null : getCoverageColor(layerIndex);
  }

  return (
    <RunPanel style={styles.panel}>
      <StatusStrip />
      {sectionImplements.length > 0 && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.bars}
          style={{ maxHeight: visibleSectionRowCount * (sectionHeight + ROW_GAP) }}
        >
          {sectionImplements.map((implement) => (
            <SectionBar
              key={implement.id}
              color={findColor(implement)}
              hasLabelColumn={hasLabelColumn}
              height={sectionHeight}
              implement={implement}
              isLeftOut={task?.status === 'running' && !task.implementIds.includes(implement.id)}
              range={range?.implement.id === implement.id ? range : null}
              width={barWidth}
              onSelect={onSelectSection}
            />
          ))}
        </ScrollView>
      )}
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: ROW_GAP, padding: PANEL_PADDING },
  bars: { gap: ROW_GAP },
});

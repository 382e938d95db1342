import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useTaskCoverage } from '../../../components/map/useTaskCoverage';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../stores/servicesContext';
import { fonts, shadows, spacing } from '../../../theme/theme';
import { PanelText, RunPanel } from '../RunPanel';

const REFRESH_INTERVAL_MS = 1000;

/** The pass count and applied rates of the coverage cell at `position`, by implement. */
export function CellCard({ task, position, onClose }) {
  const { t } = useTranslation('run');
  const { formatQuantity } = useFormatters();
  const { implementRegistry } = useServices();
  const { taskCoverage } = useTaskCoverage(task.id);
  // Coverage lives outside the stores, and the cell may be treated while it is shown.
  const [, refresh] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  if (!taskCoverage) return null;

  function describeCell(cell) {
    if (!cell) return t('cell.notCovered');
    const rates = cell.appliedRates.flatMap(({ productId, rate }) => {
      const product = task.products.find((item) => item.productId === productId);
      return product ? [formatQuantity(rate, product.unit)] : [];
    });
    return [t('cell.passCount', { count: cell.passCount }), ...rates].join(' · ');
  }

  return (
    <RunPanel role="status" style={styles.card} testID="cell-card">
      <View style={styles.rows}>
        {task.implementIds.map((id) => (
          <View key={id} style={styles.row}>
            <PanelText color="muted" style={styles.implement} variant="caption">
              {implementRegistry.getImplement(id)?.label}
            </PanelText>
            <PanelText style={styles.value} variant="caption">
              {describeCell(taskCoverage.getCell(id, position))}
            </PanelText>
          </View>
        ))}
      </View>
      <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    ...shadows.floating,
  },
  rows: { flex: 1, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  implement: { flexShrink: 1 },
  value: { fontFamily: fonts.semibold },
});

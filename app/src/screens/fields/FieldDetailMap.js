import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import {
  BoundaryLayer,
  CoverageLayer,
  FieldMap,
  PolylineLayer,
  PrescriptionLayer,
  RateLegend,
} from '../../components/map/FieldMap';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../theme/theme';
import { useRateMap } from '../../stores/useRateMap';

/** The field with its AB lines and either a `prescription` or the coverage of a `task`. */
export function FieldDetailMap({ field, lines, prescription, task }) {
  const { t } = useTranslation('fields');
  const { getTaskTitle } = useTaskTexts();
  const rateMap = useRateMap(prescription?.id);
  return (
    <>
      <FieldMap fitBbox={field.bbox}>
        <PrescriptionLayer rateMap={rateMap} />
        {task && <CoverageLayer taskId={task.id} />}
        <BoundaryLayer boundary={field.boundary} />
        {lines.map((line) => (
          <PolylineLayer key={line.id} points={line.points} width={2} />
        ))}
      </FieldMap>
      {prescription && (
        <RateLegend
          minRate={prescription.minRate}
          maxRate={prescription.maxRate}
          unit={prescription.productUnit}
          style={styles.legend}
        />
      )}
      {task && (
        <StatusPill
          tone="info"
          icon="layers-outline"
          label={t('detail.coverageOf', { name: getTaskTitle(task) })}
          style={styles.legend}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '80%' },
});

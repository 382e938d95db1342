import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/theme';
import { RateMapFigures } from './RateMapFigures';
import { ShowMoreButton } from './ShowMoreButton';
import { usePagedItems } from './usePagedItems';
import { useRateMapAssessment } from './useRateMapAssessment';

const FIRST_PAGE_SIZE = 10;

function TaskPrescriptionCard({ entry, isShown, onSelect }) {
  const { formatRange } = useFormatters();
  const summary = useRateMapAssessment({ rateMap: entry.rateMap });
  const range = summary && formatRange(summary.minRate, summary.maxRate, entry.unit);
  return (
    <Card isFlush>
      <ListRow
        icon="texture-box"
        title={entry.name}
        subtitle={[range, entry.targetField?.name].filter(Boolean).join('\n')}
        role="radio"
        aria-checked={isShown}
        trailing={
          <Icon
            name={isShown ? 'eye' : 'eye-off-outline'}
            color={isShown ? 'primaryText' : 'muted'}
          />
        }
        onPress={onSelect}
      />
      <View style={styles.figures}>
        <RateMapFigures entry={entry} />
      </View>
    </Card>
  );
}

/** The prescriptions of ISO-XML tasks; tapping one shows it on the map. */
export function TaskPrescriptionList({ entries, shownKey, onSelect }) {
  const { t } = useTranslation('import');
  const { visibleItems, ...paging } = usePagedItems(entries, FIRST_PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <Section title={t('prescriptions')}>
      {visibleItems.map((entry) => (
        <TaskPrescriptionCard
          key={entry.key}
          entry={entry}
          isShown={entry.key === shownKey}
          onSelect={() => onSelect(entry.key)}
        />
      ))}
      <ShowMoreButton {...paging} />
    </Section>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

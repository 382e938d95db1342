import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTaskTexts } from '../../components/farm/useTaskTexts';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatGrid } from '../../components/StatGrid';
import { TOTAL_UNIT_BY_RATE_UNIT } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useFieldPrescriptions } from '../../stores/farmSelectors';

/** Each product's applied total and where its rate comes from. */
export function TaskProducts({ task }) {
  const { t } = useTranslation('tasks');
  const { formatQuantity } = useFormatters();
  const prescriptions = useFieldPrescriptions(task.fieldId);
  if (task.products.length === 0) return null;

  function listStats({ productId, unit, prescriptionId, defaultRate, importedTotal }) {
    const applied =
      task.totals.find((total) => total.productId === productId)?.applied ?? importedTotal ?? 0;
    const prescription = prescriptions.find(({ id }) => id === prescriptionId);
    return [
      { label: t('detail.applied'), value: formatQuantity(applied, TOTAL_UNIT_BY_RATE_UNIT[unit]) },
      { label: t('editor.defaultRate'), value: formatQuantity(defaultRate, unit) },
      ...(prescription ? [{ label: t('editor.prescription'), value: prescription.name }] : []),
    ];
  }

  return (
    <Section title={t('detail.products')}>
      {task.products.map((product, index) => (
        <Card key={product.productId ?? index}>
          <AppText variant="label" color="primaryText">
            {product.name ?? t('detail.product', { number: index + 1 })}
          </AppText>
          <StatGrid stats={listStats(product)} minColumnWidth={100} />
        </Card>
      ))}
    </Section>
  );
}

export function TaskProperties({ task, field }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { describeImplements } = useTaskTexts();
  const durationMs = task.periods.reduce(
    (sum, { startedAt, endedAt }) => sum + Date.parse(endedAt) - Date.parse(startedAt),
    task.origin?.durationMs ?? 0,
  );
  const rows = [
    { icon: 'tractor-variant', title: describeImplements(task), subtitle: t('editor.implements') },
    task.startedAt && {
      icon: 'clock-start',
      title: formatDateTime(task.startedAt),
      subtitle: t('detail.started'),
    },
    task.endedAt && {
      icon: 'clock-end',
      title: formatDateTime(task.endedAt),
      subtitle: t('detail.ended'),
    },
    task.startedAt && {
      icon: 'timer-outline',
      title: formatDuration(durationMs),
      subtitle: t('detail.duration'),
    },
  ].filter(Boolean);
  return (
    <Section title={t('detail.details')}>
      <Card isFlush>
        <ListRow
          icon="vector-polygon"
          title={field.name}
          subtitle={t('editor.field')}
          onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
        />
        {rows.map((row) => (
          <ListRow key={row.icon} hasDivider {...row} />
        ))}
      </Card>
    </Section>
  );
}

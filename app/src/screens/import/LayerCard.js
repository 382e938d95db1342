import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { SelectField } from '../../components/forms/SelectField';
import { Icon } from '../../components/Icon';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../components/useAction';
import { listRateColumns } from '../../formats/shapefile/interpretLayer';
import { SOURCE_RATE_UNITS } from '../../formats/shapefile/statedUnits';
import { useFormatters } from '../../i18n/useFormatters';
import { canImportAsBoundaries, getOutlineKey } from '../../services/importer/importDraft';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { RateMapFigures } from './RateMapFigures';

const ROLE_ICONS = { prescription: 'texture-box', boundaries: 'vector-polygon', skip: 'cancel' };

function PrescriptionChoices({ draft, layer, entry, onChange }) {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormatters();
  const existingFields = useServiceState('fields', (state) => state.fields);
  const columnOptions = listRateColumns(layer).map(({ name, range }) => ({
    value: name,
    label: name,
    description: t('layer.range', { min: formatNumber(range.min), max: formatNumber(range.max) }),
  }));
  if (columnOptions.length === 0)
    return <InlineNotice tone="danger" message={t('layer.noRateColumn')} />;

  const fieldOptions = [
    { value: getOutlineKey(layer), label: t('layer.newField') },
    ...draft.fields
      .filter(({ choice, layerKey }) => choice.action !== 'skip' && layerKey !== layer.key)
      .map(({ key, name, choice }) => ({
        value: key,
        label: choice.name ?? name,
        description: t('layer.importedField'),
      })),
    ...existingFields.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <View style={styles.row}>
        <SelectField
          style={styles.column}
          label={t('layer.rateColumn')}
          placeholder={t('layer.choose')}
          options={columnOptions}
          value={layer.rateColumnName}
          hint={columnOptions.find(({ value }) => value === layer.rateColumnName)?.description}
          onChange={(rateColumnName) => onChange({ rateColumnName })}
        />
        <SelectField
          style={styles.column}
          label={t('layer.unit')}
          placeholder={t('layer.choose')}
          options={SOURCE_RATE_UNITS.map(({ unit }) => ({
            value: unit,
            label: unit.replace('seeds', t('common:units.seeds')),
          }))}
          value={layer.unit}
          onChange={(unit) => onChange({ unit })}
        />
      </View>
      {entry && (
        <>
          <SelectField
            label={t('layer.field')}
            placeholder={t('layer.choose')}
            options={fieldOptions}
            value={layer.fieldKey}
            onChange={(fieldKey) => onChange({ fieldKey })}
          />
          {layer.skippedCount > 0 && (
            <InlineNotice
              tone="warning"
              message={t('errors.skippedRates', { count: layer.skippedCount })}
            />
          )}
          <RateMapFigures entry={entry} />
        </>
      )}
    </>
  );
}

function NameColumnSelect({ layer, onChange }) {
  const { t } = useTranslation('import');
  const columnOptions = layer.columns.map(({ name, readText }) => ({
    value: name,
    label: name,
    description: readText(layer.features[0].row),
  }));
  return (
    <SelectField
      label={t('layer.nameColumn')}
      options={[
        { value: null, label: t('layer.fileName'), description: layer.name },
        ...columnOptions,
      ]}
      value={layer.nameColumnName}
      onChange={(nameColumnName) => onChange({ nameColumnName })}
    />
  );
}

/** One shapefile: whether it is a prescription or boundaries, and how its columns are read. */
export function LayerCard({ draft, layer, entry, onSelect }) {
  const { t } = useTranslation('import');
  const { importer } = useServices();
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const [changeLayer] = useAction((changes) => {
    onSelect();
    return importer.updateLayer(layer.key, changes);
  });
  const roleOptions = Object.entries(ROLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`layer.roles.${value}`),
    disabled: value === 'boundaries' && !canImportAsBoundaries(layer),
  }));

  return (
    <Card isFlush>
      <ListRow
        icon={ROLE_ICONS[layer.role]}
        tone={layer.role === 'skip' ? 'neutral' : 'info'}
        title={layer.name}
        subtitle={`${t(`layer.roles.${layer.role}`)} · ${t('layer.polygons', { count: layer.features.length })}`}
        trailing={<Icon name="pencil-outline" color="primaryText" />}
        onPress={() => setIsChoosingRole(true)}
      />
      {layer.role !== 'skip' && (
        <View style={styles.choices}>
          {layer.role === 'prescription' ? (
            <PrescriptionChoices draft={draft} layer={layer} entry={entry} onChange={changeLayer} />
          ) : (
            <NameColumnSelect layer={layer} onChange={changeLayer} />
          )}
        </View>
      )}
      {isChoosingRole && (
        <OptionDialog
          title={t('layer.role')}
          options={roleOptions}
          value={layer.role}
          onSelect={(role) => changeLayer({ role })}
          onDismiss={() => setIsChoosingRole(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flex: 1, minWidth: 124 },
  choices: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/forms/TextField';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/theme';
import { EditorCard } from './EditorCard';
import { hasReportedSections } from './implementForm';
import { NumberField } from './NumberFields';

/** Empty cells that keep the fields of the last row as wide as the others. */
const FILLER_KEYS = ['a', 'b', 'c', 'd'];

function CommonWidthField() {
  const { t } = useTranslation('implements');
  const { getUnitLabel } = useFormatters();
  const { setValue } = useFormContext();
  const widths = useWatch({ name: 'widths' });
  return (
    <TextField
      label={t('editor.allWidths')}
      unit={getUnitLabel('m')}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      placeholder={t('editor.mixedWidths')}
      value={widths.every((text) => text === widths[0]) ? widths[0] : ''}
      onChangeText={(text) =>
        setValue(
          'widths',
          widths.map(() => text),
          { shouldDirty: true, shouldValidate: true },
        )
      }
    />
  );
}

const BoomWidthFields = memo(function BoomWidthFields({ boom, hasHeading }) {
  const { t } = useTranslation('implements');
  return (
    <>
      {hasHeading && (
        <AppText variant="label">
          {boom.label || t('editor.boom', { number: boom.index + 1 })}
        </AppText>
      )}
      <View style={styles.grid}>
        {boom.sectionIndexes.map((index) => (
          <NumberField
            key={index}
            name={`widths.${index}`}
            unit="m"
            label={t('editor.section', { number: index + 1 })}
            style={styles.field}
          />
        ))}
        {FILLER_KEYS.map((key) => (
          <View key={key} style={styles.cell} />
        ))}
      </View>
    </>
  );
});

/** The width of each section, or one optional width for an implement that reports no sections. */
export function SectionWidthsCard({ implement }) {
  const { t } = useTranslation('implements');
  if (!hasReportedSections(implement)) {
    return (
      <EditorCard title={t('card.workingWidth')} description={t('editor.manualWidthHelp')}>
        <NumberField name="widths.0" unit="m" label={t('editor.manualWidth')} />
      </EditorCard>
    );
  }
  return (
    <EditorCard title={t('editor.sections')} description={t('editor.sectionsHelp')}>
      {implement.sectionCount > 1 && <CommonWidthField />}
      {implement.booms.map((boom) => (
        <BoomWidthFields key={boom.index} boom={boom} hasHeading={implement.booms.length > 1} />
      ))}
    </EditorCard>
  );
}

const CELL_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 100 };

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  cell: CELL_STYLE,
  field: { ...CELL_STYLE, marginBottom: spacing.sm },
});

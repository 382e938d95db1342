import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/theme';
import { NUMBER_FIELDS } from './implementForm';

/** The directions of each axis, negative first. */
const DIRECTIONS = { x: ['behind', 'ahead'], y: ['left', 'right'] };

/** A decimal field of the implement form; `unit` is metric and defaults to that of the field `name`. */
export function NumberField({ name, unit = NUMBER_FIELDS[name].unit, ...fieldProps }) {
  const { control } = useFormContext();
  const { getUnitLabel } = useFormatters();
  return (
    <FormTextField
      control={control}
      name={name}
      unit={getUnitLabel(unit)}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

/** A distance along `axis`, with its direction. */
export function OffsetField({ name, axis, label }) {
  const { t } = useTranslation('implements');
  const { field } = useController({ name: `signs.${name}` });
  const options = DIRECTIONS[axis].map((direction, index) => ({
    value: index === 0 ? -1 : 1,
    label: t(`directions.${direction}`),
  }));
  return (
    <View style={styles.offset}>
      <NumberField name={name} label={label} style={styles.distance} />
      <FieldFrame label={t('editor.directionLabel')}>
        <SegmentedControl
          label={t('editor.direction', { label })}
          options={options}
          value={field.value}
          onChange={field.onChange}
          style={styles.direction}
        />
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  offset: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  distance: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  direction: { width: 156, padding: 1 },
});

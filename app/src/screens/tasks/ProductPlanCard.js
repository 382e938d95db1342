import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/forms/FormTextField';
import { SelectField } from '../../components/forms/SelectField';
import { useFormatters } from '../../i18n/useFormatters';
import { useFieldPrescriptions } from '../../stores/farmSelectors';

/** Chooses the prescription and default rate of the form's product number `index`. */
export function ProductPlanCard({ control, index, product, implementLabel, fieldId }) {
  const { t } = useTranslation('tasks');
  const { getUnitLabel, formatRange } = useFormatters();
  const { field: prescriptionField } = useController({
    control,
    name: `products.${index}.prescriptionId`,
  });
  const { value, onChange } = prescriptionField;
  const prescriptions = useFieldPrescriptions(fieldId).filter(
    ({ productUnit }) => productUnit === product.unit,
  );
  const unitLabel = getUnitLabel(product.unit);
  const options = [
    { value: null, label: t('editor.noPrescription') },
    ...prescriptions.map(({ id, name, minRate, maxRate }) => ({
      value: id,
      label: name,
      description: formatRange(minRate, maxRate, product.unit),
    })),
  ];
  return (
    <Card>
      <AppText variant="label" color="primaryText">
        {[product.name, implementLabel].filter(Boolean).join(' · ')}
      </AppText>
      <SelectField
        label={t('editor.prescription')}
        options={options}
        value={value}
        onChange={onChange}
        hint={
          fieldId &&
          prescriptions.length === 0 &&
          t('editor.noPrescriptionForUnit', { unit: unitLabel })
        }
      />
      <FormTextField
        control={control}
        name={`products.${index}.rateText`}
        label={t('editor.defaultRate')}
        hint={value && t('editor.defaultRateHint')}
        inputMode="decimal"
        unit={unitLabel}
      />
    </Card>
  );
}

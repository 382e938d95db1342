import { useTranslation } from 'react-i18next';
import { useServiceState } from '../../stores/servicesContext';
import { SelectField } from '../forms/SelectField';

/** Chooses one of the farm's fields by id. */
export function FieldSelect(selectProps) {
  const { t } = useTranslation('fields');
  const fields = useServiceState('fields', (state) => state.fields);
  const options = fields.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField options={options} placeholder={t('list.choose')} {...selectProps} />;
}

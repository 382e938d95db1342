import { useTranslation } from 'react-i18next';

import { EditorCard } from './EditorCard';
import { NumberField } from './NumberFields';

/** The default rate of each product. */
export function ProductsCard({ products }) {
  const { t } = useTranslation('implements');
  return (
    <EditorCard title={t('editor.rates')} description={t('editor.ratesHelp')}>
      {products.map(({ id, name, unit }, index) => (
        <NumberField
          key={id}
          name={`rates.${index}`}
          unit={unit}
          label={name}
          placeholder={t('card.noRate')}
        />
      ))}
    </EditorCard>
  );
}

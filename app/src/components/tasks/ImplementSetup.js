import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { isImplementControllable } from '../../services/tasks/taskSetup';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { AppDialog } from '../dialogs/AppDialog';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RateEntry } from './RateEntry';
import { SetupChip, SetupChoice } from './SetupChip';

function ProductSetup({ product, prescriptions, onChange }) {
  const { t } = useTranslation('run');
  const { formatRange, formatQuantity } = useFormatters();
  const [isEditingRate, setIsEditingRate] = useState(false);
  const name = product.name ?? t('rates.product');
  const describeRange = ({ minRate, maxRate, productUnit }) =>
    formatRange(minRate, maxRate, productUnit);
  const selected = prescriptions.find(({ id }) => id === product.prescriptionId);
  const options = [
    { value: null, label: t('start.noPrescription') },
    ...prescriptions.map((prescription) => ({
      value: prescription.id,
      label: prescription.name,
      description:
        prescription.productUnit === product.unit
          ? describeRange(prescription)
          : t('start.otherUnit', { range: describeRange(prescription) }),
      disabled: prescription.productUnit !== product.unit,
    })),
  ];

  function selectPrescription(prescriptionId) {
    const prescription = prescriptions.find(({ id }) => id === prescriptionId);
    onChange({ prescriptionId, defaultRate: prescription?.defaultRate ?? product.defaultRate });
  }

  const hasRate = product.defaultRate !== null;
  const rateLabel = t('rates.defaultRateOf', { product: name });
  return (
    <View style={styles.product}>
      <SetupChoice
        caption={selected ? `${name} · ${describeRange(selected)}` : name}
        label={t('start.prescriptionOf', { product: name })}
        options={options}
        placeholder={t('start.noPrescription')}
        style={styles.prescription}
        value={product.prescriptionId}
        onChange={selectPrescription}
      />
      <SetupChip
        caption={t('rates.defaultRate')}
        icon="pencil-outline"
        isWarning={!hasRate}
        label={rateLabel}
        style={styles.rate}
        text={hasRate ? formatQuantity(product.defaultRate, product.unit) : t('start.noRate')}
        onPress={() => setIsEditingRate(true)}
      />
      {isEditingRate && (
        <AppDialog maxWidth={380} title={rateLabel} onDismiss={() => setIsEditingRate(false)}>
          <RateEntry
            rate={product.defaultRate}
            unit={product.unit}
            onSubmit={(defaultRate) => {
              onChange({ defaultRate });
              setIsEditingRate(false);
            }}
          />
        </AppDialog>
      )}
    </View>
  );
}

/** Whether an implement takes part in a task, and the rate source of each of its `products`. */
export function ImplementSetup(props) {
  const { implement, isIncluded, products, prescriptions, onToggle, onChangeProduct } = props;
  const { t } = useTranslation('run');
  const { formatQuantity } = useFormatters();
  const isOnBus = isImplementControllable(implement);
  const widthText = implement.workingWidthM > 0 ? formatQuantity(implement.workingWidthM, 'm') : '';
  return (
    <View style={styles.implement}>
      <Touchable
        aria-checked={isIncluded}
        label={implement.label}
        role="checkbox"
        style={styles.checkbox}
        onPress={onToggle}
      >
        <Icon
          color={isIncluded ? 'primaryText' : 'muted'}
          name={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
        />
        <View style={styles.texts}>
          <AppText numberOfLines={1} variant="label">
            {implement.label}
          </AppText>
          <AppText color={isOnBus ? 'muted' : 'warning'} numberOfLines={1} variant="small">
            {isOnBus ? widthText : t('start.notConnected')}
          </AppText>
        </View>
      </Touchable>
      {isIncluded && (
        <View style={styles.products}>
          {products.map((product) => (
            <ProductSetup
              key={product.productId}
              prescriptions={prescriptions}
              product={product}
              onChange={(changes) => onChangeProduct(product.productId, changes)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  implement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  checkbox: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: TOUCH_TARGET_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  products: { flexGrow: 8, flexBasis: 290, gap: spacing.sm },
  product: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  prescription: { flexGrow: 4, flexBasis: 200 },
  rate: { flexGrow: 1, flexBasis: 140 },
});

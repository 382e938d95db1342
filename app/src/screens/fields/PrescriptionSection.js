import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../stores/servicesContext';
import { RecordSection } from './RecordSection';

/** A field's prescriptions; a tap shows one on the map. */
export function PrescriptionSection({ field, prescriptions, layerId, onShowLayer }) {
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const services = useServices();
  const { formatRange } = useFormatters();
  const [isAdding, setIsAdding] = useState(false);
  const [prescriptionToDelete, setPrescriptionToDelete] = useState(null);

  return (
    <>
      <RecordSection
        title={t('detail.prescriptions')}
        emptyText={t('detail.noPrescriptions')}
        addLabel={t('detail.addPrescription')}
        onAdd={() => setIsAdding(true)}
      >
        {prescriptions.map((prescription, index) => (
          <ListRow
            key={prescription.id}
            icon={prescription.id === layerId ? 'layers' : 'layers-outline'}
            tone={prescription.id === layerId ? 'info' : 'neutral'}
            title={prescription.name}
            subtitle={formatRange(
              prescription.minRate,
              prescription.maxRate,
              prescription.productUnit,
            )}
            hasDivider={index > 0}
            onPress={() => onShowLayer(prescription.id)}
            action={
              <IconButton
                icon="trash-can-outline"
                color="muted"
                label={t('detail.deletePrescription', { name: prescription.name })}
                onPress={() => setPrescriptionToDelete(prescription)}
              />
            }
          />
        ))}
      </RecordSection>
      <OptionDialog
        visible={isAdding}
        title={t('detail.addPrescription')}
        options={[
          { value: 'PrescriptionEditor', icon: 'vector-polygon', label: t('detail.drawZones') },
          { value: 'Import', icon: 'file-import-outline', label: t('create.import') },
        ]}
        onSelect={(routeName) => navigation.navigate(routeName, { fieldId: field.id })}
        onDismiss={() => setIsAdding(false)}
      />
      {prescriptionToDelete && (
        <ConfirmDialog
          isDestructive
          title={t('delete.title', { name: prescriptionToDelete.name })}
          message={t('delete.prescriptionMessage')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => services.prescriptions.deletePrescription(prescriptionToDelete.id)}
          onDismiss={() => setPrescriptionToDelete(null)}
        />
      )}
    </>
  );
}

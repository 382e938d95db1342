import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { canResetCoverage, ResetCoverageDialog } from '../../components/farm/ResetCoverageDialog';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import { useFieldLines, useFieldPrescriptions, useFieldTasks } from '../../stores/farmSelectors';
import { useServices } from '../../stores/servicesContext';

function DeleteFieldDialog({ field, onDismiss }) {
  const { t } = useTranslation('fields');
  const { fields } = useServices();
  const leaveScreen = useLeaveScreen('Fields');
  const counts = {
    tasks: useFieldTasks(field.id).length,
    prescriptions: useFieldPrescriptions(field.id).length,
    lines: useFieldLines(field.id).length,
  };
  const dependents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`counts.${key}`, { count }));

  async function deleteField() {
    await fields.deleteField(field.id);
    leaveScreen();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('delete.title', { name: field.name })}
      message={t(dependents.length > 0 ? 'delete.messageWithRecords' : 'delete.message', {
        records: dependents.join(', '),
      })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={deleteField}
      onDismiss={onDismiss}
    />
  );
}

/** The field's menu and the dialogs that it opens; `dialog` names the open one. */
export function FieldActions({ field, dialog, onChangeDialog }) {
  const { t } = useTranslation('fields');
  const navigation = useNavigation();
  const { fields } = useServices();
  const resettableTasks = useFieldTasks(field.id).filter(canResetCoverage);
  const closeDialog = () => onChangeDialog(null);

  const options = [
    { value: 'rename', icon: 'pencil-outline', label: t('common:actions.rename') },
    { value: 'FieldEditor', icon: 'vector-polygon', label: t('actions.editBoundary') },
    { value: 'OfflineAreaEditor', icon: 'download-outline', label: t('actions.downloadMap') },
    {
      value: 'reset',
      icon: 'eraser',
      tone: 'warning',
      label: t('reset.title'),
      disabled: resettableTasks.length === 0,
    },
    { value: 'delete', icon: 'trash-can-outline', tone: 'danger', label: t('actions.deleteField') },
  ];
  const dialogs = {
    rename: (
      <TextPromptDialog
        title={t('common:actions.rename')}
        label={t('editor.name')}
        initialText={field.name}
        onSubmit={(name) => fields.updateField(field.id, { name })}
        onDismiss={closeDialog}
      />
    ),
    reset: <ResetCoverageDialog tasks={resettableTasks} onDismiss={closeDialog} />,
    delete: <DeleteFieldDialog field={field} onDismiss={closeDialog} />,
  };
  const selectOption = (value) =>
    value in dialogs ? onChangeDialog(value) : navigation.navigate(value, { fieldId: field.id });

  if (dialog === 'menu')
    return (
      <OptionDialog
        title={field.name}
        options={options}
        onSelect={selectOption}
        onDismiss={closeDialog}
      />
    );
  return dialogs[dialog] ?? null;
}

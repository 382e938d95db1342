import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../components/useAction';
import { useServices } from '../../stores/servicesContext';
import { RenameDialog } from './RenameDialog';
import { useLineTexts } from './useLineTexts';
import { WidthDialog } from './WidthDialog';

/** The "more" button of a line, with the dialogs that it opens. */
export function LineMenu({ line, isActive }) {
  const { t } = useTranslation('guidance');
  const { guidance } = useServices();
  const { formatWidth } = useLineTexts();
  const [openDialog, setOpenDialog] = useState(null);
  const [activateLine] = useAction(guidance.activateLine);
  const closeDialog = () => setOpenDialog(null);

  const options = [
    isActive && { value: 'deactivate', icon: 'stop-circle-outline', label: t('line.deactivate') },
    {
      value: 'width',
      icon: 'arrow-expand-horizontal',
      label: t('width.title'),
      description: formatWidth(line.widthM),
    },
    { value: 'rename', icon: 'pencil-outline', label: t('common:actions.rename') },
    {
      value: 'delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('common:actions.delete'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color="muted"
        label={t('line.actions', { name: line.name })}
        onPress={() => setOpenDialog('menu')}
      />
      <OptionDialog
        visible={openDialog === 'menu'}
        title={line.name}
        options={options}
        onSelect={(choice) =>
          choice === 'deactivate' ? activateLine(null) : setOpenDialog(choice)
        }
        onDismiss={closeDialog}
      />
      {openDialog === 'width' && (
        <WidthDialog
          widthM={line.widthM}
          onSubmit={(widthM) => guidance.setLineWidth(line.id, widthM)}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'rename' && (
        <RenameDialog
          name={line.name}
          onSubmit={(name) => guidance.renameLine(line.id, name)}
          onDismiss={closeDialog}
        />
      )}
      <ConfirmDialog
        visible={openDialog === 'delete'}
        isDestructive
        title={t('line.deleteTitle', { name: line.name })}
        message={t('line.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => guidance.deleteLine(line.id)}
        onDismiss={closeDialog}
      />
    </>
  );
}

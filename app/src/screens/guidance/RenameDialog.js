import { useTranslation } from 'react-i18next';

import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { MAX_LINE_NAME_LENGTH } from '../../domain/guidance/guidanceLines';

/** Asks for a line's name. */
export function RenameDialog({ name, onSubmit, onDismiss }) {
  const { t } = useTranslation('guidance');
  return (
    <TextPromptDialog
      title={t('line.renameTitle')}
      icon="pencil-outline"
      label={t('line.name')}
      initialText={name}
      maxLength={MAX_LINE_NAME_LENGTH}
      onSubmit={onSubmit}
      onDismiss={onDismiss}
    />
  );
}

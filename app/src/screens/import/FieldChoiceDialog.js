import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { TextPromptDialog } from '../../components/dialogs/TextPromptDialog';
import { MAX_FIELD_NAME_LENGTH } from '../../domain/fields/fieldNames';
import { useServiceState, useServices } from '../../stores/servicesContext';
import { ACTION_CHIPS } from './actionChips';

/** Asks what becomes of one imported field. It stays mounted after `onDismiss` for its follow-up dialogs. */
export function FieldChoiceDialog({ field, isOpen, onDismiss }) {
  const { t } = useTranslation('import');
  const { importer } = useServices();
  const existingFields = useServiceState('fields', (state) => state.fields);
  const [followUp, setFollowUp] = useState(null);
  const target = existingFields.find(
    ({ id }) => id === (field.choice.fieldId ?? field.sameNameFieldId),
  );
  const setChoice = (action, fieldId) => importer.setFieldChoice(field.key, { action, fieldId });

  const actions = {
    create: field.boundary && (() => setFollowUp('name')),
    merge: target && (() => setChoice('merge', target.id)),
    replace:
      target && field.boundary && !field.isOutline && (() => setChoice('replace', target.id)),
    mergeOther: existingFields.length > (target ? 1 : 0) && (() => setFollowUp('field')),
    skip: () => setChoice('skip'),
  };
  const options = Object.keys(actions)
    .filter((value) => actions[value])
    .map((value) => ({
      ...(ACTION_CHIPS[value] ?? ACTION_CHIPS.merge),
      value,
      label: t(`fields.choices.${value}`, { name: target?.name }),
    }));

  if (followUp === 'name') {
    return (
      <TextPromptDialog
        title={t('fields.outcomes.create')}
        label={t('fields.name')}
        initialText={field.choice.name ?? field.name}
        maxLength={MAX_FIELD_NAME_LENGTH}
        confirmLabel={t('common:actions.done')}
        onSubmit={(name) => importer.renameField(field.key, name)}
        onDismiss={() => setFollowUp(null)}
      />
    );
  }
  if (followUp === 'field') {
    return (
      <OptionDialog
        title={t('layer.field')}
        options={existingFields.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.choice.fieldId ?? null}
        onSelect={(fieldId) => setChoice('merge', fieldId)}
        onDismiss={() => setFollowUp(null)}
      />
    );
  }
  return (
    isOpen && (
      <OptionDialog
        title={field.choice.name ?? field.name}
        options={options}
        onSelect={(value) => actions[value]()}
        onDismiss={onDismiss}
      />
    )
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../stores/servicesContext';
import { ACTION_CHIPS } from './actionChips';
import { describeCounts } from './describeCounts';
import { FieldChoiceDialog } from './FieldChoiceDialog';
import { ShowMoreButton } from './ShowMoreButton';
import { usePagedItems } from './usePagedItems';

const FIRST_PAGE_SIZE = 8;
const CONFLICT_ACTIONS = ['merge', 'create', 'skip'];

function getOutcomeKey({ choice: { action }, boundary, isOutline, tasks, guidanceLines }) {
  if (action === 'create' && isOutline) return 'createOutline';
  const needsField = !boundary && tasks.length + guidanceLines.length > 0;
  return action === 'skip' && needsField ? 'needsField' : action;
}

function FieldRow({ field, hasDivider, onPress }) {
  const { t } = useTranslation('import');
  const { formatArea } = useFormatters();
  const { fields } = useServices();
  const { action, name = field.name, fieldId } = field.choice;
  const contents = [
    field.boundary
      ? formatArea(field.areaHa)
      : t(field.isPlaceholder ? 'fields.taskWithoutField' : 'fields.noBoundary'),
    describeCounts({ guidanceLines: field.guidanceLines.length, tasks: field.tasks.length }, t),
  ];
  return (
    <ListRow
      {...ACTION_CHIPS[action]}
      title={name}
      subtitle={`${contents.filter(Boolean).join(' · ')}\n${t(`fields.outcomes.${getOutcomeKey(field)}`, { name: fields.getField(fieldId)?.name })}`}
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}

function NameConflictSelect({ conflictingFields }) {
  const { t } = useTranslation('import');
  const { importer } = useServices();
  return (
    <Card>
      <SelectField
        label={t('fields.conflict.title', { count: conflictingFields.length })}
        placeholder={t('fields.conflict.mixed')}
        options={CONFLICT_ACTIONS.map((value) => ({
          ...ACTION_CHIPS[value],
          value,
          label: t(`fields.conflict.${value}`),
        }))}
        value={CONFLICT_ACTIONS.find((action) =>
          conflictingFields.every(({ choice }) => choice.action === action),
        )}
        hint={t('fields.conflict.message')}
        onChange={importer.resolveNameConflicts}
      />
    </Card>
  );
}

/** The draft's fields and what becomes of each; tapping one shows it on the map and offers the choices. */
export function FieldList({ fields, onSelect }) {
  const { t } = useTranslation('import');
  const [dialog, setDialog] = useState({ key: null, isOpen: false });
  const { visibleItems, ...paging } = usePagedItems(fields, FIRST_PAGE_SIZE);
  if (fields.length === 0) return null;
  const conflictingFields = fields.filter(
    ({ sameNameFieldId, boundary }) => sameNameFieldId && boundary,
  );
  const dialogField = fields.find(({ key }) => key === dialog.key);

  return (
    <Section title={t('fields.title')}>
      {conflictingFields.length > 0 && <NameConflictSelect conflictingFields={conflictingFields} />}
      <Card isFlush>
        {visibleItems.map((field, index) => (
          <FieldRow
            key={field.key}
            field={field}
            hasDivider={index > 0}
            onPress={() => {
              onSelect(field.key);
              setDialog({ key: field.key, isOpen: true });
            }}
          />
        ))}
        <ShowMoreButton {...paging} />
      </Card>
      {dialogField && (
        <FieldChoiceDialog
          field={dialogField}
          isOpen={dialog.isOpen}
          onDismiss={() => setDialog({ ...dialog, isOpen: false })}
        />
      )}
    </Section>
  );
}

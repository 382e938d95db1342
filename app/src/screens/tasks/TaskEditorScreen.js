import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FieldSelect } from '../../components/farm/FieldSelect';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../components/useAction';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { ProductPlanCard } from './ProductPlanCard';
import { createTaskFormSchema, createTaskFormValues, MAX_TASK_NAME_LENGTH } from './taskForm';

const FORM_MAX_WIDTH = 620;

function ImplementChoice({ implementList, implementIds, onChange }) {
  const { t } = useTranslation('tasks');
  const { formatQuantity } = useFormatters();
  if (implementList.length === 0) return <InlineNotice message={t('editor.noImplements')} />;
  return (
    <Card isFlush>
      {implementList.map(({ id, label, workingWidthM, sectionCount }, index) => (
        <CheckboxRow
          key={id}
          icon="tractor-variant"
          title={label}
          subtitle={
            sectionCount > 0 &&
            `${formatQuantity(workingWidthM, 'm')} · ${t('editor.sectionCount', { count: sectionCount })}`
          }
          hasDivider={index > 0}
          isChecked={implementIds.includes(id)}
          onChange={(isChecked) =>
            onChange(
              isChecked ? [...implementIds, id] : implementIds.filter((other) => other !== id),
            )
          }
        />
      ))}
    </Card>
  );
}

export function TaskEditorScreen({ route, navigation }) {
  const { t } = useTranslation('tasks');
  const { tasks, implementRegistry } = useServices();
  const { formatInput, parseInput } = useFormatters();
  const hasFields = useServiceState('fields', ({ fields }) => fields.length > 0);
  const [implementList] = useState(() =>
    implementRegistry.store
      .getState()
      .implementList.filter(({ hasTaskController }) => hasTaskController),
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: createTaskFormValues({
      fieldId: route.params?.fieldId ?? null,
      implementList,
      formatInput,
    }),
    resolver: zodResolver(createTaskFormSchema({ t, parseInput })),
  });
  const [fieldId, implementIds, products] = useWatch({
    control,
    name: ['fieldId', 'implementIds', 'products'],
  });
  const isSavedRef = useRef(false);

  const [createTask, isSaving] = useAction(async (plan) => {
    const task = await tasks.createTask(plan);
    isSavedRef.current = true;
    navigation.replace('TaskDetail', { taskId: task.id });
  });

  function changeField(id) {
    setValue('fieldId', id, { shouldDirty: true, shouldValidate: true });
    products.forEach((_, index) => setValue(`products.${index}.prescriptionId`, null));
  }

  if (!hasFields) {
    return (
      <Screen title={t('list.newTask')}>
        <EmptyState
          icon="vector-polygon"
          title={t('fields:list.emptyTitle')}
          message={t('editor.needsField')}
        >
          <AppButton
            label={t('fields:list.title')}
            onPress={() => openDestination(navigation, 'Fields')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const productCards = products
    .map(
      (product, index) =>
        implementIds.includes(product.implementId) && (
          <ProductPlanCard
            key={product.productId}
            control={control}
            index={index}
            product={product}
            fieldId={fieldId}
          />
        ),
    )
    .filter(Boolean);
  return (
    <Screen
      title={t('list.newTask')}
      footer={
        <AppButton
          icon="check"
          label={t('editor.create')}
          isLoading={isSaving}
          onPress={handleSubmit(createTask)}
        />
      }
    >
      <ScrollContent maxWidth={FORM_MAX_WIDTH}>
        <Card>
          <FieldSelect
            label={t('editor.field')}
            value={fieldId}
            onChange={changeField}
            error={formState.errors.fieldId?.message}
          />
          <FormTextField
            control={control}
            name="name"
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            maxLength={MAX_TASK_NAME_LENGTH}
          />
        </Card>
        <Section title={t('editor.implements')}>
          <ImplementChoice
            implementList={implementList}
            implementIds={implementIds}
            onChange={(ids) => setValue('implementIds', ids, { shouldDirty: true })}
          />
        </Section>
        {productCards.length > 0 && <Section title={t('detail.products')}>{productCards}</Section>}
      </ScrollContent>
      <DiscardGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

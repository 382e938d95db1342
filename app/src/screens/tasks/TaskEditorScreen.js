import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/dialogs/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { FieldSelect } from '../../components/farm/FieldSelect';
import { useLeaveScreen } from '../../components/farm/useLeaveScreen';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { InlineNotice } from '../../components/InlineNotice';
import { openDestination } from '../../components/navigation/routes';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../components/useAction';
import { useFormatters } from '../../i18n/useFormatters';
import { mergeProducts } from '../../services/tasks/taskSetup';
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

/** Creates a task, on the field `fieldId` if one is given, or edits the planned task `taskId`. */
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
  const leaveScreen = useLeaveScreen('Tasks');
  const task = tasks.getTask(route.params?.taskId);
  const [defaultValues] = useState(() => {
    const plan = task
      ? { ...task, ...tasks.proposeTaskSetup({ taskId: task.id }) }
      : { fieldId: route.params?.fieldId ?? null };
    return createTaskFormValues({ plan, implementList, formatInput });
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createTaskFormSchema({ t, parseInput })),
  });
  const [fieldId, implementIds, products] = useWatch({
    control,
    name: ['fieldId', 'implementIds', 'products'],
  });
  const isSavedRef = useRef(false);

  async function createTask(plan) {
    const { id } = await tasks.createTask(plan);
    isSavedRef.current = true;
    navigation.replace('TaskDetail', { taskId: id });
  }

  async function updateTask(plan) {
    await tasks.updateTask(task.id, { ...plan, products: mergeProducts(task, plan.products) });
    isSavedRef.current = true;
    leaveScreen();
  }

  const [saveTask, isSaving] = useAction(task ? updateTask : createTask);

  function changeField(id) {
    if (id === fieldId) return;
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
            implementLabel={implementRegistry.getImplement(product.implementId)?.label}
            fieldId={fieldId}
          />
        ),
    )
    .filter(Boolean);
  return (
    <Screen
      title={t(task ? 'editor.editTitle' : 'list.newTask')}
      footer={
        <AppButton
          icon="check"
          label={t(task ? 'common:actions.save' : 'editor.create')}
          isLoading={isSaving}
          onPress={handleSubmit(saveTask)}
        />
      }
    >
      <ScrollContent maxWidth={FORM_MAX_WIDTH}>
        <Card>
          <FieldSelect
            label={t('editor.field')}
            value={fieldId}
            onChange={changeField}
            // An imported task goes back to the farm software with its own field.
            disabled={Boolean(task?.origin)}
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

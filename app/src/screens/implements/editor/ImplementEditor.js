import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../../components/AppButton';
import { DeferredContent } from '../../../components/DeferredContent';
import { DiscardGuard } from '../../../components/dialogs/DiscardGuard';
import { openDestination } from '../../../components/navigation/routes';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useAction } from '../../../components/useAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, spacing } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { GeometryDrawing } from '../drawings/GeometryDrawing';
import { CountersCard } from './CountersCard';
import { DeviceCard } from './DeviceCard';
import { createImplementForm } from './implementForm';
import { MountingCards } from './MountingCards';
import { ProductsCard } from './ProductsCard';
import { SectionWidthsCard } from './SectionWidthsCard';
import { SwitchingCards } from './SwitchingCards';
import { usePreview } from './usePreview';

const PORTRAIT_DRAWING_SHARE = 0.25;

function LiveDrawing({ implementForm, style }) {
  return <GeometryDrawing implement={usePreview(implementForm)} style={style} />;
}

/** The form of one implement, beside a scale drawing that stays in view. */
export function ImplementEditor({ implement }) {
  const { t } = useTranslation('implements');
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useStyles();
  const { isLandscape, height } = useLayout();
  const { implementRegistry, notices } = useServices();
  const lookAheadS = useServiceState('settings', (state) => state.lookAheadS);
  const isSavedRef = useRef(false);
  const implementForm = useMemo(
    () => createImplementForm({ implement, lookAheadS, formatters, t }),
    [implement, lookAheadS, formatters, t],
  );
  const form = useForm({
    mode: 'onTouched',
    // An untouched field follows the implement, or Save would store its old value as an edit.
    values: implementForm.getSavedValues(),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(implementForm.schema),
  });

  function leaveEditor() {
    if (navigation.canGoBack()) navigation.goBack();
    else openDestination(navigation, 'Implements');
  }

  const [saveValues, isSaving] = useAction(async (values) => {
    await implementRegistry.updateImplement(implement.id, implementForm.readEdits(values));
    isSavedRef.current = true;
    notices.showNotice({
      code: 'implements.editor.saved',
      details: { label: values.label },
      tone: 'success',
    });
    leaveEditor();
  });

  async function removeImplement() {
    await implementRegistry.removeImplement(implement.id);
    isSavedRef.current = true;
    leaveEditor();
  }

  const saveButton = (
    <AppButton
      variant={isLandscape ? 'outline' : 'primary'}
      icon="check"
      label={t('common:actions.save')}
      isLoading={isSaving}
      style={[styles.saveButton, isLandscape && styles.headerButton]}
      onPress={() => form.handleSubmit(saveValues)()}
    />
  );

  return (
    // In landscape, a footer and the keyboard would leave no room for the field.
    <Screen
      title={implement.label}
      subtitle={t('editor.subtitle')}
      {...(isLandscape ? { accessory: saveButton } : { footer: saveButton })}
    >
      <FormProvider {...form}>
        <View style={isLandscape ? styles.row : styles.fill}>
          <LiveDrawing
            implementForm={implementForm}
            style={
              isLandscape
                ? styles.sideDrawing
                : [styles.topDrawing, { height: height * PORTRAIT_DRAWING_SHARE }]
            }
          />
          <ScrollContent style={isLandscape ? styles.sideForm : styles.fill}>
            <MountingCards implementForm={implementForm} />
            <DeferredContent>
              <SectionWidthsCard implement={implement} />
              {implement.products.length > 0 && <ProductsCard products={implement.products} />}
              <SwitchingCards implementForm={implementForm} />
              <CountersCard implement={implement} />
              <DeviceCard
                implement={implement}
                onRestore={() =>
                  form.reset(implementForm.getBaselineValues(), {
                    keepDefaultValues: true,
                    keepDirtyValues: false,
                    keepErrors: false,
                  })
                }
                onRemove={removeImplement}
              />
            </DeferredContent>
          </ScrollContent>
        </View>
      </FormProvider>
      <DiscardGuard hasChanges={form.formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  sideDrawing: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  sideForm: { flexGrow: 0, flexShrink: 0, width: '50%', minWidth: 350, maxWidth: 460 },
  topDrawing: { borderBottomWidth: 1, borderBottomColor: colors.border },
  saveButton: { alignSelf: 'flex-end', minWidth: 140 },
  headerButton: { marginRight: spacing.sm },
}));

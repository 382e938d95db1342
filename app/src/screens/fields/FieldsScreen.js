import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/farm/CardList';
import { FloatingButton } from '../../components/FloatingButton';
import { SearchBar } from '../../components/forms/SearchBar';
import { useFuzzySearch } from '../../components/forms/useFuzzySearch';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { useLayout } from '../../theme/useLayout';
import { FarmMap } from './FarmMap';
import { FieldCard, MIN_FIELD_CARD_HEIGHT } from './FieldCard';

const VIEW_ICONS = { list: 'format-list-bulleted', map: 'map-outline' };
const CREATION_ICONS = {
  draw: 'vector-polygon',
  drive: 'tractor-variant',
  import: 'file-import-outline',
};

export function FieldsScreen({ navigation }) {
  const { t } = useTranslation('fields');
  const { formatArea } = useFormatters();
  const { isShort } = useLayout();
  const fields = useServiceState('fields', (state) => state.fields);
  const [query, setQuery] = useState('');
  const [view, setView] = useState('list');
  const [isCreating, setIsCreating] = useState(false);
  const matches = useFuzzySearch(fields, 'name', query);
  const totalAreaHa = useMemo(() => fields.reduce((sum, field) => sum + field.areaHa, 0), [fields]);

  const openImport = () => navigation.navigate('Import');
  const renderCard = (field) => (
    <FieldCard
      field={field}
      onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
    />
  );

  const creationDialog = (
    <OptionDialog
      visible={isCreating}
      title={t('list.newField')}
      options={Object.entries(CREATION_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`create.${value}`),
        description: t(`create.${value}Description`),
      }))}
      onSelect={(method) =>
        method === 'import' ? openImport() : navigation.navigate('FieldEditor', { method })
      }
      onDismiss={() => setIsCreating(false)}
    />
  );

  if (fields.length === 0) {
    return (
      <Screen title={t('list.title')}>
        <EmptyState
          icon="vector-polygon"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        >
          <AppButton icon="plus" label={t('list.create')} onPress={() => setIsCreating(true)} />
          <AppButton
            icon="file-import-outline"
            variant="secondary"
            label={t('list.import')}
            onPress={openImport}
          />
        </EmptyState>
        {creationDialog}
      </Screen>
    );
  }

  const viewOptions = Object.entries(VIEW_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`list.views.${value}`),
  }));
  const otherView = viewOptions.find(({ value }) => value !== view);
  return (
    <Screen
      title={t('list.title')}
      subtitle={`${t('list.fieldCount', { count: fields.length })} · ${formatArea(totalAreaHa)}`}
      accessory={<SearchBar label={t('list.search')} value={query} onChangeText={setQuery} />}
      actions={[
        ...(isShort
          ? [
              {
                icon: otherView.icon,
                label: otherView.label,
                onPress: () => setView(otherView.value),
              },
            ]
          : []),
        { icon: 'file-import-outline', label: t('list.import'), onPress: openImport },
      ]}
    >
      {!isShort && (
        <View style={[styles.viewChoice, view === 'map' && styles.viewChoiceAboveMap]}>
          <SegmentedControl
            label={t('list.view')}
            options={viewOptions}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {view === 'map' ? (
        <FarmMap fields={matches} renderCard={renderCard} />
      ) : (
        <>
          <CardList
            items={matches}
            minCardHeight={MIN_FIELD_CARD_HEIGHT}
            renderCard={renderCard}
            empty={
              <EmptyState
                icon="magnify"
                tone="neutral"
                title={t('list.noMatchTitle')}
                message={t('list.noMatchMessage')}
              />
            }
          />
          <FloatingButton
            icon="plus"
            label={t('list.newField')}
            onPress={() => setIsCreating(true)}
          />
        </>
      )}
      {creationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewChoice: { maxWidth: 440, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  viewChoiceAboveMap: { paddingBottom: spacing.md },
});

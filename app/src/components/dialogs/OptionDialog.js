import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SearchBar } from '../forms/SearchBar';
import { useFuzzySearch } from '../forms/useFuzzySearch';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { AppDialog } from './AppDialog';

/** A longer list gets a search field and shows only its best matches. */
const MAX_VISIBLE_OPTION_COUNT = 25;
/** More options than this would scroll on a phone in landscape, so they take two columns. */
const MAX_SHORT_COLUMN_LENGTH = 4;
const TWO_COLUMN_WIDTH = 640;

function getChoiceProps(isSelected) {
  return {
    role: 'radio',
    'aria-checked': isSelected,
    trailing: (
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primaryText' : 'muted'}
      />
    ),
  };
}

// The query lives inside the dialog's portal: props cross it one render late, which loses keystrokes.
function OptionList({ options, value, columnCount, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useFuzzySearch(options, 'label', query);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  return (
    <>
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <SearchBar label={t('search.label')} value={query} onChangeText={setQuery} />
      )}
      <Card isFlush style={styles.options}>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option, index) => (
          <View key={String(option.value)} style={{ width: `${100 / columnCount}%` }}>
            <ListRow
              icon={option.icon}
              tone={option.tone}
              title={option.label}
              subtitle={option.description}
              disabled={option.disabled}
              hasDivider={index >= columnCount}
              onPress={() => onSelect(option.value)}
              {...(value !== undefined && getChoiceProps(option.value === value))}
            />
          </View>
        ))}
      </Card>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="muted">
          {t('search.more', { hiddenCount })}
        </AppText>
      )}
      {matches.length === 0 && query !== '' && (
        <AppText color="muted">{t('search.noMatch')}</AppText>
      )}
    </>
  );
}

/**
 * Offers `options` (`[{value, label, description?, icon?, tone?, disabled?}]`). With a `value` it
 * is a single choice; without one it is a menu of actions.
 */
export function OptionDialog({ options, value, onSelect, onDismiss, ...dialogProps }) {
  const { isShort } = useLayout();
  const columnCount = isShort && options.length > MAX_SHORT_COLUMN_LENGTH ? 2 : 1;

  function selectValue(selectedValue) {
    onDismiss();
    onSelect(selectedValue);
  }

  return (
    <AppDialog
      onDismiss={onDismiss}
      maxWidth={columnCount === 2 ? TWO_COLUMN_WIDTH : undefined}
      {...dialogProps}
    >
      <OptionList
        options={options}
        value={value}
        columnCount={columnCount}
        onSelect={selectValue}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap' } });

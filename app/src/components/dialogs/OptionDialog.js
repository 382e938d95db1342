import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SearchBar } from '../forms/SearchBar';
import { useFuzzySearch } from '../forms/useFuzzySearch';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { AppDialog } from './AppDialog';

/** A longer list gets a search field and shows only its best matches. */
const MAX_VISIBLE_OPTION_COUNT = 25;

/**
 * Offers `options` (`[{value, label, description?, icon?, tone?, disabled?}]`). With a `value` it
 * is a single choice; without one it is a menu of actions.
 */
export function OptionDialog({ options, value, onSelect, onDismiss, ...dialogProps }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useFuzzySearch(options, 'label', query);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;
  const isChoice = value !== undefined;
  const getChoiceProps = (isSelected) => ({
    role: 'radio',
    'aria-checked': isSelected,
    trailing: (
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primaryText' : 'muted'}
      />
    ),
  });
  return (
    <AppDialog
      onDismiss={onDismiss}
      actions={<AppButton variant="text" label={t('actions.cancel')} onPress={onDismiss} />}
      {...dialogProps}
    >
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <SearchBar label={t('search.label')} value={query} onChangeText={setQuery} />
      )}
      <Card isFlush>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option, index) => (
          <ListRow
            key={String(option.value)}
            icon={option.icon}
            tone={option.tone}
            title={option.label}
            subtitle={option.description}
            disabled={option.disabled}
            hasDivider={index > 0}
            onPress={() => {
              onDismiss();
              onSelect(option.value);
            }}
            {...(isChoice && getChoiceProps(option.value === value))}
          />
        ))}
      </Card>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="muted">
          {t('search.more', { hiddenCount })}
        </AppText>
      )}
    </AppDialog>
  );
}

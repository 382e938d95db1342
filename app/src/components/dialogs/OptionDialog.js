import { useTranslation } from 'react-i18next';
import { AppButton } from '../AppButton';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { AppDialog } from './AppDialog';

/**
 * Offers `options` (`[{value, label, description?, icon?, tone?, disabled?}]`). With a `value` it
 * is a single choice; without one it is a menu of actions.
 */
export function OptionDialog({ options, value, onSelect, onDismiss, ...dialogProps }) {
  const { t } = useTranslation();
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
      <Card isFlush>
        {options.map((option, index) => (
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
    </AppDialog>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlainTextInput } from './TextField';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { createThemedStyles, radius, spacing } from '../../theme/theme';

export function SearchBar({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="magnify" color="muted" />
      <PlainTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

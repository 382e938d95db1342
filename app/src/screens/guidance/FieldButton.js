import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radius, shadows, spacing } from '../../theme/theme';

/** Floats over the map, names its field and opens the choice of another. */
export function FieldButton({ name, onPress }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  return (
    <Touchable label={t('changeField', { name })} style={styles.button} onPress={onPress}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" color="muted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  name: { flexShrink: 1 },
}));

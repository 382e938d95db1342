import { useTranslation } from 'react-i18next';
import { createThemedStyles, radius, TOUCH_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Shows the page number, and turns to the next page or from the last to the first. */
export function PageButton({
  labelKey,
  pageIndex,
  pageCount,
  hasAlarm,
  isNarrow,
  onChange,
  style,
}) {
  const { t } = useTranslation('virtualTerminal');
  const styles = useStyles();
  const values = { page: pageIndex + 1, pageCount };
  const color = hasAlarm ? 'danger' : 'primaryText';
  return (
    <Touchable
      label={t(labelKey, values)}
      onPress={() => onChange((pageIndex + 1) % pageCount)}
      style={[styles.button, !isNarrow && styles.row, style]}
    >
      <AppText variant="label" color={color} allowFontScaling={false}>
        {t('pageNumber', values)}
      </AppText>
      <Icon name={hasAlarm ? 'alert' : 'chevron-double-right'} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.primaryText,
    backgroundColor: colors.tint,
  },
  row: { flexDirection: 'row', gap: 2 },
}));

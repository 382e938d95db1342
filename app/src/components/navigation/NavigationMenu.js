import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { isRouteLocked, MENU_GROUPS, ROUTES } from './routes';

const GROUP_WIDTH = 232;
const COLUMN_WIDTH = 204;

function MenuItem({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = useServiceState('license', (state) => isRouteLocked(name, state.access));
  const color = isSelected ? 'onFill' : 'onNavyMuted';
  const label = t(`navigation.routes.${name}`);
  return (
    <Touchable
      role="menuitem"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={ROUTES[name].icon} size={22} color={color} />
      <AppText variant={isSelected ? 'label' : 'body'} color={color} style={styles.itemLabel}>
        {label}
      </AppText>
      {isLocked && <Icon name="lock-outline" size={16} color={color} />}
    </Touchable>
  );
}

/** Every destination by group: the sidebar, and the drawer's content. `hasColumns` suits a short window. */
export function NavigationMenu({ destination, hasColumns, onNavigate, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const gatewayStatus = useServiceState('gateway', (state) => state.status);
  return (
    <View style={[styles.menu, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>
      <View style={styles.brand}>
        <BrandMark size={44} />
        <View style={styles.brandTexts}>
          <AppText variant="title" color="onFill">
            {t('appName')}
          </AppText>
          <AppText variant="small" color="onNavyMuted">
            {t(`navigation.gatewayStatus.${gatewayStatus}`)}
          </AppText>
        </View>
        {onClose && (
          <IconButton
            icon="close"
            color="onNavyMuted"
            label={t('actions.close')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView role="menu" contentContainerStyle={[styles.groups, hasColumns && styles.columns]}>
        {Object.entries(MENU_GROUPS).map(([group, names]) => (
          <View key={group} style={hasColumns ? styles.column : styles.group}>
            <AppText variant="small" color="onNavyMuted" style={styles.groupTitle}>
              {t(`navigation.groups.${group}`)}
            </AppText>
            {names.map((name) => (
              <MenuItem
                key={name}
                name={name}
                isSelected={name === destination}
                onPress={() => onNavigate(name)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flexShrink: 1, backgroundColor: colors.navy },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.onNavyFaint,
  },
  brandTexts: { flex: 1 },
  groups: { gap: spacing.md, padding: spacing.md },
  columns: { flexDirection: 'row', gap: 0 },
  group: { width: GROUP_WIDTH },
  column: { width: COLUMN_WIDTH, flexShrink: 1 },
  groupTitle: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  selectedItem: { backgroundColor: colors.primary },
  itemLabel: { flex: 1 },
}));

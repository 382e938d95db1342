import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RAIL_DESTINATIONS, ROUTES } from './routes';

const RAIL_WIDTH = 76;

function RailItem({ icon, label, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'onNavyMuted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="small"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The column of in-cab destinations at the left edge in landscape. */
export function NavigationRail({ destination, onNavigate, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.rail, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>
      <View role="tablist" style={styles.items}>
        {RAIL_DESTINATIONS.map((name) => (
          <RailItem
            key={name}
            icon={ROUTES[name].icon}
            label={t(`navigation.short.${name}`)}
            isSelected={name === destination}
            onPress={() => onNavigate(name)}
          />
        ))}
        <RailItem
          icon="menu"
          label={t('navigation.more')}
          isSelected={!RAIL_DESTINATIONS.includes(destination)}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { backgroundColor: colors.navy },
  items: {
    flex: 1,
    width: RAIL_WIDTH,
    justifyContent: 'space-around',
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
  },
  item: {
    flex: 1,
    maxHeight: 76,
    marginVertical: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selectedItem: { backgroundColor: colors.primary },
  label: { fontSize: 11, letterSpacing: -0.1 },
}));

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconChip } from '../../components/IconChip';
import { openDestination } from '../../components/navigation/routes';
import { StatGrid } from '../../components/StatGrid';
import { StatusPill } from '../../components/StatusPill';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../stores/servicesContext';
import { createThemedStyles, spacing } from '../../theme/theme';
import { getDeviceClassAppearance, STATE_APPEARANCES } from './implementAppearance';
import { ImplementNotice } from './ImplementNotice';
import { SectionStrip } from './SectionStrip';

function ProductRow({ product: { name, defaultRate, unit } }) {
  const { t } = useTranslation('implements');
  const { formatQuantity } = useFormatters();
  const styles = useStyles();
  return (
    <View accessible style={styles.product}>
      <AppText variant="caption" color="muted" style={styles.fill}>
        {name}
      </AppText>
      <AppText variant="label" color={defaultRate === null ? 'muted' : 'text'}>
        {defaultRate === null ? t('card.noRate') : formatQuantity(defaultRate, unit)}
      </AppText>
    </View>
  );
}

function ImplementActions({ implement }) {
  const { t } = useTranslation('implements');
  const navigation = useNavigation();
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  const { id, label, state, hasVirtualTerminal } = implement;

  function openTerminal() {
    virtualTerminal.selectWorkingSet(id);
    openDestination(navigation, 'VirtualTerminal');
  }

  return (
    <View style={styles.actions}>
      <AppButton
        variant="secondary"
        icon="ruler-square"
        label={t('card.edit')}
        aria-label={t('card.editNamed', { label })}
        style={styles.fill}
        onPress={() => navigation.navigate('ImplementEditor', { implementId: id })}
      />
      {hasVirtualTerminal && state === 'ready' && (
        <IconButton
          icon="monitor-dashboard"
          color="primaryText"
          label={t('card.openTerminal', { label })}
          style={styles.terminalButton}
          onPress={openTerminal}
        />
      )}
    </View>
  );
}

/** One working set: its name, state, sections, products and the way to its editor. */
export function ImplementCard({ implement, style }) {
  const { t } = useTranslation('implements');
  const { formatQuantity, formatNumber } = useFormatters();
  const styles = useStyles();
  const { label, state, deviceClass, mounting, sectionCount, workingWidthM, products, isStored } =
    implement;
  const { kind, icon } = getDeviceClassAppearance(deviceClass);
  const hasGeometry = sectionCount > 0 || products.length > 0;

  return (
    <Card style={style}>
      <View style={styles.header}>
        <IconChip icon={icon} tone={state === 'offline' ? 'neutral' : 'info'} size={48} />
        <View style={styles.titles}>
          <AppText variant="title" numberOfLines={2} role="heading">
            {label}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(hasGeometry ? `mountings.${mounting}` : `kinds.${kind}`)}
          </AppText>
        </View>
        <StatusPill label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />
      </View>
      <ImplementNotice implement={implement} />
      {sectionCount > 0 && (
        <>
          <SectionStrip implement={implement} />
          <StatGrid
            minColumnWidth={70}
            stats={[
              { label: t('card.workingWidth'), value: formatQuantity(workingWidthM, 'm') },
              { label: t('card.sections'), value: formatNumber(sectionCount, 0) },
              {
                label: t('card.delays'),
                value: `${formatNumber(implement.onDelayS)} / ${formatQuantity(implement.offDelayS, 's')}`,
              },
            ]}
          />
        </>
      )}
      {products.length > 0 && (
        <View style={styles.products}>
          {products.map((product) => (
            <ProductRow key={product.id} product={product} />
          ))}
        </View>
      )}
      {isStored && <ImplementActions implement={implement} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  fill: { flex: 1 },
  products: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: 'auto' },
  terminalButton: { backgroundColor: colors.tint },
}));

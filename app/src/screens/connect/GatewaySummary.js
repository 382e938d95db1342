import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconChip } from '../../components/IconChip';
import { spacing } from '../../theme/theme';

/** A gateway's serial and address, above the status pills in `children`. */
export function GatewaySummary({ gateway, tone, trailing, children }) {
  const { t } = useTranslation('connect');
  const firmware = gateway.firmware && t('gateway.firmware', { version: gateway.firmware });
  return (
    <View style={styles.row}>
      <IconChip icon="router-wireless" tone={tone} size={52} />
      <View style={styles.texts}>
        <AppText variant="title">{gateway.serial ?? t('gateway.unknownSerial')}</AppText>
        <AppText variant="small" color="muted">
          {[`${gateway.host}:${gateway.port}`, firmware].filter(Boolean).join(' · ')}
        </AppText>
        <View style={styles.pills}>{children}</View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconChip } from '../../components/IconChip';
import { InlineNotice } from '../../components/InlineNotice';
import { StopButton } from '../../components/machineControls/StopButton';
import { useServiceState } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';

export function RecoveryScreen({ onReopen }) {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const hasMachine = useServiceState('gateway', ({ status }) => status !== 'disconnected');

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <View style={styles.header}>
            <IconChip icon="alert-octagon-outline" tone="danger" size={52} />
            <AppText variant="headline" role="heading" style={styles.title}>
              {t('title')}
            </AppText>
            {hasMachine && <StopButton />}
          </View>
          {hasMachine && (
            <InlineNotice tone="danger" title={t('sectionsOff')} message={t('checkMachine')} />
          )}
          <AppText color="muted">{t('message')}</AppText>
          <AppButton isLarge icon="restart" label={t('reopen')} onPress={onReopen} />
          <AppText variant="small" color="muted" align="center">
            {t('report')}
          </AppText>
        </Card>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  card: { width: '100%', maxWidth: 600, borderRadius: radius.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));

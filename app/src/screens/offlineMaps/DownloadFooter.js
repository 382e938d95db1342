import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BYTES_PER_MEGABYTE } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';

function EstimateText({ estimate }) {
  const { t } = useTranslation('offlineMaps');
  const { formatBytes, formatNumber } = useFormatters();
  const { tileCount, sizeMb, isTooLarge } = estimate;
  const size = formatBytes(Math.ceil(sizeMb) * BYTES_PER_MEGABYTE);
  const counts = { count: tileCount, formattedCount: formatNumber(tileCount, 0) };
  return (
    <>
      <AppText variant="title" color={isTooLarge ? 'danger' : 'text'}>
        {isTooLarge ? t('editor.tooLarge') : t('editor.estimate', { size })}
      </AppText>
      <AppText variant="small" color="muted">
        {isTooLarge ? t('editor.tooLargeHint') : t('editor.tileCount', counts)}
      </AppText>
    </>
  );
}

/** The estimated size beside the Download button. `estimate` is null until the map has a size. */
export function DownloadFooter({ estimate, isPending, onPress }) {
  const { t } = useTranslation('offlineMaps');
  return (
    <>
      <View style={styles.estimate}>{estimate && <EstimateText estimate={estimate} />}</View>
      <AppButton
        icon="download"
        label={t('editor.submit')}
        disabled={!estimate || estimate.isTooLarge}
        isLoading={isPending}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({ estimate: { flex: 1, justifyContent: 'center' } });

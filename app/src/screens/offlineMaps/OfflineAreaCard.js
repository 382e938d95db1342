import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusPill } from '../../components/StatusPill';
import { countMissingTiles } from '../../domain/tiles/offlineAreaRules';
import { BYTES_PER_MEGABYTE } from '../../domain/units/units';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { AreaThumbnail } from './AreaThumbnail';

const PILL_BY_STATUS = {
  complete: { tone: 'success', icon: 'check-circle' },
  downloading: { tone: 'info', icon: 'download' },
  empty: { tone: 'warning', icon: 'image-off-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  paused: { tone: 'warning', icon: 'pause' },
  queued: { tone: 'neutral', icon: 'clock-outline' },
  suspended: { tone: 'neutral', icon: 'clock-outline' },
};

function getAreaStatus(area, download) {
  if (download) return download.status;
  if (area.processedTileCount < area.tileCount) return 'paused';
  return countMissingTiles(area) === area.tileCount ? 'empty' : 'complete';
}

function DownloadProgress({ area, isActive }) {
  const { t } = useTranslation('offlineMaps');
  const { formatNumber, formatPercent } = useFormatters();
  const { offlineAreas } = useServices();
  const progress = area.processedTileCount / area.tileCount;
  const counts = {
    done: formatNumber(area.processedTileCount, 0),
    total: formatNumber(area.tileCount, 0),
  };
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.progressLabels}>
          <AppText variant="small" color="muted" style={styles.count}>
            {t('area.progress', counts)}
          </AppText>
          <AppText variant="small">{formatPercent(progress)}</AppText>
        </View>
        <ProgressBar progress={progress} label={t('area.progressLabel', { name: area.name })} />
      </View>
      <AppButton
        variant="secondary"
        icon={isActive ? 'pause' : 'download'}
        label={t(isActive ? 'area.cancel' : 'area.resume')}
        onPress={() =>
          isActive ? offlineAreas.cancelDownload(area.id) : offlineAreas.resumeDownload(area.id)
        }
      />
    </View>
  );
}

export function OfflineAreaCard({ area }) {
  const { t } = useTranslation('offlineMaps');
  const { formatBytes, formatDate } = useFormatters();
  const { offlineAreas } = useServices();
  const download = useServiceState('offlineAreas', ({ downloads }) => downloads[area.id]);
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getAreaStatus(area, download);
  const { name, zoomMax } = area;
  const size = formatBytes(area.sizeMb * BYTES_PER_MEGABYTE);

  return (
    <Card>
      <View style={styles.row}>
        <AreaThumbnail area={area} />
        <View style={styles.texts}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="small" color="muted">
            {t('area.details', { size, zoom: zoomMax, date: formatDate(area.createdAt) })}
          </AppText>
          <StatusPill label={t(`status.${status}`)} {...PILL_BY_STATUS[status]} />
        </View>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('area.delete', { name })}
          onPress={() => setIsConfirming(true)}
          style={styles.deleteButton}
        />
      </View>
      <ErrorNotice error={download?.error} />
      {area.processedTileCount < area.tileCount && (
        <DownloadProgress area={area} isActive={Boolean(download) && !download.error} />
      )}
      {status === 'suspended' && (
        <AppText variant="caption" color="muted">
          {t('area.suspended')}
        </AppText>
      )}
      {status === 'complete' && countMissingTiles(area) > 0 && (
        <AppText variant="caption" color="muted">
          {t('area.partial')}
        </AppText>
      )}
      {area.attribution ? (
        <AppText variant="small" color="muted">
          {area.attribution}
        </AppText>
      ) : null}
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        title={t('area.deleteTitle', { name })}
        message={t('area.deleteMessage', { size })}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => offlineAreas.deleteArea(area.id)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  progressLabels: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1 },
  deleteButton: { marginHorizontal: -spacing.sm },
});

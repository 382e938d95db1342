import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DATA_MASK_SIZE_PX } from '../../isobus/virtualTerminal/capabilities';
import { ObjectType } from '../../isobus/virtualTerminal/objects/objectType';
import { collectText } from '../../isobus/virtualTerminal/presentation/objectText';
import {
  describeWindowMask,
  WindowOption,
} from '../../isobus/virtualTerminal/presentation/windowMasks';
import { useServices } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { AppText } from '../AppText';
import { useColorTable, usePool, usePoolObject, usePoolQuery } from './drawing/poolHooks';
import { FittedObject } from './FittedObject';
import { PointingSurface } from './PointingSurface';
import { PoolCanvas } from './PoolCanvas';
import { SoftKey } from './SoftKey';
import { KEY_GAP } from './terminalLayout';
import { useWorkingSetLabel } from './useWorkingSetLabel';

const CARD_PADDING = spacing.sm;
const CARD_BORDER_WIDTH = 1;
const CARD_GAP = spacing.sm;
const ICON_SIZE = 24;
const KEY_SIZE = 60;
const WHITE_INDEX = 1;

function KeyGroupContent({ name, object }) {
  const styles = useStyles();
  const isTransparent = (object.options & WindowOption.TRANSPARENT) !== 0;
  return (
    <View style={styles.keys}>
      {object.itemIds.map((id, index) => (
        <SoftKey
          key={index}
          name={name}
          objectId={id}
          parentId={object.id}
          size={KEY_SIZE}
          isTransparent={isTransparent}
          isInteractive
        />
      ))}
    </View>
  );
}

function WindowMaskContent({ name, object, scale }) {
  const styles = useStyles();
  const { isFreeForm, width, height } = describeWindowMask(object);
  if (isFreeForm) {
    const geometry = { name, parentId: object.id, width, height, scale };
    return (
      <PoolCanvas objectId={object.id} isInteractive {...geometry}>
        <PointingSurface {...geometry} />
      </PoolCanvas>
    );
  }
  const maxWidth = (width * scale) / object.itemIds.length - 2 * KEY_GAP;
  return (
    <View style={[styles.items, { width: width * scale, height: height * scale }]}>
      {object.itemIds.map((id, index) => (
        <FittedObject
          key={index}
          name={name}
          objectId={id}
          parentId={object.id}
          maxWidth={maxWidth}
          maxHeight={height * scale - KEY_GAP}
          maxScale={2 * scale}
          isInteractive
        />
      ))}
    </View>
  );
}

function WindowCard({ name, objectId, scale, minWidth }) {
  const { t } = useTranslation('virtualTerminal');
  const styles = useStyles();
  const { virtualTerminal } = useServices();
  const pool = usePool(name);
  const object = usePoolObject(pool, objectId);
  const title = usePoolQuery(pool, collectText, object?.titleId);
  const objectName = usePoolQuery(pool, collectText, object?.nameId);
  const label = useWorkingSetLabel(name);
  // Makers draw transparent windows for the light background that the terminal reports.
  const backgroundColor = useColorTable(pool).styles[WHITE_INDEX];

  useEffect(() => {
    virtualTerminal.setUserLayoutObjectShown(name, objectId, true);
    return () => virtualTerminal.setUserLayoutObjectShown(name, objectId, false);
  }, [virtualTerminal, name, objectId]);

  if (!object) return null;
  const isKeyGroup = object.type === ObjectType.KEY_GROUP;
  const Content = isKeyGroup ? KeyGroupContent : WindowMaskContent;
  const needsBackground = !isKeyGroup || (object.options & WindowOption.TRANSPARENT) !== 0;
  return (
    <View style={[styles.card, { minWidth }]}>
      <View style={styles.heading}>
        <FittedObject
          name={name}
          objectId={object.iconId}
          maxWidth={ICON_SIZE}
          maxHeight={ICON_SIZE}
        />
        <AppText variant="caption" numberOfLines={1} style={styles.title}>
          {[title || objectName, label].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {object.options & WindowOption.AVAILABLE ? (
        <View style={[styles.content, needsBackground && { backgroundColor }]}>
          <Content name={name} object={object} scale={scale} />
        </View>
      ) : (
        <AppText variant="caption" color="muted">
          {t('windows.unavailable')}
        </AppText>
      )}
    </View>
  );
}

/** Shows `windows` (`{name, objectId}`: window masks and key groups) of all working sets together. */
export function WindowPage({ windows, width }) {
  const styles = useStyles();
  const cardWidth = Math.floor((width - CARD_GAP) / 2) - 1;
  const scale = (2 * (cardWidth - 2 * (CARD_PADDING + CARD_BORDER_WIDTH))) / DATA_MASK_SIZE_PX;
  return (
    <ScrollView testID="window-page" contentContainerStyle={styles.page}>
      {windows.map(({ name, objectId }) => (
        <WindowCard
          key={`${name}:${objectId}`}
          name={name}
          objectId={objectId}
          scale={scale}
          minWidth={cardWidth}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: {
    gap: spacing.xs,
    padding: CARD_PADDING,
    borderRadius: radius.md,
    borderWidth: CARD_BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { height: ICON_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, width: 0 },
  content: { alignSelf: 'flex-start', borderRadius: radius.sm, overflow: 'hidden' },
  keys: { flexDirection: 'row', gap: KEY_GAP },
  items: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: KEY_GAP },
}));

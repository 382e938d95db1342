import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  PHYSICAL_SOFT_KEY_COUNT,
  VIRTUAL_SOFT_KEY_COUNT,
} from '../../isobus/virtualTerminal/capabilities';
import { resolvePointers } from '../../isobus/virtualTerminal/presentation/objectSizes';
import { useServices } from '../../stores/servicesContext';
import { createThemedStyles, radius } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { useColorTable, usePool, usePoolObject, usePoolQuery } from './drawing/poolHooks';
import { PageButton } from './PageButton';
import { SoftKey } from './SoftKey';
import { computeKeyPaging, KEY_GAP, KEY_LANE_COUNT, KEYS_PER_LANE } from './terminalLayout';
import { useDesignedKeySize } from './useDesignSize';

/** Lists the id in each position; a null pointer keeps its position, unless it is at the end. */
function listKeyIds(getObject, softKeyMaskId) {
  const itemIds = getObject(softKeyMaskId)?.itemIds.slice(0, VIRTUAL_SOFT_KEY_COUNT) ?? [];
  const keyIds = itemIds.map((id) => (resolvePointers(getObject, id) ? id : null));
  return keyIds.slice(0, keyIds.findLastIndex((id) => id !== null) + 1);
}

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

/** Lets the operator acknowledge again, since an alarm that stays active may have no keys. */
function AcknowledgeKey({ size }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  return (
    <IconButton
      icon="check-bold"
      color="onFill"
      label={t('alarm.acknowledge')}
      onPress={() => virtualTerminal.acknowledgeAlarm()}
      style={[styles.acknowledge, { width: size, height: size }]}
    />
  );
}

function KeyPages({
  name,
  softKeyMaskId,
  layout: { maskSize, areKeysBelow },
  isInteractive = true,
  offersAcknowledge,
}) {
  const styles = useStyles();
  const pool = usePool(name);
  const keyIds = usePoolQuery(pool, listKeyIds, softKeyMaskId);
  const designSize = useDesignedKeySize(name, softKeyMaskId);
  const backgroundIndex = usePoolObject(pool, softKeyMaskId)?.backgroundColor;
  const backgroundColor = useColorTable(pool).styles[backgroundIndex];
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const { keySize: size, pageSize } = computeKeyPaging(maskSize, keyIds.length);
  const pageCount = Math.max(1, Math.ceil(keyIds.length / pageSize));
  const pageIndex = Math.min(chosenPageIndex, pageCount - 1);
  const isPageButtonInLane = pageSize < PHYSICAL_SOFT_KEY_COUNT;

  const renderPageButton = (props) => (
    <PageButton
      key="pageButton"
      labelKey="keys.nextPage"
      pageIndex={pageIndex}
      pageCount={pageCount}
      onChange={setChosenPageIndex}
      {...props}
    />
  );

  function renderPosition(index) {
    if (index >= pageSize)
      return (
        index === pageSize && renderPageButton({ isNarrow: !areKeysBelow, style: styles.fill })
      );
    const id = keyIds[pageIndex * pageSize + index] ?? null;
    if (id !== null) {
      return (
        <SoftKey
          key={index}
          name={name}
          objectId={id}
          size={size}
          designSize={designSize}
          isInteractive={isInteractive}
        />
      );
    }
    if (offersAcknowledge && index === pageSize - 1)
      return <AcknowledgeKey key={index} size={size} />;
    return (
      <View key={index} style={[styles.emptyKey, { width: size, height: size }]}>
        <View style={[styles.emptyKeyTint, { backgroundColor }]} />
      </View>
    );
  }

  // Makers number keys down the outer column first, and pair them vertically.
  return (
    <View
      testID="soft-keys"
      style={[
        styles.group,
        styles.fill,
        areKeysBelow && styles.row,
        !isInteractive && styles.disabled,
      ]}
    >
      <View style={[styles.group, styles.lanes, !areKeysBelow && styles.reversedRow]}>
        {listIndexes(KEY_LANE_COUNT).map((laneIndex) => (
          <View key={laneIndex} style={[styles.group, areKeysBelow && styles.row]}>
            {listIndexes(KEYS_PER_LANE).map((index) =>
              renderPosition(laneIndex * KEYS_PER_LANE + index),
            )}
          </View>
        ))}
      </View>
      {pageCount > 1 && !isPageButtonInLane && renderPageButton({ isNarrow: areKeysBelow })}
    </View>
  );
}

/** Draws a soft key mask in pages. A new mask starts on its first page. */
export function SoftKeyPad(props) {
  return <KeyPages key={`${props.name}:${props.softKeyMaskId}`} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  group: { gap: KEY_GAP },
  lanes: { justifyContent: 'space-around' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  acknowledge: { borderRadius: radius.sm, backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  emptyKey: { borderRadius: radius.sm, backgroundColor: colors.border },
  emptyKeyTint: { flex: 1, borderRadius: radius.sm, opacity: 0.1 },
}));

import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { resolvePointers } from '../../../isobus/virtualTerminal/presentation/objectSizes';
import { collectText } from '../../../isobus/virtualTerminal/presentation/objectText';
import { useServices, useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../../theme/theme';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';
import { useColorTable, usePool, usePoolObject, usePoolQuery } from '../drawing/poolHooks';
import { FittedObject } from '../FittedObject';
import { EDITOR_CHROME_HEIGHT, EDITOR_MAX_WIDTH, EditorFrame } from './EditorFrame';

const ITEM_GAP = spacing.xs;
const PREFERRED_ITEM_PITCH = 64;
const ITEM_CHROME_WIDTH = 100;
const MAX_ITEM_SCALE = 1.5;

/** The standard leaves null items, null pointers and hidden containers out of the choice. */
function listChoices(getObject, listId) {
  return (
    getObject(listId)
      ?.itemIds.map((id, index) => ({ id, index }))
      .filter(({ id }) => {
        const item = resolvePointers(getObject, id);
        return item && !item.hidden;
      }) ?? []
  );
}

/** A list that scrolls ends on half an item, since iOS shows no scroll bar at rest. */
function computeItemPitch(itemCount, listHeight) {
  if (itemCount * PREFERRED_ITEM_PITCH <= listHeight) return PREFERRED_ITEM_PITCH;
  return listHeight / (Math.round(listHeight / PREFERRED_ITEM_PITCH - 0.5) + 0.5);
}

function ListChoice({ name, choice, isSelected, height, maxWidth, backgroundColor }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  const text = usePoolQuery(usePool(name), collectText, choice.id);
  return (
    <Touchable
      role="radio"
      label={text || t('editor.item', { number: choice.index + 1 })}
      aria-checked={isSelected}
      onPress={() => virtualTerminal.commitNumericValue(choice.index)}
      style={[styles.choice, { height }, isSelected && styles.selectedChoice]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primaryText' : 'muted'}
      />
      <View aria-hidden style={[styles.item, { backgroundColor }]}>
        <FittedObject
          name={name}
          objectId={choice.id}
          maxWidth={maxWidth}
          maxHeight={height - spacing.md}
          maxScale={MAX_ITEM_SCALE}
        />
      </View>
    </Touchable>
  );
}

/** Lists the items of an Input List as their maker drew them, on the colour of the mask. */
export function ListEditor({ name, object, layout }) {
  const styles = useStyles();
  const pool = usePool(name);
  const choices = usePoolQuery(pool, listChoices, object.id);
  const selectedIndex = (usePoolObject(pool, object.variableId) ?? object).value;
  const maskId = useServiceState(
    'virtualTerminal',
    (state) => state.workingSets.find((workingSet) => workingSet.name === name)?.activeMaskId,
  );
  const backgroundIndex = usePoolObject(pool, maskId)?.backgroundColor;
  const backgroundColor = useColorTable(pool).styles[backgroundIndex];
  const maxWidth = Math.min(layout.stage.width, EDITOR_MAX_WIDTH) - ITEM_CHROME_WIDTH;
  const listHeight = layout.stage.height - EDITOR_CHROME_HEIGHT;
  const itemPitch = computeItemPitch(choices.length, listHeight);
  const visibleCount = Math.floor(listHeight / itemPitch);
  const selectedPosition = choices.findIndex(({ index }) => index === selectedIndex);
  return (
    <EditorFrame name={name} object={object} titleKey="editor.listTitle">
      <FlatList
        role="radiogroup"
        data={choices}
        keyExtractor={({ index }) => String(index)}
        getItemLayout={(_, index) => ({ length: itemPitch, offset: index * itemPitch, index })}
        initialScrollIndex={Math.max(0, selectedPosition + 1 - visibleCount)}
        windowSize={3}
        persistentScrollbar
        style={styles.list}
        renderItem={({ item }) => (
          <ListChoice
            name={name}
            choice={item}
            isSelected={item.index === selectedIndex}
            height={itemPitch - ITEM_GAP}
            maxWidth={maxWidth}
            backgroundColor={backgroundColor}
          />
        )}
      />
    </EditorFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 0 },
  choice: {
    marginBottom: ITEM_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedChoice: { borderColor: colors.primaryText, backgroundColor: colors.tint },
  item: { borderRadius: spacing.xs, overflow: 'hidden' },
}));

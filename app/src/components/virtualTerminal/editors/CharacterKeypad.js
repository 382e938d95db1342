import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, TOUCH_TARGET_SIZE } from '../../../theme/theme';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Touchable } from '../../Touchable';
import { groupCharacters } from './characterPages';

const SPACE = ' ';
const MAX_COLUMN_COUNT = 8;
const MAX_ROW_COUNT = 6;
const MAX_KEY_HEIGHT = 68;

/** The gap is inside the key, so that a glove which lands between two keys still presses one. */
function KeypadKey({ keySize, symbol, icon, isCharacter, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.key, keySize]} {...touchableProps}>
      <View style={[styles.face, !isCharacter && styles.functionFace]}>
        {icon ? (
          <Icon name={icon} color="primaryText" />
        ) : (
          <AppText
            variant={isCharacter ? 'headline' : 'label'}
            color={isCharacter ? 'text' : 'primaryText'}
            allowFontScaling={false}
          >
            {symbol}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function computeGrid(width, maxHeight) {
  const countFitting = (length) => Math.max(1, Math.floor(length / TOUCH_TARGET_SIZE));
  const columnCount = Math.min(MAX_COLUMN_COUNT, countFitting(width));
  const rowCount = Math.min(MAX_ROW_COUNT, countFitting(maxHeight));
  return { columnCount, rowCount };
}

/**
 * A keypad for gloves that edits `text` with only `characters`, within `width` x `maxHeight`
 * points. The system keyboard would cover Stop and the master switch.
 */
export function CharacterKeypad({ text, maxLength, characters, width, maxHeight, onChangeText }) {
  const { t } = useTranslation('virtualTerminal');
  const styles = useStyles();
  const [{ groupIndex, pageIndex }, setPosition] = useState({ groupIndex: 0, pageIndex: 0 });
  const grid = computeGrid(width, maxHeight);

  const createCharacterKey = (character) => ({
    label: character,
    symbol: character,
    isCharacter: true,
    disabled: text.length >= maxLength,
    onPress: () => onChangeText(text + character),
  });
  const editKeys = [
    characters.includes(SPACE) && {
      ...createCharacterKey(SPACE),
      label: t('editor.space'),
      icon: 'keyboard-space',
    },
    {
      label: t('common:keypad.clear'),
      icon: 'close-circle-outline',
      onPress: () => onChangeText(''),
    },
    {
      label: t('editor.backspace'),
      icon: 'backspace-outline',
      onPress: () => onChangeText(text.slice(0, -1)),
    },
  ].filter(Boolean);

  const freeKeyCount = grid.columnCount * grid.rowCount - editKeys.length;
  const groups = useMemo(
    () =>
      groupCharacters(
        characters.filter((character) => character !== SPACE),
        freeKeyCount,
      ),
    [characters, freeKeyCount],
  );
  const group = groups[groupIndex] ?? groups[0];
  const functionKeys = [
    ...groups.map(
      (otherGroup, index) =>
        otherGroup !== group && {
          label: t(`editor.groups.${otherGroup.name}`),
          symbol: otherGroup.symbol,
          onPress: () => setPosition({ groupIndex: index, pageIndex: 0 }),
        },
    ),
    group.pages.length > 1 && {
      label: t('editor.moreCharacters'),
      icon: 'chevron-double-right',
      onPress: () => setPosition({ groupIndex, pageIndex: pageIndex + 1 }),
    },
    ...editKeys,
  ].filter(Boolean);
  const characterKeys = group.pages[pageIndex % group.pages.length].map(createCharacterKey);

  // Every page has the same height, so the function keys stay under the finger.
  const isSinglePage = groups.length === 1 && group.pages.length === 1;
  const keyCount = characterKeys.length + functionKeys.length;
  const rowCount = isSinglePage ? Math.ceil(keyCount / grid.columnCount) : grid.rowCount;
  const keySize = {
    width: Math.floor(width / grid.columnCount),
    height: Math.floor(Math.min(MAX_KEY_HEIGHT, maxHeight / rowCount)),
  };
  const keys = [
    ...characterKeys,
    ...Array(Math.max(0, rowCount * grid.columnCount - keyCount)).fill(null),
    ...functionKeys,
  ];
  return (
    <View style={[styles.keypad, { width }]}>
      {keys.map((keyProps, index) =>
        keyProps ? (
          <KeypadKey key={keyProps.label} keySize={keySize} {...keyProps} />
        ) : (
          <View key={`gap-${index}`} style={keySize} />
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { justifyContent: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  key: { padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  functionFace: { backgroundColor: colors.tint },
}));

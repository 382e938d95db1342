import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeStringInput } from '../../../isobus/virtualTerminal/presentation/stringInput';
import { useServices } from '../../../stores/servicesContext';
import {
  createThemedStyles,
  fonts,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme/theme';
import { AppText } from '../../AppText';
import { usePool } from '../drawing/poolHooks';
import { CharacterKeypad } from './CharacterKeypad';
import {
  EDITOR_CHROME_HEIGHT,
  EDITOR_CHROME_WIDTH,
  EDITOR_MAX_WIDTH,
  EditorFrame,
} from './EditorFrame';

const NO_BREAK_SPACE = '\u00a0';

function EditedText({ title, text, maxLength }) {
  const { t } = useTranslation('virtualTerminal');
  const styles = useStyles();
  const textProps = { numberOfLines: 1, allowFontScaling: false };
  const captionProps = { ...textProps, variant: 'small', color: 'muted' };
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText role="heading" {...captionProps} style={styles.title}>
          {title}
        </AppText>
        <AppText {...captionProps}>
          {t('editor.length', { length: text.length, maxLength })}
        </AppText>
      </View>
      <View style={styles.row}>
        <AppText
          testID="edited-text"
          aria-live="polite"
          ellipsizeMode="head"
          {...textProps}
          style={styles.text}
        >
          {text.replace(/ /g, NO_BREAK_SPACE)}
        </AppText>
        <View style={styles.cursor} />
      </View>
    </View>
  );
}

/** Edits an Input String within its length, its encoding and its input attributes. */
export function TextEditor({ name, object, layout: { stage } }) {
  const { virtualTerminal } = useServices();
  const pool = usePool(name);
  const [{ text: initialText, maxLength, characters }] = useState(() =>
    describeStringInput(pool.getObject, object),
  );
  const [text, setText] = useState(initialText);
  return (
    <EditorFrame
      name={name}
      object={object}
      titleKey="editor.textTitle"
      renderTitle={(title) => <EditedText title={title} text={text} maxLength={maxLength} />}
      onConfirm={() => virtualTerminal.commitStringValue(text)}
    >
      <CharacterKeypad
        text={text}
        maxLength={maxLength}
        characters={characters}
        width={Math.min(stage.width, EDITOR_MAX_WIDTH) - EDITOR_CHROME_WIDTH}
        maxHeight={stage.height - EDITOR_CHROME_HEIGHT}
        onChangeText={setText}
      />
    </EditorFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.primaryText,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  text: { flexShrink: 1, fontFamily: fonts.mono, fontSize: 18, lineHeight: 24 },
  cursor: { width: 2, height: 20, marginVertical: 2, backgroundColor: colors.primaryText },
}));

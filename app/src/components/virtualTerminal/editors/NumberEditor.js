import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseDecimal } from '../../../domain/units/parseDecimal';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  convertToDisplayedValue,
  formatEditableNumber,
  getDecimalCount,
  getRawLimits,
  stepRawValue,
  validateNumberInput,
} from '../../../isobus/virtualTerminal/presentation/numbers';
import { useServices } from '../../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../../theme/theme';
import { AppText } from '../../AppText';
import { IconButton } from '../../IconButton';
import { NumericKeypad } from '../../NumericKeypad';
import { NumericText } from '../../NumericText';
import { usePool } from '../drawing/poolHooks';
import { EDITOR_CHROME_HEIGHT, EditorFrame } from './EditorFrame';

const REAL_TIME_OPTION = 0x02;
const MAX_KEYPAD_HEIGHT = 320;
const MAX_VALUE_FONT_SIZE = 40;
/** Font size times character count that fits the value's box. */
const VALUE_WIDTH_BUDGET = 230;

/** Edits an Input Number with a keypad and step buttons. The first key replaces the shown value. */
export function NumberEditor({ name, object, layout }) {
  const { t } = useTranslation('virtualTerminal');
  const { decimalSeparator } = useFormatters();
  const { virtualTerminal } = useServices();
  const styles = useStyles();
  const pool = usePool(name);
  const [steppedValue, setSteppedValue] = useState(
    () => (pool.getObject(object.variableId) ?? object).value,
  );
  const [typedText, setTypedText] = useState(null);

  const formatRawValue = (rawValue) => formatEditableNumber(object, rawValue, decimalSeparator);
  const [lowestValue, highestValue] = getRawLimits(object);
  const enteredValue =
    typedText === null ? convertToDisplayedValue(object, steppedValue) : parseDecimal(typedText);
  const rawValue = enteredValue === null ? null : validateNumberInput(object, enteredValue);
  const isRefused = enteredValue !== null && rawValue === null;
  const text = typedText ?? formatRawValue(steppedValue);
  const keypadHeight = Math.min(MAX_KEYPAD_HEIGHT, layout.stage.height - EDITOR_CHROME_HEIGHT);
  const limits = { min: formatRawValue(lowestValue), max: formatRawValue(highestValue) };

  // Only steps are sent in real time: the digits of a half-typed number are not a setting.
  function stepValue(direction) {
    const nextValue = stepRawValue(object, rawValue ?? steppedValue, direction);
    setSteppedValue(nextValue);
    setTypedText(null);
    if (object.options2 & REAL_TIME_OPTION) virtualTerminal.previewNumericValue(nextValue);
  }

  return (
    <EditorFrame
      name={name}
      object={object}
      titleKey="editor.numberTitle"
      canConfirm={rawValue !== null}
      onConfirm={() => virtualTerminal.commitNumericValue(rawValue)}
    >
      <View style={[styles.body, !layout.areKeysBelow && styles.row]}>
        <View style={[styles.summary, !layout.areKeysBelow && styles.summaryColumn]}>
          <View style={[styles.valueBox, isRefused && styles.refusedBox]}>
            <NumericText
              testID="edited-value"
              text={text}
              size={Math.min(MAX_VALUE_FONT_SIZE, VALUE_WIDTH_BUDGET / text.length)}
              color={isRefused ? 'danger' : 'text'}
            />
          </View>
          <AppText
            variant="caption"
            align="center"
            color={isRefused ? 'danger' : 'muted'}
            aria-live="polite"
          >
            {t(isRefused ? 'editor.outOfRange' : 'editor.range', limits)}
          </AppText>
          <View style={[styles.row, styles.steps]}>
            <IconButton
              icon="minus"
              color="primaryText"
              label={t('editor.decrease')}
              onPress={() => stepValue(-1)}
              style={styles.step}
            />
            <IconButton
              icon="plus"
              color="primaryText"
              label={t('editor.increase')}
              onPress={() => stepValue(1)}
              style={styles.step}
            />
          </View>
        </View>
        <NumericKeypad
          text={typedText ?? ''}
          onChangeText={setTypedText}
          allowsDecimals={getDecimalCount(object) > 0}
          allowsNegative={convertToDisplayedValue(object, lowestValue) < 0}
          style={!layout.areKeysBelow && [styles.keypadColumn, { height: keypadHeight }]}
        />
      </View>
    </EditorFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flexShrink: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  summary: { gap: spacing.sm },
  summaryColumn: { flex: 2 },
  keypadColumn: { flex: 3 },
  valueBox: {
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.primaryText,
  },
  refusedBox: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  steps: { marginTop: 'auto', gap: spacing.sm },
  step: { flex: 1, height: 64, backgroundColor: colors.tint },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { NumericText } from '../../components/NumericText';
import { Touchable } from '../../components/Touchable';
import { parseDecimal } from '../../domain/units/parseDecimal';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme/theme';
import { KeypadDialog } from './KeypadDialog';
import { useLineTexts } from './useLineTexts';

const FULL_TURN_DEG = 360;

function parseHeadingDeg(text) {
  const headingDeg = parseDecimal(text);
  return headingDeg !== null && headingDeg >= 0 && headingDeg <= FULL_TURN_DEG ? headingDeg : null;
}

/** Steps a heading to the next whole degree; a tap on the number opens the keypad. */
export function HeadingStepper({ headingDeg, onChange }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { formatHeading } = useLineTexts();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const shownDeg = Math.round(headingDeg * 10) / 10;
  return (
    <View style={styles.row}>
      <IconButton
        icon="rotate-left"
        color="primaryText"
        label={t('heading.turnLeft')}
        style={styles.step}
        onPress={() => onChange(Math.ceil(shownDeg) - 1)}
      />
      <Touchable
        label={t('heading.enter', { heading: formatHeading(headingDeg) })}
        style={styles.value}
        onPress={() => setIsKeypadOpen(true)}
      >
        <NumericText size={24} text={formatHeading(headingDeg)} />
      </Touchable>
      <IconButton
        icon="rotate-right"
        color="primaryText"
        label={t('heading.turnRight')}
        style={styles.step}
        onPress={() => onChange(Math.floor(shownDeg) + 1)}
      />
      {isKeypadOpen && (
        <KeypadDialog
          title={t('heading.title')}
          icon="compass-outline"
          unit="°"
          currentText={formatNumber(headingDeg, 1)}
          range={{ min: 0, max: `${FULL_TURN_DEG}°` }}
          parseText={parseHeadingDeg}
          onSubmit={onChange}
          onDismiss={() => setIsKeypadOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  step: { borderRadius: radius.md, backgroundColor: colors.tint },
  value: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.borderStrong,
  },
}));

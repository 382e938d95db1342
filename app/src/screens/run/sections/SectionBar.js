import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/useFormatters';
import { useServiceState } from '../../../stores/servicesContext';
import { createThemedStyles, fonts, radius, spacing } from '../../../theme/theme';
import { PanelText } from '../RunPanel';
import { getSectionAppearance, SECTION_GAP, SectionButton } from './SectionButton';
import { SectionStrip } from './SectionStrip';

/** A button also takes touches in the gaps beside it, so its target is then 48 dp wide. */
const MIN_SECTION_BUTTON_WIDTH = 46;
const LABEL_WIDTH = 92;
const STRIP_LABEL_MIN_ROW_WIDTH = 480;

/** Tells whether `sectionCount` buttons fit in `width`. */
function fitsSectionButtons(sectionCount, width) {
  return sectionCount * (MIN_SECTION_BUTTON_WIDTH + SECTION_GAP) - SECTION_GAP <= width;
}

/** Tells whether the names can have a column of their own without costing any bar its buttons. */
export function fitsLabelColumn(implementList, width) {
  return implementList.every(({ sections: { length } }) =>
    fitsSectionButtons(length, width)
      ? fitsSectionButtons(length, width - LABEL_WIDTH - SECTION_GAP)
      : width >= STRIP_LABEL_MIN_ROW_WIDTH,
  );
}

function findStateKey(implement, isLeftOut) {
  if (implement.state !== 'ready') return `implementStates.${implement.state}`;
  if (isLeftOut) return 'implementStates.leftOut';
  return implement.isInManualMode ? 'implementStates.manual' : null;
}

function ImplementLabel({ implement, color, isLeftOut, isTag }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  const stateKey = findStateKey(implement, isLeftOut);
  const detail = stateKey ? t(stateKey) : formatQuantity(implement.workingWidthM, 'm');
  const swatch = color && <View style={[styles.swatch, { backgroundColor: color }]} />;
  if (isTag) {
    return (
      <View style={styles.tag}>
        {swatch}
        <PanelText
          allowFontScaling={false}
          color={stateKey ? 'warning' : 'text'}
          style={styles.tagText}
        >
          {stateKey ? `${implement.label} · ${detail}` : implement.label}
        </PanelText>
      </View>
    );
  }
  return (
    <View style={styles.label}>
      <PanelText style={styles.name} variant="caption">
        {implement.label}
      </PanelText>
      <View style={styles.detail}>
        {swatch}
        <PanelText color={stateKey ? 'warning' : 'muted'} style={styles.detailText}>
          {detail}
        </PanelText>
      </View>
    </View>
  );
}

/** One implement's sections: buttons where they fit, else a strip that enlarges where it is tapped. */
export const SectionBar = memo(function SectionBar(props) {
  const { implement, color, isLeftOut, width, height, hasLabelColumn, range, onSelect } = props;
  const styles = useStyles();
  const states = useServiceState('control', (state) => state.sectionStates[implement.id]);
  const sectionsWidth = hasLabelColumn ? width - LABEL_WIDTH - SECTION_GAP : width;
  const labelProps = { implement, color, isLeftOut };
  return (
    <View style={styles.bar} testID="section-bar">
      {hasLabelColumn && <ImplementLabel {...labelProps} />}
      {fitsSectionButtons(implement.sections.length, sectionsWidth) ? (
        implement.sections.map(({ index }) => (
          <SectionButton
            key={index}
            height={height}
            implementId={implement.id}
            implementLabel={implement.label}
            index={index}
            isUnderTag={!hasLabelColumn}
            appearance={getSectionAppearance(states?.[index])}
          />
        ))
      ) : (
        <SectionStrip
          height={height}
          implement={implement}
          isUnderTag={!hasLabelColumn}
          range={range}
          states={states}
          width={sectionsWidth}
          onSelect={(index) => onSelect(implement, index)}
        />
      )}
      {!hasLabelColumn && <ImplementLabel isTag {...labelProps} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SECTION_GAP },
  label: { width: LABEL_WIDTH, justifyContent: 'center', paddingHorizontal: spacing.xs },
  name: { fontFamily: fonts.semibold },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailText: { flexShrink: 1 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  tag: {
    position: 'absolute',
    left: 0,
    top: 0,
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 3,
    paddingRight: spacing.sm,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  tagText: { flexShrink: 1, fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
}));

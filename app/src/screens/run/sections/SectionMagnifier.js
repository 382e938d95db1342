import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useServiceState } from '../../../stores/servicesContext';
import { shadows, spacing, TOUCH_TARGET_SIZE } from '../../../theme/theme';
import { RunPanel } from '../RunPanel';
import { getSectionAppearance, SECTION_GAP, SectionButton } from './SectionButton';

/** Full-size buttons for the sections in `range`, with arrows that page along the boom. */
export function SectionMagnifier({ range, onPage, onOperate }) {
  const { t } = useTranslation('run');
  const { implement, firstIndex, count } = range;
  const states = useServiceState('control', (state) => state.sectionStates[implement.id]);
  return (
    <RunPanel style={styles.magnifier}>
      <IconButton
        disabled={firstIndex === 0}
        icon="chevron-left"
        label={t('sections.pageLeft')}
        onPress={() => onPage(-1)}
      />
      {implement.sections.slice(firstIndex, firstIndex + count).map(({ index }) => (
        <SectionButton
          key={index}
          height={TOUCH_TARGET_SIZE}
          implementId={implement.id}
          implementLabel={implement.label}
          index={index}
          appearance={getSectionAppearance(states?.[index])}
          onOperate={onOperate}
        />
      ))}
      <IconButton
        disabled={firstIndex + count >= implement.sections.length}
        icon="chevron-right"
        label={t('sections.pageRight')}
        onPress={() => onPage(1)}
      />
    </RunPanel>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    flexDirection: 'row',
    gap: SECTION_GAP,
    paddingVertical: spacing.xs,
    ...shadows.floating,
  },
});

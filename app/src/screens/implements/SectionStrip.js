import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useServices } from '../../stores/servicesContext';
import { createThemedStyles, radius, spacing } from '../../theme/theme';

const MAX_NUMBERED_SECTION_COUNT = 12;
const MAX_SPACED_SECTION_COUNT = 32;

function useActualSectionStates(implementId) {
  const { implementRegistry } = useServices();
  const subscribe = useCallback(
    (listener) => {
      implementRegistry.events.on('actualSectionStates', listener);
      return () => implementRegistry.events.off('actualSectionStates', listener);
    },
    [implementRegistry],
  );
  return useSyncExternalStore(subscribe, () =>
    implementRegistry.getActualSectionStates(implementId),
  );
}

/** Draws each boom's sections to scale. A section that reports "on" is filled, the others are hollow. */
export function SectionStrip({ implement }) {
  const { t } = useTranslation('implements');
  const styles = useStyles();
  const states = useActualSectionStates(implement.id);
  const onCount = states?.reduce((sum, state) => sum + state, 0) ?? 0;

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.sectionsOn', { onCount, total: implement.sectionCount })}
      style={styles.booms}
    >
      {implement.booms.map(({ index: boomIndex, sectionIndexes }) => (
        <View
          key={boomIndex}
          style={[
            styles.boom,
            sectionIndexes.length > MAX_SPACED_SECTION_COUNT && styles.denseBoom,
          ]}
        >
          {sectionIndexes.map((index, position) => (
            <View
              key={index}
              style={[
                styles.section,
                { flex: implement.sections[index].widthM },
                states?.[index] === 1 && styles.sectionOn,
              ]}
            >
              {sectionIndexes.length <= MAX_NUMBERED_SECTION_COUNT && (
                <AppText
                  variant="small"
                  color={states?.[index] ? 'onFill' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1}
                >
                  {position + 1}
                </AppText>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  booms: { gap: spacing.xs },
  boom: { flexDirection: 'row', gap: 3 },
  denseBoom: { gap: 1 },
  section: {
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm - 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  sectionOn: { borderColor: colors.sectionOn, backgroundColor: colors.sectionOn },
}));

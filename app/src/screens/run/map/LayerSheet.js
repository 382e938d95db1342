import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../../theme/theme';
import { PanelText } from '../RunPanel';
import { RunSheet } from '../RunSheet';

const LAYER_ICONS = {
  coverage: 'format-paint',
  passCount: 'layers-triple-outline',
  appliedRate: 'water-percent',
  prescription: 'map-legend',
};

function Choice({ icon, label, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Touchable
      aria-checked={isSelected}
      label={label}
      role="radio"
      style={[styles.choice, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon color={isSelected ? color : 'primaryText'} name={icon} />}
      <PanelText color={color} numberOfLines={2} style={styles.label} variant="caption">
        {label}
      </PanelText>
    </Touchable>
  );
}

/** Chooses the map layer and the implement, product or prescription that it shows. */
export function LayerSheet({ mapLayer, subjectsByLayer, onChange, onClose }) {
  const { t } = useTranslation('run');
  const styles = useStyles();
  const subjects = subjectsByLayer[mapLayer.layer];
  return (
    <RunSheet title={t('layers.title')} onClose={onClose}>
      <View aria-label={t('layers.title')} role="radiogroup" style={styles.choices}>
        {Object.entries(LAYER_ICONS).map(([layer, icon]) => (
          <Choice
            key={layer}
            disabled={subjectsByLayer[layer].length === 0}
            icon={icon}
            isSelected={layer === mapLayer.layer}
            label={t(`layers.${layer}`)}
            style={styles.layer}
            onPress={() => onChange({ layer, subjectId: null })}
          />
        ))}
      </View>
      {subjects.length > 1 && (
        <>
          <PanelText color="muted">{t('layers.show')}</PanelText>
          <View aria-label={t('layers.show')} role="radiogroup" style={styles.choices}>
            {subjects.map(({ id, name }) => (
              <Choice
                key={id ?? 'all'}
                isSelected={id === mapLayer.subject.id}
                label={name ?? t(id === null ? 'layers.all' : 'rates.product')}
                onPress={() => onChange({ layer: mapLayer.layer, subjectId: id })}
              />
            ))}
          </View>
        </>
      )}
      <PanelText color="muted" numberOfLines={2}>
        {t('layers.tapHint')}
      </PanelText>
    </RunSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  layer: { flexBasis: '45%', minHeight: 52, justifyContent: 'flex-start' },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/theme';

/** One button per ring, named by `labels`, then the buttons that add one (`children`). */
export function RingChooser({ labels, activeIndex, canRemove, edits, children }) {
  const { t } = useTranslation('fields');
  return (
    <View style={styles.row}>
      {labels.map((label, index) => (
        <AppButton
          key={label}
          role="radio"
          aria-checked={index === activeIndex}
          label={label}
          variant={index === activeIndex ? 'primary' : 'outline'}
          onPress={() => edits.activateRing(index)}
          style={styles.chip}
        />
      ))}
      {children}
      {canRemove && (
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('editor.deleteRing', { name: labels[activeIndex] })}
          onPress={edits.removeActiveRing}
        />
      )}
    </View>
  );
}

export function AddRingButton(buttonProps) {
  return <AppButton icon="plus" variant="secondary" style={styles.chip} {...buttonProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: { gap: 2, paddingHorizontal: spacing.md - 2 },
});

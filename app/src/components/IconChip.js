import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { Icon } from './Icon';

export function IconChip({ icon, tone = 'info', size = 44 }) {
  const { color, background } = useAppTheme().tones[tone];
  const chipStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: background,
  };
  return (
    <View style={[styles.chip, chipStyle]}>
      <Icon name={icon} size={size * 0.55} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'center', justifyContent: 'center' } });

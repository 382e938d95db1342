import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={isChecked ? 'primaryText' : 'muted'}
        />
      }
      {...rowProps}
    />
  );
}

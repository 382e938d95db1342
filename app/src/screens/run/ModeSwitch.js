import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices, useServiceState } from '../../stores/servicesContext';

const MODES = ['auto', 'manual'];

/** Chooses whether sections switch automatically or only follow the master switch. */
export function ModeSwitch({ style }) {
  const { t } = useTranslation('run');
  const { control } = useServices();
  const mode = useServiceState('control', (state) => state.mode);
  return (
    <SegmentedControl
      isStrong
      label={t('controls.mode')}
      options={MODES.map((value) => ({ value, label: t(`controls.${value}`) }))}
      style={style}
      value={mode}
      onChange={control.setMode}
    />
  );
}

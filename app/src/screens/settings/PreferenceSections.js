import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { settingsSchema } from '../../storage/settingsRepository';
import { useServices, useServiceState } from '../../stores/servicesContext';
import { LookAheadStepper } from './LookAheadStepper';
import { SettingRow } from './SettingRow';

function useSetting(name) {
  const { settings, notices } = useServices();
  const value = useServiceState('settings', (state) => state[name]);
  const setValue = (nextValue) =>
    settings.updateSettings({ [name]: nextValue }).catch(notices.showError);
  return [value, setValue];
}

function ChoiceRow({ name, ...rowProps }) {
  const { t } = useTranslation('settings');
  const [value, setValue] = useSetting(name);
  const options = settingsSchema.shape[name].options.map((option) => ({
    value: option,
    label: t(`${name}.options.${option}`),
  }));
  const title = t(`${name}.title`);
  const description = t([`${name}.descriptions.${value}`, `${name}.description`]);
  return (
    <SettingRow title={title} description={description} {...rowProps}>
      <SegmentedControl label={title} options={options} value={value} onChange={setValue} />
    </SettingRow>
  );
}

export function DisplaySection() {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('sections.display')}>
      <Card isFlush>
        <ChoiceRow name="units" icon="ruler" />
        <ChoiceRow name="language" icon="translate" hasDivider />
        <ChoiceRow name="theme" icon="theme-light-dark" hasDivider />
      </Card>
    </Section>
  );
}

export function DrivingSection() {
  const { t } = useTranslation('settings');
  const [lookAheadS, setLookAheadS] = useSetting('lookAheadS');
  return (
    <Section title={t('sections.driving')}>
      <Card isFlush>
        <ChoiceRow name="smoothing" icon="chart-bell-curve-cumulative" />
        <SettingRow
          icon="timer-outline"
          title={t('lookAhead.title')}
          description={t('lookAhead.description')}
          hasDivider
        >
          <LookAheadStepper valueS={lookAheadS} onChange={setLookAheadS} />
        </SettingRow>
      </Card>
    </Section>
  );
}

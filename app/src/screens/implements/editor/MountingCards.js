import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { MOUNTINGS } from '../../../domain/implements/resolveImplement';
import { EditorCard } from './EditorCard';
import { NumberField, OffsetField } from './NumberFields';

/** The implement's name, how it is attached, and where its antenna and boom are. */
export function MountingCards({ implementForm }) {
  const { t } = useTranslation('implements');
  const { control, setValue, getFieldState } = useFormContext();
  const mounting = useWatch({ name: 'mounting' });

  function selectMounting(nextMounting) {
    const changeValue = (name, value) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    const baseline = implementForm.getBaselineValues(nextMounting);
    // The axle field is hidden for the other mountings, so an error in it could not be corrected.
    if (getFieldState('hitchToAxleM').invalid) changeValue('hitchToAxleM', baseline.hitchToAxleM);
    changeValue('mounting', nextMounting);
    if ((nextMounting === 'front') === (mounting === 'front')) return;
    // The other hitch is at the other end of the tractor.
    changeValue('antennaXM', baseline.antennaXM);
    changeValue('signs.antennaXM', baseline.signs.antennaXM);
    changeValue('signs.offsetXM', nextMounting === 'front' ? 1 : -1);
  }

  return (
    <>
      <EditorCard title={t('editor.implement')}>
        <FormTextField control={control} name="label" label={t('editor.name')} />
        <FieldFrame label={t('editor.mounting')}>
          <SegmentedControl
            label={t('editor.mounting')}
            options={MOUNTINGS.map((value) => ({ value, label: t(`mountingOptions.${value}`) }))}
            value={mounting}
            onChange={selectMounting}
          />
        </FieldFrame>
      </EditorCard>
      <EditorCard title={t('editor.position')} description={t('editor.positionHelp')}>
        <OffsetField name="antennaXM" axis="x" label={t('editor.antennaX')} />
        <OffsetField name="antennaYM" axis="y" label={t('editor.antennaY')} />
        <OffsetField name="offsetXM" axis="x" label={t('editor.boomX')} />
        <OffsetField name="lateralOffsetM" axis="y" label={t('editor.boomY')} />
        {mounting === 'trailed' && <NumberField name="hitchToAxleM" label={t('editor.axle')} />}
      </EditorCard>
    </>
  );
}

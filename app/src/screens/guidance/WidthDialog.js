import { useTranslation } from 'react-i18next';

import { AppButton } from '../../components/AppButton';
import { useAction } from '../../components/useAction';
import {
  findLineWidthError,
  MAX_LINE_WIDTH_M,
  MIN_LINE_WIDTH_M,
} from '../../domain/guidance/guidanceLines';
import { useFormatters } from '../../i18n/useFormatters';
import { useServiceState } from '../../stores/servicesContext';
import { KeypadDialog } from './KeypadDialog';

/** Asks for the distance between passes. `onSubmit(null)` makes it follow the implement. */
export function WidthDialog({ widthM, onSubmit, onDismiss }) {
  const { t } = useTranslation('guidance');
  const { formatInput, formatQuantity, formatValue, getUnitLabel, parseInput } = useFormatters();
  const defaultWidthM = useServiceState('guidance', (state) => state.defaultWidthM);
  const [followImplement] = useAction(async () => {
    await onSubmit(null);
    onDismiss();
  });

  function parseWidthM(text) {
    const parsedM = parseInput(text, 'm');
    return findLineWidthError(parsedM) ? null : parsedM;
  }

  return (
    <KeypadDialog
      title={t('width.title')}
      icon="arrow-expand-horizontal"
      unit={getUnitLabel('m')}
      currentText={formatInput(widthM ?? defaultWidthM, 'm')}
      range={{
        min: formatValue(MIN_LINE_WIDTH_M, 'm'),
        max: formatQuantity(MAX_LINE_WIDTH_M, 'm'),
      }}
      parseText={parseWidthM}
      onSubmit={onSubmit}
      onDismiss={onDismiss}
    >
      <AppButton
        variant="secondary"
        icon={widthM === null ? 'check' : 'tractor-variant'}
        label={t('width.followImplement', { width: formatQuantity(defaultWidthM, 'm') })}
        onPress={followImplement}
      />
    </KeypadDialog>
  );
}

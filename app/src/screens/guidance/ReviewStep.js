import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { StatGrid } from '../../components/StatGrid';
import { useAction } from '../../components/useAction';
import { computeLineHeadingDeg, findLineNameError } from '../../domain/guidance/guidanceLines';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { DraftPanel } from './DraftPanel';
import { HeadingStepper } from './HeadingStepper';
import { RenameDialog } from './RenameDialog';
import { useLineTexts } from './useLineTexts';
import { WidthDialog } from './WidthDialog';

function DraftShape({ draft }) {
  const { t } = useTranslation('guidance');
  const { guidance } = useServices();
  const { formatHeading, formatLength } = useLineTexts();
  if (draft.kind === 'heading')
    return <HeadingStepper headingDeg={draft.headingDeg} onChange={guidance.setDraftHeading} />;
  const length = { label: t('editor.length'), value: formatLength(draft.points) };
  const heading = {
    label: t('heading.title'),
    value: formatHeading(computeLineHeadingDeg(draft.points)),
  };
  return <StatGrid stats={draft.kind === 'curve' ? [length] : [length, heading]} />;
}

/** Shows the finished draft with its name and width, which are ready to save as they are. */
export function ReviewStep({ draft, details, onChangeDetails, onSave }) {
  const { t } = useTranslation('guidance');
  const { formatWidth } = useLineTexts();
  const [openDialog, setOpenDialog] = useState(null);
  const [saveLine, isSaving] = useAction(onSave);
  const closeDialog = () => setOpenDialog(null);

  function changeName(text) {
    const name = text.trim();
    const error = findLineNameError(name);
    if (error) throw error;
    onChangeDetails({ ...details, name });
  }

  return (
    <DraftPanel
      canUndo
      buttonProps={{
        variant: 'success',
        label: t('editor.save'),
        isLoading: isSaving,
        onPress: () => saveLine(),
      }}
    >
      <Card isFlush>
        <View style={styles.shape}>
          <DraftShape draft={draft} />
        </View>
        <ListRow
          icon="pencil-outline"
          title={details.name}
          subtitle={t('line.name')}
          label={t('line.renameTitle')}
          hasDivider
          onPress={() => setOpenDialog('name')}
        />
        <ListRow
          icon="arrow-expand-horizontal"
          title={formatWidth(details.widthM)}
          subtitle={t('width.title')}
          label={t('width.title')}
          hasDivider
          onPress={() => setOpenDialog('width')}
        />
      </Card>
      {openDialog === 'name' && (
        <RenameDialog name={details.name} onSubmit={changeName} onDismiss={closeDialog} />
      )}
      {openDialog === 'width' && (
        <WidthDialog
          widthM={details.widthM}
          onSubmit={(widthM) => onChangeDetails({ ...details, widthM })}
          onDismiss={closeDialog}
        />
      )}
    </DraftPanel>
  );
}

const styles = StyleSheet.create({
  shape: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

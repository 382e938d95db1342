import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';

/** A titled card of rows, which shows `emptyText` when `children` is an empty list. */
export function RecordSection({ title, emptyText, addLabel, onAdd, children }) {
  const isEmpty = children.length === 0;
  return (
    <Section
      title={title}
      action={
        onAdd && <IconButton icon="plus" color="primaryText" label={addLabel} onPress={onAdd} />
      }
    >
      <Card isFlush={!isEmpty}>
        {isEmpty ? (
          <AppText variant="caption" color="muted">
            {emptyText}
          </AppText>
        ) : (
          children
        )}
      </Card>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { useAction } from '../../components/useAction';
import { useServices } from '../../stores/servicesContext';
import { spacing } from '../../theme/theme';
import { ActiveLineCard } from './ActiveLineCard';
import { KIND_ICONS, LINE_KINDS } from './lineKinds';
import { LineMenu } from './LineMenu';
import { useLineTexts } from './useLineTexts';

function Heading({ text }) {
  return (
    <AppText variant="caption" color="muted" role="heading" style={styles.heading}>
      {text}
    </AppText>
  );
}

function LineList({ lines }) {
  const { t } = useTranslation('guidance');
  const { describeLine } = useLineTexts();
  const [activateLine] = useAction(useServices().guidance.activateLine);
  return (
    <Card isFlush>
      {lines.map((line, index) => (
        <ListRow
          key={line.id}
          icon={KIND_ICONS[line.kind]}
          title={line.name}
          subtitle={describeLine(line)}
          label={t('line.activate', { name: line.name })}
          hasDivider={index > 0}
          action={<LineMenu line={line} />}
          onPress={() => activateLine(line.id)}
        />
      ))}
    </Card>
  );
}

function KindList({ onCreate }) {
  const { t } = useTranslation('guidance');
  return (
    <Card isFlush>
      {LINE_KINDS.map((kind, index) => (
        <ListRow
          key={kind}
          icon={KIND_ICONS[kind]}
          title={t(`kinds.${kind}.title`)}
          subtitle={t(`kinds.${kind}.description`)}
          hasDivider={index > 0}
          onPress={() => onCreate(kind)}
        />
      ))}
    </Card>
  );
}

/** The lines of one field, the active one first; without any, the ways to create one. */
export function LinePanel({ lines, activeLine, onCreate }) {
  const { t } = useTranslation('guidance');
  const inactiveLines = lines.filter((line) => line !== activeLine);
  return (
    // The key returns the list to its top, where a line goes when it is activated.
    <ScrollContent key={activeLine?.id} contentStyle={styles.content}>
      {activeLine && <ActiveLineCard line={activeLine} />}
      {inactiveLines.length > 0 && (
        <>
          <Heading text={t(activeLine ? 'list.others' : 'list.choose')} />
          <LineList lines={inactiveLines} />
        </>
      )}
      {lines.length === 0 && (
        <>
          <Heading text={t('list.empty')} />
          <KindList onCreate={onCreate} />
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md, gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});

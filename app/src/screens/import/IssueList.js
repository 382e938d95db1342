import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconChip } from '../../components/IconChip';
import { TONE_ICONS } from '../../components/InlineNotice';
import { getFileName } from '../../formats/archive/filePaths';
import { describeImportIssue } from '../../i18n/describeImportIssue';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/theme';
import { ShowMoreButton } from './ShowMoreButton';
import { usePagedItems } from './usePagedItems';

const FIRST_PAGE_SIZE = 3;
const TONES = { error: 'danger', warning: 'warning' };

/** Errors come first, both among the files and within each one. */
function groupIssuesByFile(issues) {
  const issuesByPath = new Map();
  for (const severity of Object.keys(TONES)) {
    for (const issue of issues.filter((candidate) => candidate.severity === severity)) {
      if (!issuesByPath.has(issue.path)) issuesByPath.set(issue.path, []);
      issuesByPath.get(issue.path).push(issue);
    }
  }
  return [...issuesByPath];
}

function FileIssues({ path, issues }) {
  const { t } = useTranslation('import');
  const formatters = useFormatters();
  const { visibleItems, ...paging } = usePagedItems(issues, FIRST_PAGE_SIZE);
  const hasError = issues[0].severity === 'error';
  return (
    <Card role={hasError ? 'alert' : undefined} style={styles.card}>
      <View style={styles.header}>
        <IconChip icon="file-alert-outline" tone={TONES[issues[0].severity]} size={32} />
        <AppText variant="label" numberOfLines={2} style={styles.text}>
          {getFileName(path) || t('issues.selection')}
        </AppText>
      </View>
      {visibleItems.map((issue, index) => (
        <View key={index} style={styles.issue}>
          <Icon name={TONE_ICONS[TONES[issue.severity]]} size={19} color={TONES[issue.severity]} />
          <AppText variant="caption" style={styles.text}>
            {describeImportIssue(issue, t, formatters)}
          </AppText>
        </View>
      ))}
      <ShowMoreButton {...paging} />
    </Card>
  );
}

/** One card for each file that has errors or warnings. */
export function IssueList({ issues }) {
  const files = useMemo(() => groupIssuesByFile(issues), [issues]);
  const { visibleItems, ...paging } = usePagedItems(files, FIRST_PAGE_SIZE);
  return (
    <>
      {visibleItems.map(([path, fileIssues]) => (
        <FileIssues key={path} path={path} issues={fileIssues} />
      ))}
      <ShowMoreButton {...paging} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  issue: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

/** One titled group of the implement form. */
export function EditorCard({ title, description, children }) {
  return (
    <Card>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

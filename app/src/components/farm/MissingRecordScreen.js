import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../AppButton';
import { EmptyState } from '../EmptyState';
import { openDestination } from '../navigation/routes';
import { Screen } from '../Screen';

/** Shown for a link to a field or task that no longer exists; `destination` is its list. */
export function MissingRecordScreen({ destination, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`navigation.routes.${destination}`);
  return (
    <Screen title={title}>
      <EmptyState icon="map-marker-question-outline" tone="neutral" title={message}>
        <AppButton
          label={title}
          icon="arrow-left"
          onPress={() => openDestination(navigation, destination)}
        />
      </EmptyState>
    </Screen>
  );
}

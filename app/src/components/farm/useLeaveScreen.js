import { useNavigation } from '@react-navigation/native';
import { openDestination } from '../navigation/routes';

/** Returns a function that goes back, or opens `destination` when a link opened this screen. */
export function useLeaveScreen(destination) {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : openDestination(navigation, destination);
}

import { AppProviders } from '@drawbar/app/src/components/AppProviders';
import { NoticeHost } from '@drawbar/app/src/components/NoticeHost';
import { ROUTES } from '@drawbar/app/src/components/navigation/routes';
import { createServices } from '@drawbar/app/src/services/createServices';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';
import { installLicense } from './licenseFixtures';
import { createMemoryAdapters } from './memoryAdapters';
import { ScrollPagerView } from './ScrollPagerView';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/** Creates and loads the real services on memory adapters, which are `services.device`. */
export async function createTestServices({ isLicensed = true, ...adapterOverrides } = {}) {
  const adapters = createMemoryAdapters({ PagerView: ScrollPagerView, ...adapterOverrides });
  if (isLicensed) await installLicense(adapters);
  const services = createServices(adapters);
  await services.load();
  return services;
}

/**
 * Renders `Component` as the route `routeName`; the other routes are blank.
 * `navigation.getCurrentRoute()` tells where it has navigated to.
 */
export function renderWithServices(Component, { services, routeName = 'Run', params }) {
  const navigation = createNavigationContainerRef();
  const result = render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: routeName, params }] }}
      >
        <Portal.Host>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.keys(ROUTES).map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                component={name === routeName ? Component : BlankScreen}
              />
            ))}
          </Stack.Navigator>
        </Portal.Host>
        <NoticeHost />
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...result, navigation };
}

import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';
import { pressButton } from '@drawbar/testing/userActions';
import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createServices } from '../services/createServices';

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('./AppFrame', () => {
  const { Text } = jest.requireActual('react-native');
  return { AppFrame: () => <Text>Screens</Text> };
});

test('reopening after a failed start loads the stored data again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createServices(createMemoryAdapters());
  jest.spyOn(services.fields, 'load').mockRejectedValueOnce(new Error('Database is locked'));
  render(<App services={services} />);
  await screen.findByRole('button', { name: /reopen/i });
  await pressButton(/reopen/i);
  expect(await screen.findByText('Screens')).toBeTruthy();
});

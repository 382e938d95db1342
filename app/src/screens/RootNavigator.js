import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LicenseGate } from '../components/navigation/LicenseGate';
import { NavigationShell } from '../components/navigation/NavigationShell';
import { ROUTES } from '../components/navigation/routes';
import { useServices } from '../stores/servicesContext';
import { ConnectScreen } from './connect/ConnectScreen';
import { DiagnosticsScreen } from './diagnostics/DiagnosticsScreen';
import { FieldDetailScreen } from './fields/FieldDetailScreen';
import { FieldEditorScreen } from './fields/FieldEditorScreen';
import { FieldsScreen } from './fields/FieldsScreen';
import { PrescriptionEditorScreen } from './fields/PrescriptionEditorScreen';
import { GuidanceScreen } from './guidance/GuidanceScreen';
import { GuidanceEditorScreen } from './guidance/GuidanceEditorScreen';
import { ImplementEditorScreen } from './implements/ImplementEditorScreen';
import { ImplementsScreen } from './implements/ImplementsScreen';
import { ImportScreen } from './import/ImportScreen';
import { LicenseScreen } from './license/LicenseScreen';
import { OfflineAreaEditorScreen } from './offlineMaps/OfflineAreaEditorScreen';
import { OfflineMapsScreen } from './offlineMaps/OfflineMapsScreen';
import { RunScreen } from './run/RunScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TaskDetailScreen } from './tasks/TaskDetailScreen';
import { TaskEditorScreen } from './tasks/TaskEditorScreen';
import { TasksScreen } from './tasks/TasksScreen';
import { VirtualTerminalScreen } from './virtualTerminal/VirtualTerminalScreen';

const SCREENS = {
  Run: RunScreen,
  VirtualTerminal: VirtualTerminalScreen,
  Implements: ImplementsScreen,
  ImplementEditor: ImplementEditorScreen,
  Guidance: GuidanceScreen,
  GuidanceEditor: GuidanceEditorScreen,
  Tasks: TasksScreen,
  TaskDetail: TaskDetailScreen,
  TaskEditor: TaskEditorScreen,
  Fields: FieldsScreen,
  FieldDetail: FieldDetailScreen,
  FieldEditor: FieldEditorScreen,
  PrescriptionEditor: PrescriptionEditorScreen,
  Import: ImportScreen,
  Connect: ConnectScreen,
  License: LicenseScreen,
  Settings: SettingsScreen,
  OfflineMaps: OfflineMapsScreen,
  OfflineAreaEditor: OfflineAreaEditorScreen,
  Diagnostics: DiagnosticsScreen,
};

const Stack = createNativeStackNavigator();

const renderShell = (props) => <NavigationShell {...props} />;
const renderGate = (props) => <LicenseGate {...props} />;

// Menu destinations switch at once, as tabs do; detail screens slide in.
const getScreenOptions = ({ route }) => ({
  headerShown: false,
  animation: ROUTES[route.name].parent ? 'default' : 'none',
});

function chooseInitialRoute({ license, gateway }) {
  const { canUseApp, canUseRun } = license.store.getState().access;
  if (canUseRun && gateway.store.getState().lastGateway) return 'Run';
  return canUseApp ? 'Connect' : 'License';
}

export function RootNavigator() {
  const initialRouteName = chooseInitialRoute(useServices());
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      layout={renderShell}
      screenLayout={renderGate}
      screenOptions={getScreenOptions}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

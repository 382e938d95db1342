/**
 * Every route. `path` is its deep link, `parent` the menu destination that it belongs to, and
 * `access` the license permission that it needs (null: always open).
 */
export const ROUTES = {
  Run: { path: 'run', icon: 'near-me', access: 'canUseRun', isInCab: true },
  VirtualTerminal: {
    path: 'terminal',
    icon: 'monitor-dashboard',
    access: 'canUseVirtualTerminal',
    isInCab: true,
  },
  Implements: { path: 'implements', icon: 'tractor-variant', access: 'canUseApp' },
  ImplementEditor: { path: 'implements/:implementId', parent: 'Implements', access: 'canUseApp' },
  Guidance: { path: 'guidance', icon: 'road-variant', access: 'canUseApp' },
  GuidanceEditor: { path: 'guidance/new', parent: 'Guidance', access: 'canUseApp' },
  Tasks: { path: 'tasks', icon: 'clipboard-check-outline', access: 'canUseApp' },
  TaskDetail: { path: 'tasks/:taskId', parent: 'Tasks', access: 'canUseApp' },
  TaskEditor: { path: 'task-editor', parent: 'Tasks', access: 'canUseApp' },
  Fields: { path: 'fields', icon: 'vector-polygon', access: 'canUseApp' },
  FieldDetail: { path: 'fields/:fieldId', parent: 'Fields', access: 'canUseApp' },
  FieldEditor: { path: 'field-editor', parent: 'Fields', access: 'canUseApp' },
  PrescriptionEditor: { path: 'prescription-editor', parent: 'Fields', access: 'canUseApp' },
  Import: { path: 'import', icon: 'file-import-outline', access: 'canUseApp' },
  Connect: { path: 'connect', icon: 'router-wireless', access: 'canUseApp' },
  License: { path: 'license', icon: 'shield-key-outline', access: null },
  Settings: { path: 'settings', icon: 'cog-outline', access: null },
  OfflineMaps: { path: 'settings/maps', parent: 'Settings', access: 'canUseApp' },
  OfflineAreaEditor: { path: 'settings/maps/new', parent: 'Settings', access: 'canUseApp' },
  Diagnostics: { path: 'settings/diagnostics', parent: 'Settings', access: 'canUseApp' },
};

export const RAIL_DESTINATIONS = ['Run', 'VirtualTerminal', 'Implements', 'Guidance', 'Tasks'];

export const MENU_GROUPS = {
  cab: ['Run', 'VirtualTerminal', 'Implements', 'Guidance'],
  farm: ['Fields', 'Tasks', 'Import'],
  system: ['Connect', 'License', 'Settings'],
};

export const getDestination = (routeName) => ROUTES[routeName].parent ?? routeName;

export function isRouteLocked(routeName, access) {
  const permission = ROUTES[routeName].access;
  return permission !== null && !access[permission];
}

/** Makes a route the only one on the stack, as choosing it from the menu does. */
export function openDestination(navigation, name, params) {
  navigation.reset({ index: 0, routes: [{ name, params }] });
}

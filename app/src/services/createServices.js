import { createRecordStore } from '../storage/createRecordStore';
import { createAuthService } from './auth/createAuthService';
import { createBusService } from './bus/createBusService';
import { createControlService } from './control/createControlService';
import { createCoverageService } from './coverage/createCoverageService';
import { createCrashReportService } from './crashReports/createCrashReportService';
import { createDiagnosticsService } from './diagnostics/createDiagnosticsService';
import { createExporterService } from './exporter/createExporterService';
import { createFieldService } from './fields/createFieldService';
import { createGatewayService } from './gateway/createGatewayService';
import { createGuidanceService } from './guidance/createGuidanceService';
import { createImplementRegistryService } from './implementRegistry/createImplementRegistryService';
import { createImporterService } from './importer/createImporterService';
import { createLicenseService } from './license/createLicenseService';
import { createNavigationBroadcastService } from './navigationBroadcast/createNavigationBroadcastService';
import { createNoticeService } from './notices/createNoticeService';
import { createOfflineAreaService } from './offlineAreas/createOfflineAreaService';
import { createPositioningService } from './positioning/createPositioningService';
import { createPrescriptionService } from './prescriptions/createPrescriptionService';
import { createSettingsService } from './settings/createSettingsService';
import { createTaskService } from './tasks/createTaskService';
import { createTileService } from './tiles/createTileService';
import { createVirtualTerminalService } from './virtualTerminal/createVirtualTerminalService';

/** In creation order: each factory receives the adapters and the services above it. */
const SERVICE_FACTORIES = {
  settings: createSettingsService,
  gateway: createGatewayService,
  bus: createBusService,
  virtualTerminal: createVirtualTerminalService,
  implementRegistry: createImplementRegistryService,
  positioning: createPositioningService,
  navigationBroadcast: createNavigationBroadcastService,
  fields: createFieldService,
  prescriptions: createPrescriptionService,
  guidance: createGuidanceService,
  coverage: createCoverageService,
  tasks: createTaskService,
  control: createControlService,
  auth: createAuthService,
  license: createLicenseService,
  crashReports: createCrashReportService,
  tiles: createTileService,
  offlineAreas: createOfflineAreaService,
  importer: createImporterService,
  exporter: createExporterService,
  diagnostics: createDiagnosticsService,
};

/** Creates every service once. Await `load()` before the first screen renders. */
export function createServices(adapters) {
  const notices = createNoticeService();
  const recordStore = createRecordStore({ ...adapters, onError: notices.showError });
  const services = { notices };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService({ ...adapters, recordStore, ...services });
  }
  services.guidance.followTasks(services.tasks.store);
  const loadedServices = new Set();

  return {
    ...services,
    device: adapters,

    /** After a rejection, the next call continues with the service that failed. */
    async load() {
      await recordStore.recover();
      for (const service of Object.values(services)) {
        if (!loadedServices.has(service)) await service.load?.();
        loadedServices.add(service);
      }
      loadedServices.clear();
    },

    dispose() {
      for (const service of Object.values(services).reverse()) service.dispose?.();
    },
  };
}

import EventEmitter from 'eventemitter3';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { createSerialQueue } from '../../domain/time/createSerialQueue';
import { ClientState } from '../../isobus/taskController/createClientConnection';
import { createTaskControllerServer } from '../../isobus/taskController/createTaskControllerServer';
import { parseDeviceDescriptor } from '../../isobus/taskController/parseDeviceDescriptor';
import { createImplementRepository, mergeImplementEdits } from '../../storage/implementRepository';
import { createDescriptorStore } from './createDescriptorStore';
import { describeImplement, updateRecord } from './describeImplement';

const createRecord = (id) => ({ id, virtualTerminal: null, taskController: null, edits: {} });

/**
 * Runs the task controller, and merges its clients with the VT's working sets into one list of
 * implements, keyed by the working set master's NAME. Events: `implementLost` (while the link is
 * up) and `actualSectionStates`, each with the implement's id.
 */
export function createImplementRegistryService(dependencies) {
  const { clock, recordStore, settings, gateway, bus, virtualTerminal } = dependencies;
  const repository = createImplementRepository(recordStore);
  const descriptorStore = createDescriptorStore({ clock, recordStore });
  const enqueueWrite = createSerialQueue();
  const events = new EventEmitter();
  const store = createStore(() => ({ implementList: [] }));
  const records = new Map();
  let implementsById = new Map();
  let clientsById = new Map();

  const server = createTaskControllerServer({
    clock,
    network: bus.network,
    descriptorStore,
    onChange: publishImplements,
    onActualSectionStates(client) {
      clientsById.forEach(
        (candidate, id) => candidate === client && events.emit('actualSectionStates', id),
      );
    },
  });
  bus.attachLanguageCommand(server.controlFunction);
  virtualTerminal.setLabelLookup((name) => implementsById.get(name)?.label);

  /** A working set's second TC client is an implement of its own, so that nothing is mixed. */
  function indexClients() {
    const index = new Map();
    const clients = server.listClients().filter(({ state }) => state !== ClientState.UNKNOWN);
    const clientNames = new Set(clients.map(({ name }) => name));
    for (const client of clients) {
      const knownRecord = Array.from(records.values()).find(
        ({ taskController }) => taskController?.clientName === client.name,
      );
      const masterName = bus.network.getWorkingSetMaster(client.name) ?? client.name;
      const isMasterTaken =
        clientNames.has(masterName) ||
        index.has(masterName) ||
        records.get(masterName)?.taskController;
      index.set(knownRecord?.id ?? (isMasterTaken ? client.name : masterName), client);
    }
    return index;
  }

  function refreshRecord(id, connections) {
    const previous = records.get(id) ?? createRecord(id);
    const record = updateRecord(previous, connections);
    if (isEqual(record, previous)) return previous;
    records.set(id, record);
    // The record store reports a failed write to the operator.
    Promise.allSettled([enqueueWrite(() => records.has(id) && repository.put(records.get(id)))]);
    return record;
  }

  function publishImplements() {
    const isLinkUp = gateway.store.getState().status === 'connected';
    const { lookAheadS } = settings.store.getState();
    const workingSets = new Map(
      virtualTerminal.store.getState().workingSets?.map((entry) => [entry.name, entry]),
    );
    clientsById = indexClients();
    const clientIds = Array.from(clientsById).flatMap(([id, client]) =>
      client.session || client.errorCode ? [id] : [],
    );
    const ids = new Set([
      ...records.keys(),
      ...(isLinkUp ? [...workingSets.keys(), ...clientIds] : []),
    ]);

    const previousById = implementsById;
    const implementList = Array.from(ids)
      .sort()
      .map((id) => {
        const connections = { workingSet: workingSets.get(id), client: clientsById.get(id) };
        const record = refreshRecord(id, connections);
        const implement = describeImplement({ ...connections, record, isLinkUp, lookAheadS });
        return isEqual(implement, previousById.get(id)) ? previousById.get(id) : implement;
      });
    const isUnchanged = (implement) => implement === previousById.get(implement.id);
    if (implementList.length === previousById.size && implementList.every(isUnchanged)) return;

    implementsById = new Map(implementList.map((implement) => [implement.id, implement]));
    store.setState({ implementList });
    if (!isLinkUp) return;
    for (const { id, state } of implementList) {
      const previous = previousById.get(id);
      // A VT-only implement that is loading again is updating its pool, or adding its TC client.
      const isLost = state !== 'ready' && (state !== 'loading' || previous?.hasTaskController);
      if (previous?.state === 'ready' && isLost) events.emit('implementLost', id);
    }
  }

  function getSession(id) {
    const client = clientsById.get(id);
    return client?.state === ClientState.READY ? client.session : null;
  }

  function findProductIndex(id, productId) {
    const { products } = implementsById.get(id);
    for (let index = 0; index < products.length; index += 1) {
      if (products[index].id === productId) return index;
    }
    return -1;
  }

  function editRecord(id, createEdits) {
    return enqueueWrite(async () => {
      if (!records.has(id)) throw new AppError('implements.notFound', `No implement has id ${id}`);
      const record = mergeImplementEdits(records.get(id), createEdits(records.get(id).edits));
      await repository.put(record);
      records.set(id, { ...records.get(id), edits: record.edits });
      publishImplements();
    });
  }

  function removeImplement(id) {
    return enqueueWrite(async () => {
      if (!['offline', 'lost'].includes(implementsById.get(id)?.state)) {
        throw new AppError('implements.stillConnected', `Implement ${id} is connected`);
      }
      await repository.remove(id);
      const clientName = records.get(id)?.taskController?.clientName;
      records.delete(id);
      descriptorStore.removeClientDescriptors(clientName);
      server.removeClient(clientName);
      virtualTerminal.dismissWorkingSet(id);
      publishImplements();
    });
  }

  const subscribeToField = (service, field) =>
    service.store.subscribe(
      (current, previous) => current[field] !== previous[field] && publishImplements(),
    );
  const unsubscribers = [
    subscribeToField(gateway, 'status'),
    subscribeToField(settings, 'lookAheadS'),
    subscribeToField(virtualTerminal, 'workingSets'),
  ];

  return {
    store,
    events,
    removeImplement,
    setTaskActive: server.setTaskActive,
    getImplement: (id) => implementsById.get(id) ?? null,
    /** Stores the operator's edits (storage/implementRepository.js lists them); null removes one. */
    updateImplement: (id, edits) => editRecord(id, () => edits),
    setDefaultRate: (id, productId, rate) =>
      editRecord(id, ({ defaultRates }) => ({
        defaultRates: { ...defaultRates, [productId]: rate },
      })),

    setSectionStates: (id, states) => getSession(id)?.setSectionStates(states),
    /** Sends "off" now where that is possible; the TC sends it again when the link returns. */
    commandAllSectionsOff: () =>
      server.listClients().forEach(({ session }) => session?.commandAllSectionsOff()),
    getActualSectionStates: (id) => getSession(id)?.getActualSectionStates() ?? null,
    setRateSetpoint: (id, productId, rate) =>
      getSession(id)?.setRate(findProductIndex(id, productId), rate),
    stopRate: (id, productId) => getSession(id)?.stopRate(findProductIndex(id, productId)),
    getActualRate: (id, productId) =>
      getSession(id)?.getActualRate(findProductIndex(id, productId)) ?? null,
    /** Takes section control back after the operator switched the implement to manual. */
    enableAutomaticControl: (id) => getSession(id)?.enableAutomaticControl(),

    /** Returns the implement's own counters: `{areaHa, distanceM, timeS, products}`, or null. */
    getReportedTotals(id) {
      if (getSession(id) === null) return null;
      const { applied, ...totals } = getSession(id).getTotals();
      const { products } = implementsById.get(id);
      return {
        ...totals,
        products: products.map((product, index) => ({
          productId: product.id,
          applied: applied[index],
        })),
      };
    },

    /** Returns a connected client's `{clientName, bytes, variables}`: its DDOP and its geometry. */
    getDescriptorUpload(id) {
      if (getSession(id) === null) return null;
      const { name, structureLabel, session } = clientsById.get(id);
      const stored = descriptorStore.findDescriptor(name, structureLabel);
      return stored && { ...stored, variables: session.listDescriptionVariables() };
    },

    async loadDeviceDescriptor(id) {
      const source = records.get(id)?.taskController;
      const stored =
        source && descriptorStore.findDescriptor(source.clientName, source.structureLabel);
      return stored ? parseDeviceDescriptor(stored.bytes) : null;
    },

    async load() {
      await descriptorStore.load();
      for (const record of await repository.list()) records.set(record.id, record);
      publishImplements();
    },

    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      events.removeAllListeners();
      server.dispose();
    },
  };
}

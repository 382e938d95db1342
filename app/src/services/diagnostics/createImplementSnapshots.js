import { Pgn } from '../../isobus/network/pgn';
import { FunctionCode } from '../../isobus/virtualTerminal/functionCode';

/**
 * Remembers what each implement has uploaded. A recording seldom holds the upload: it was hours
 * ago, or the implement used its stored pool and descriptor.
 */
export function createImplementSnapshots({ bus, virtualTerminal, implementRegistry }) {
  const terminalClients = new Map();
  const taskControllerClients = new Map();
  const versionLabelsByName = new Map();

  bus.network.addFrameListener(Pgn.ECU_TO_VT, ({ src, data }) => {
    if (data[0] === FunctionCode.LOAD_VERSION)
      versionLabelsByName.set(bus.network.getName(src), data.slice(1));
  });

  function listWithAddresses(clients, devices) {
    return devices
      .filter(({ name }) => clients.has(name))
      .map(({ name, address }) => ({ name, address, ...clients.get(name) }));
  }

  return {
    /** Keeps references to the present uploads, which outlive a lost implement or link. */
    update() {
      for (const { id } of implementRegistry.store.getState().implementList) {
        const pool = virtualTerminal.getPool(id);
        const upload = implementRegistry.getDescriptorUpload(id);
        if (pool) terminalClients.set(id, { pool, versionLabel: versionLabelsByName.get(id) });
        if (upload) taskControllerClients.set(upload.clientName, upload);
      }
    },

    /** Returns the clients among `devices`, each with its address and its upload. */
    listClients: (devices) => ({
      terminalClients: listWithAddresses(terminalClients, devices),
      taskControllerClients: listWithAddresses(taskControllerClients, devices),
    }),
  };
}

import { NULL_ADDRESS } from './pgn';

/** Creates the table of claimed addresses and working sets. Devices are keyed by NAME. */
export function createDeviceTable() {
  const namesByAddress = new Array(256).fill(null);
  const devicesByName = new Map();
  const masterNamesByMember = new Map();

  function removeDevice(name) {
    const device = devicesByName.get(name);
    if (device) namesByAddress[device.address] = null;
    devicesByName.delete(name);
  }

  return {
    removeDevice,
    getName: (address) => namesByAddress[address],
    getAddress: (name) => devicesByName.get(name)?.address ?? null,
    getWorkingSetMaster: (name) => masterNamesByMember.get(name) ?? null,

    recordClaim(name, address, { isLocal }) {
      removeDevice(name);
      if (address >= NULL_ADDRESS) return;
      removeDevice(namesByAddress[address]);
      namesByAddress[address] = name;
      devicesByName.set(name, { name, address, isLocal });
    },

    /** A master announces itself once per server, so a repeat keeps the known members. */
    recordWorkingSetMember(masterName, memberName) {
      masterNamesByMember.set(memberName, masterName);
    },

    listDevices() {
      return Array.from(devicesByName.values(), (device) => ({
        ...device,
        workingSetMaster: masterNamesByMember.get(device.name) ?? null,
      })).sort((first, second) => first.address - second.address);
    },

    /** Working sets are kept: they are announced only once, and a NAME outlives the link. */
    clearAddresses() {
      namesByAddress.fill(null);
      devicesByName.clear();
    },
  };
}

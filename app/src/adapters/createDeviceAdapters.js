import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import PagerView from 'react-native-pager-view';
import { DEFAULT_GATEWAY_PORT } from '../services/gateway/frameCodec';
import { appState } from './appState';
import { createSound } from './createSound';
import { keepAwake, orientation } from './display';
import { errorSource } from './errorSource';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { listSubnetHosts } from './listSubnetHosts';
import { location } from './location';
import { network } from './network';
import { systemClock } from './systemClock';

/** Creates the adapters of a phone. The entry point adds `config` and `authClient`. */
export function createDeviceAdapters() {
  return {
    appState,
    clock: systemClock,
    createId: randomUUID,
    createWebSocket: (url) => new WebSocket(url),
    errorSource,
    fetch: (url, options) => fetch(url, options),
    filePicker,
    fileSharer,
    fileStore,
    keepAwake,
    keyValueStore: AsyncStorage,
    listGatewayCandidates: async () =>
      listSubnetHosts(await network.getState()).map((host) => ({
        host,
        port: DEFAULT_GATEWAY_PORT,
      })),
    location,
    network,
    orientation,
    PagerView,
    sound: createSound(),
    systemSettings: { open: () => Linking.openSettings() },
  };
}

import { systemClock } from '@drawbar/app/src/adapters/systemClock';
import { createMemoryAdapters } from '@drawbar/testing/memoryAdapters';
import { ScrollPagerView } from '@drawbar/testing/ScrollPagerView';
import { appState } from '@drawbar/app/src/adapters/appState';
import { browserErrorSource } from './browserErrorSource';
import { browserFilePicker, browserFileSharer } from './browserFiles';
import { createBrowserFileStore, createBrowserKeyValueStore } from './browserStorage';
import { createBrowserSound } from './createBrowserSound';
import { disablePageGestures } from './disablePageGestures';

/** Creates the browser preview's adapters. Each `profileName` has its own stored data. */
export async function createBrowserAdapters(profileName) {
  disablePageGestures();
  const adapters = createMemoryAdapters({
    appState,
    clock: systemClock,
    createId: () => crypto.randomUUID(),
    createWebSocket: (url) => new WebSocket(url),
    errorSource: browserErrorSource,
    fetch: (url, options) => fetch(url, options),
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    fileStore: await createBrowserFileStore(profileName),
    keyValueStore: await createBrowserKeyValueStore(profileName),
    PagerView: ScrollPagerView,
    sound: createBrowserSound(),
  });
  adapters.network.setState({ isInternetReachable: true });
  return adapters;
}

import { createStore } from 'zustand/vanilla';

const MAX_NOTICE_COUNT = 4;

/** Queues short messages for the operator; the app shell shows the first one on any screen. */
export function createNoticeService() {
  const store = createStore(() => ({ notices: [] }));
  let nextId = 1;

  function enqueueNotice(notice) {
    const { notices } = store.getState();
    if (notices.some((queued) => queued.code === notice.code)) return;
    store.setState({ notices: [...notices, { ...notice, id: nextId++ }].slice(-MAX_NOTICE_COUNT) });
  }

  return {
    store,
    /** `code` is `namespace.key`; `tone` is `info`, `success`, `warning` or `danger`. */
    showNotice: ({ code, details = {}, tone = 'info' }) => enqueueNotice({ code, details, tone }),
    showError: (error) => enqueueNotice({ code: error.code, error, tone: 'danger' }),
    dismissNotice(id) {
      store.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));
    },
  };
}

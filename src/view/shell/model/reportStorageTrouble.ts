import { showToast } from '~/shared/lib/toasts';
import { useRecordStatus } from '~/shared/lib/storage';

// Rates can be fetched again; these records hold what only the user can bring back.
const USERS_RECORDS = ['converter', 'list', 'preferences'] as const;

const MESSAGES = {
  unreadable: {
    title: "Couldn't read your saved data",
    detail: 'It is untouched. Reopen the app to try again.',
  },
  unsaved: { title: "Couldn't save your changes", detail: "The device's storage may be full." },
};

/** Tells the user when one of their records turns unreadable or unsaved. */
export function reportStorageTrouble() {
  type Statuses = ReturnType<typeof useRecordStatus.getState>;

  function report(statuses: Statuses, before: Statuses) {
    for (const name of USERS_RECORDS) {
      const status = statuses[name];
      if (status && status !== 'ready' && status !== before[name]) {
        return showToast({ icon: 'alert-circle-outline', ...MESSAGES[status] });
      }
    }
  }

  report(useRecordStatus.getState(), {});
  return useRecordStatus.subscribe(report);
}

import { storageTrouble } from '~/shared/lib/storageTrouble';
import { showToast } from '~/shared/lib/toasts';

const MESSAGES = {
  unreadable: {
    title: "Couldn't read your saved data",
    detail: 'It is untouched, and changes are not saved. Reopen the app to try again.',
  },
  newer: {
    title: 'Your saved data is from a newer version',
    detail: 'It is untouched, and changes are not saved. Update the app to use it.',
  },
  unsaved: {
    title: "Couldn't save your changes",
    detail: 'Free some storage on this device, and they will be saved.',
  },
};

function report() {
  const { trouble } = storageTrouble.getState();
  if (trouble) showToast({ icon: 'alert-circle-outline', isUrgent: true, ...MESSAGES[trouble] });
}

/** Tells the user of what the launch met, and of each change that cannot be stored. */
export function reportStorageTrouble() {
  report();
  return storageTrouble.subscribe(report);
}

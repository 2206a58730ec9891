import { create } from 'zustand';
import { refreshAndReport } from './refreshAndReport';

const usePulls = create(() => ({ waiting: 0 }));

/** Only a refresh that the user asked for shows that it is under way. */
export const useIsPulling = () => usePulls(({ waiting }) => waiting > 0);

export async function pull() {
  usePulls.setState(({ waiting }) => ({ waiting: waiting + 1 }));
  await refreshAndReport({ mayRepeatFailure: true });
  usePulls.setState(({ waiting }) => ({ waiting: waiting - 1 }));
}

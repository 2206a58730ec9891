import { getListedCodes, useConverter } from '~/entity/converter';
import { usePreferences } from '~/entity/preferences';
import { onNewConnection, onRefreshReport, refreshEvents, useRefresh } from '~/entity/rates';
import { isOnScreen, onPresenceChange, onReturn } from '~/shared/lib/lifecycle/appState';
import { reportOutcome } from './reportOutcome';

const refreshOn = refreshEvents(() => getListedCodes(usePreferences.getState().home));

// At module scope, because the label can be tapped before the services have started.
onRefreshReport(reportOutcome);

export const { pull } = refreshOn;

/** Only a refresh that the user asked for shows that it is under way. */
export const useIsPulling = () =>
  useRefresh(({ phase, feedback }) => phase.name === 'refreshing' && feedback === 'full');

/** Passes on what happens on the phone. The launch is the first return. */
export function startAutoRefresh() {
  const stops = [
    onReturn(refreshOn.return),
    onPresenceChange(() => isOnScreen() || refreshOn.leave()),
    onNewConnection(refreshOn.newConnection),
    useConverter.subscribe(refreshOn.listChange),
    usePreferences.subscribe(refreshOn.listChange),
  ];
  if (isOnScreen()) void refreshOn.return();
  return () => [...stops, refreshOn.leave].forEach((stop) => stop());
}

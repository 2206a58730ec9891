import { createStandIn } from '~/mocks/createStandIn';
import { serveRates } from '~/mocks/server';

export let standIn;

export function resetProvider() {
  standIn = createStandIn(() => Date.now());
  serveRates(standIn);
}

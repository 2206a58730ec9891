import { createStandIn } from '~/mocks/createStandIn';

export let standIn;

export const resetProvider = () => (standIn = createStandIn(() => Date.now()));

/** A request for any address but the provider's fails its test. */
export async function answerTo({ method, url }) {
  const { getResponse } = jest.requireActual('msw');
  const { ratesHandlers } = jest.requireActual('~/mocks/handlers');
  const response = await getResponse(ratesHandlers(standIn), new Request(url, { method }));
  if (!response) throw new Error(`No stand-in for ${method} ${url}`);
  return response;
}

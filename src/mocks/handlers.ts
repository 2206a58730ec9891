import { http, HttpResponse } from 'msw';
import type { StandIn } from './createStandIn';

/** Puts the stand-in at the provider's real address, inside this process. */
export const ratesHandlers = (standIn: StandIn) => [
  http.get('https://open.er-api.com/v6/latest/USD', async () => {
    const reply = await standIn.reply();
    if (!reply) return HttpResponse.error();
    const headers = { 'Content-Type': reply.contentType };
    return new HttpResponse(reply.body, { status: reply.status, headers });
  }),
];

import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import type { StandIn } from './createStandIn';

export const server = setupServer();

/** Puts the stand-in at the provider's real address, inside this process. */
export const serveRates = (standIn: StandIn) =>
  server.resetHandlers(
    http.get('https://open.er-api.com/v6/latest/USD', async () => {
      const reply = await standIn.reply();
      if (!reply) return HttpResponse.error();
      const headers = { 'Content-Type': reply.contentType };
      return new HttpResponse(reply.body, { status: reply.status, headers });
    })
  );

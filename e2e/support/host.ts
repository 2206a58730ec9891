import type { BrowserContext } from '@playwright/test';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { listen, webBuild } from '../../scripts/serve';
import { App } from './App';

/** It may change a request, or answer it. */
type Quirk = (request: IncomingMessage, response: ServerResponse) => unknown;

/** A host whose files can be replaced, which can be given a quirk, and which can be stopped. */
export async function startHost(folder: string, firstQuirk?: Quirk) {
  let serve = webBuild(folder);
  let quirk = firstQuirk;
  const host = await listen((request, response) => {
    quirk?.(request, response);
    if (!response.writableEnded && !response.destroyed) serve(request, response);
  });
  return {
    ...host,
    publish: (next: string) => (serve = webBuild(next)),
    behave: (next?: Quirk) => (quirk = next),
  };
}

export async function openWindow(context: BrowserContext, host: { url: string }, path = '/') {
  const app = await App.attach(await context.newPage(), host.url);
  await app.open(path);
  await app.waitForOfflineCopy();
  return app;
}

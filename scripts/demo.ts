// Serves the web app against made-up rates on loopback, so a refresh can be seen with no internet.
import { execSync } from 'node:child_process';
import { createStandIn } from '../src/mocks/createStandIn';
import { listen, webBuild } from './serve';

const FOLDER = '.build/demo';
const RATES_PATH = '/v6/latest/USD';
const PORT = Number(process.env.PORT ?? 8090);

execSync(`npm run build:web -- ${FOLDER}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_RATES_URL: RATES_PATH },
});

const standIn = createStandIn(Date.now);
const serveApp = webBuild(FOLDER);

void listen(async (request, response) => {
  if (request.url !== RATES_PATH) return serveApp(request, response);
  const reply = await standIn.reply();
  console.log(`Rates request ${standIn.calls}`);
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(reply?.body);
}, PORT).then(({ url }) => console.log(`Demo with made-up rates: ${url}`));

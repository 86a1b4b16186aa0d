import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { getStackConfig, ROOT_DIRECTORY } from './stack/config';
import { buildExpoProcess, renderSamples } from './stack/frontend';
import { runProcess, runScript } from './stack/processes';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');

/** OCR confidence depends on the digits, so tests do not take them from the time of day. */
const RRN_SERIAL = '582637';

runScript(async () => {
  const stack = getStackConfig('e2e');
  await renderSamples(RRN_SERIAL);
  await runProcess(buildExpoProcess('export', 'export dev/preview --platform web'));

  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true }));
  await once(server.listen(stack.ports.preview, '127.0.0.1'), 'listening');
  console.log(`The exported preview is ready at ${stack.previewUrl}.`);
  await once(server, 'close');
});

import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';

import { seedShops } from './seed/seed-shops';
import { buildBackendServices, buildBeatService, prepareDatabase, waitForApi } from './stack/backend';
import { getStackConfig, type StackConfig } from './stack/config';
import { buildExpoProcess, renderSamples } from './stack/frontend';
import { assertPrerequisites } from './stack/prerequisites';
import { runScript, runServices } from './stack/processes';
import { type ShopLogin, TEST_LOGINS, TEST_PASSWORD } from './test-logins';

/** Container, virtual machine and VPN interfaces, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|tun|utun|wg|tailscale)/;

function getLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? '127.0.0.1';
}

function formatLogin({ email, businessName, owner, staff }: ShopLogin): string {
  const staffPins = staff.map(({ name, pin }) => `${name} ${pin}`).join(', ');
  return `  ${email} (${businessName})\n    PINs: ${owner.name} (owner) ${owner.pin}, ${staffPins}`;
}

function printSummary({ previewUrl, apiUrl, ports }: StackConfig, lanAddress: string): void {
  console.log(`
Tsideb is running. Ctrl-C stops it.

  Browser preview  ${previewUrl}
  Phone            exp://${lanAddress}:${ports.metro}
  API              ${apiUrl}

Test logins, with the password ${TEST_PASSWORD}:

${Object.values(TEST_LOGINS).map(formatLogin).join('\n')}
`);
}

runScript(async () => {
  const stack = getStackConfig('dev');
  const { preview, api, smtp, metro } = stack.ports;
  const lanAddress = getLanAddress();
  await assertPrerequisites(stack, [preview, api, smtp, metro]);
  await mkdir(stack.dataDirectory, { recursive: true });
  await Promise.all([prepareDatabase(stack), renderSamples()]);

  const services = [
    ...buildBackendServices(stack, { apiHost: '0.0.0.0', reload: true }),
    buildBeatService(stack),
    buildExpoProcess('metro', `start --port ${metro}`, {
      EXPO_PUBLIC_API_URL: `http://${lanAddress}:${api}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    }),
    buildExpoProcess('preview', `start dev/preview --web --port ${preview}`),
  ];
  await runServices(services, async () => {
    await waitForApi(stack);
    await seedShops(stack);
    printSummary(stack, lanAddress);
  });
});

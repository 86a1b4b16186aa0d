import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { randomInt, sample, sampleSize, sumBy } from 'es-toolkit';

import { formatAmount } from '@/domain/money';
import type { PaymentMethod } from '@/domain/records';

import { GROCERY } from '../seed/shops/grocery';
import { getStackConfig } from '../stack/config';
import { runScript } from '../stack/processes';
import { pairTillClient, type TillClient, type TillSale } from './till-client';

const USAGE = 'Usage: npm run till -- CODE [--api-url URL] [--label NAME]';
const PAYMENT_METHODS: PaymentMethod[] = ['cash', 'bank', 'card', 'credit'];
const COMMAND_HELP = `Commands:
  cash, bank, card, credit  send a sale of random groceries with that payment method
  repeat                    send the last sale again
  disconnect, connect       drop or restore the link
  Ctrl-D                    exit when every sale is acknowledged`;

function generateSale(method: PaymentMethod): TillSale {
  const items = sampleSize(GROCERY.catalog, randomInt(1, 5)).map(
    ({ name, unit, price, quantities = [1] }) => ({
      name,
      unit,
      unitPrice: price,
      quantity: sample(quantities),
    }),
  );
  const amount = sumBy(items, ({ quantity, unitPrice }) => Math.round(quantity * unitPrice));
  return { tillSaleId: randomUUID(), amount, method, items, occurredAt: new Date().toISOString() };
}

async function sendAndPrintSale(till: TillClient, sale: TillSale): Promise<void> {
  const result = await till.sendSale(sale).then(({ status }) => status, String);
  console.log(`${formatAmount(sale.amount)} (${sale.method}): ${result}`);
}

async function runCommands(till: TillClient): Promise<void> {
  const pendingSends: Promise<void>[] = [];
  let lastSale: TillSale | undefined;
  for await (const line of createInterface({ input: process.stdin })) {
    const command = line.trim();
    const method = PAYMENT_METHODS.find((candidate) => candidate === command);
    if (method) lastSale = generateSale(method);
    if (lastSale && (method || command === 'repeat')) pendingSends.push(sendAndPrintSale(till, lastSale));
    else if (command === 'disconnect') till.socket.disconnect();
    else if (command === 'connect') till.socket.connect();
    else console.log(COMMAND_HELP);
  }
  if (!till.socket.active) till.socket.connect();
  await Promise.all(pendingSends);
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'api-url': { type: 'string', default: getStackConfig('dev').apiUrl },
      label: { type: 'string' },
    },
  });
  if (positionals.length === 0) throw new Error(USAGE);

  const till = await pairTillClient(values['api-url'], positionals.join(''), values.label);
  till.socket.on('connect', () => console.log('Connected.'));
  till.socket.on('disconnect', (reason) => console.log(`Disconnected: ${reason}.`));
  till.socket.on('connect_error', ({ message }) => console.log(`Connection failed: ${message}.`));
  console.log(`Paired.\n${COMMAND_HELP}`);
  await runCommands(till);
  till.close();
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CALLABLE_NAMES, type CallableName } from '../../contract/callables';
import { FREQUENT_CALL_RATE_LIMIT, INFREQUENT_CALL_RATE_LIMIT } from '../../contract/limits';
import { REGION } from '../../contract/region';
import { EMULATOR_LOOPBACK_HOST, EMULATOR_PROJECT_ID } from '../../dev/emulators/emulators';
import { emulators } from '../../firebase.json';
import type { FirebaseClients } from '../../src/services/firebaseClients';
import { hashCallerAddress } from '../src/addressHash';
import { readAllDocuments } from './database';
import { createSignedInClients, getHttpOutcome } from './testClients';

const BASE_URL = `http://${EMULATOR_LOOPBACK_HOST}:${emulators.functions.port}/${EMULATOR_PROJECT_ID}/${REGION}`;
const NESTING_DEPTH = 20_000;

/** Sends `body` as it is, which the client SDK cannot do. */
async function postBody(
  { auth }: FirebaseClients,
  name: CallableName,
  body: string,
  headers: Record<string, string> = {},
): Promise<{ status: number; body: unknown }> {
  const token = await auth.currentUser?.getIdToken();
  const response = await fetch(`${BASE_URL}/${name}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

it.each([
  ['an unknown @type', '{"data":{"@type":"unknown"}}'],
  ['an unknown @type in a parameter', '{"data":{"code":{"@type":"unknown"}}}'],
  ['deep nesting', `{"data":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`],
  ['no data field', '{}'],
])('answers a body with %s with invalid_request in every callable', async (_description, body) => {
  const clients = await createSignedInClients();

  const responses = [];
  for (const name of CALLABLE_NAMES) responses.push(await postBody(clients, name, body));

  const expected = { status: 400, body: { error: { details: { code: 'invalid_request' } } } };
  expect(responses).toMatchObject(CALLABLE_NAMES.map(() => expected));
});

it('stores a failed guess under the keyed hash of the last forwarded address', async () => {
  const secrets = readFileSync(join(__dirname, '../../dev/emulators/secrets.env'), 'utf8');
  const key = /^ADDRESS_HASH_KEY=(.+)$/m.exec(secrets)?.[1] ?? '';
  const headers = { 'X-Forwarded-For': '198.51.100.1, 203.0.113.7' };

  await postBody(
    await createSignedInClients(),
    'redeemCode',
    '{"data":{"code":"222222"}}',
    headers,
  );

  const documents = await readAllDocuments();
  expect(Object.keys(documents)).toContain(
    `addressGuesses/${hashCallerAddress('203.0.113.7', key)}`,
  );
  expect(JSON.stringify(documents)).not.toContain('203.0.113.7');
});

it.each([
  ['listFriends', FREQUENT_CALL_RATE_LIMIT],
  ['regenerateCode', INFREQUENT_CALL_RATE_LIMIT],
] as const)('stops a user who calls %s in a loop', async (name, { maxCount }) => {
  const clients = await createSignedInClients();

  // The loop can cross the end of one window, which clears the count.
  let successCount = 0;
  let outcome = 'ok';
  while (outcome === 'ok' && successCount <= 2 * maxCount) {
    outcome = await getHttpOutcome(clients, name, {});
    if (outcome === 'ok') successCount += 1;
  }

  expect(outcome).toBe('rate_limited');
  expect(successCount).toBeGreaterThanOrEqual(maxCount);
});

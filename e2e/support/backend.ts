/** Direct access to the API and the database, for arranging a test. */
import { userInfo } from 'node:os';
import { TOTP } from 'otpauth';
import pg from 'pg';

import { apiUrl, environment, getServerTimeMs } from './environment';

// libpq's default, which node-postgres takes only from the USER variable.
pg.defaults.user = userInfo().username;

export interface Login {
  email: string;
  password: string;
  totpSecret: string;
}

export async function executeSql<Row = { id: string }>(
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** `route` is a method and a path, such as "POST /auth/signin". */
export async function callApi<Result>(
  route: string,
  { accessToken, body }: { accessToken?: string; body?: object } = {},
): Promise<Result> {
  const [method, path] = route.split(' ');
  const response = await fetch(`${apiUrl}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${accessToken}`,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}

/** Also clears the account's last used step, so that the test need not wait 30 s. */
export async function generateCode({
  email,
  totpSecret,
}: Pick<Login, 'email' | 'totpSecret'>): Promise<string> {
  await executeSql(
    'UPDATE user_account SET last_totp_step = 0 WHERE email = $1',
    [email],
  );
  return new TOTP({ secret: totpSecret }).generate({
    timestamp: getServerTimeMs(),
  });
}

export async function verifyCode(
  login: Login,
  passwordToken: string,
): Promise<string> {
  const { accessToken } = await callApi<{ accessToken: string }>(
    'POST /auth/totp/verify',
    {
      accessToken: passwordToken,
      body: { code: await generateCode(login), device: 'Google Pixel 8' },
    },
  );
  return accessToken;
}

export async function createAccessToken(login: Login): Promise<string> {
  const { accessToken } = await callApi<{ accessToken: string }>(
    'POST /auth/signin',
    { body: { email: login.email, password: login.password } },
  );
  return verifyCode(login, accessToken);
}

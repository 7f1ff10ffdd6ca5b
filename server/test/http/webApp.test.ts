import { expect } from 'vitest';
import { hasPhoneHash } from '../../src/features/users/phoneHashes.ts';
import { CHUNK_PATH, CHUNK_SOURCE } from '../support/webDirectory.ts';
import { CERTIFICATE_FINGERPRINT, test } from '../support/webFixtures.ts';

test.for([
  ['br, gzip', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])(
  'serves an immutable chunk to a client that accepts %s',
  async ([acceptEncoding, expected], { server }) => {
    const response = await fetch(server.origin + CHUNK_PATH, {
      headers: { 'accept-encoding': acceptEncoding },
    });
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
    expect(await response.text()).toBe(CHUNK_SOURCE);
  },
);

test.for(['/', '/matches?date=2027-03-01', '/service-worker.js', '/manifest.webmanifest'])(
  'makes browsers revalidate %s',
  async (url, { server }) => {
    expect(await server.app.inject(url)).toMatchObject({
      statusCode: 200,
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.for([
  '/_expo/static/js/web/removed.js',
  '/api/v1/unknown',
  '/.well-known/unknown',
  '/../package.json',
])('answers %s with an uncached 404 instead of the page', async (url, { server }) => {
  expect(await server.app.inject(url)).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-store' },
  });
});

test('restricts the page to its own scripts, the map and frames of Telegram', async ({
  server,
}) => {
  const { headers } = await server.app.inject('/');
  expect(headers['content-security-policy'].split(';')).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^script-src 'self' 'sha256-[\w+/]{43}='$/),
      expect.stringMatching(
        /^connect-src 'self' ws:\S+ https:\/\/styles.example https:\/\/tiles.example$/,
      ),
      "frame-ancestors 'self' https://web.telegram.org https://*.telegram.org",
    ]),
  );
  expect(headers).not.toHaveProperty('x-frame-options');
  expect((await server.app.inject('/dev')).headers).not.toHaveProperty('content-security-policy');
});

test("returns the proxy's request id, and replaces a malformed one", async ({ server }) => {
  const getRequestId = async (id) =>
    (await server.app.inject({ url: '/api/v1/health', headers: { 'x-request-id': id } })).headers[
      'x-request-id'
    ];
  expect(await getRequestId('a'.repeat(32))).toBe('a'.repeat(32));
  expect(await getRequestId('not "an" identifier')).toMatch(/^[\da-f-]{36}$/);
});

test.for([
  ['10.0.0.2', '555000001', '203.0.113.7'],
  ['192.0.2.1', '555000002', '192.0.2.1'],
])(
  'reads X-Forwarded-For only from a trusted proxy: %s',
  async ([remoteAddress, phone, expected], { server }) => {
    await server.app.inject({
      method: 'POST',
      url: '/api/v1/auth/phone-codes',
      body: { phone },
      remoteAddress,
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    });
    const codes = await server.context.db
      .selectFrom('phoneCodes')
      .select('clientAddress')
      .where(hasPhoneHash(`+995${phone}`))
      .execute();
    expect(codes).toEqual([{ clientAddress: expected }]);
  },
);

test('names the phone apps that may open shared links', async ({ server: { app } }) => {
  expect(
    (await app.inject('/.well-known/apple-app-site-association')).json().applinks.details,
  ).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.padel'],
      components: expect.arrayContaining([{ '/': '/matches/*' }]),
    },
  ]);
  expect((await app.inject('/.well-known/assetlinks.json')).json()).toMatchObject([
    {
      target: {
        package_name: 'com.example.padel',
        sha256_cert_fingerprints: [CERTIFICATE_FINGERPRINT],
      },
    },
  ]);
});

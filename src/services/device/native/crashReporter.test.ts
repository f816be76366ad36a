import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';

import { crashReporter, startCrashReporter } from './crashReporter';

// Runs the real SDK, with a transport that records each envelope.
const mockSend = jest.fn(async () => ({}));
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  return {
    ...sdk,
    init: jest.fn((options: Sentry.ReactNativeOptions) =>
      sdk.init({
        ...options,
        enableNative: false,
        // The symbolicator, present only in debug builds, calls Metro.
        integrations: defaults =>
          defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: mockSend, flush: async () => true }),
      }),
    ),
  };
});
jest.mock('react-native-config', () => ({}));

const PATIENT_ID = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';
const PATIENT_DATA = /Asha|9822012345|3f2b8c1e/;
const patient = { id: PATIENT_ID, name: 'Asha Kulkarni', phone: '9822012345' };
const httpBreadcrumb = {
  type: 'http',
  category: 'xhr',
  data: {
    method: 'POST',
    status_code: 500,
    url: `https://clinic.example.com/patients/${PATIENT_ID}/open?phone=9822012345`,
    body: patient,
  },
};

async function captureAndSerialize(error: unknown): Promise<string> {
  crashReporter.captureError(error);
  await Sentry.flush();
  expect(mockSend).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockSend.mock.calls);
}

it('does not start Sentry without a DSN', () => {
  Config.SENTRY_DSN = '';

  startCrashReporter();

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(() => {
    Config.SENTRY_DSN = 'https://key@sentry.example.com/1';
    startCrashReporter();
  });

  afterEach(() => {
    Sentry.getIsolationScope().clear();
  });

  it('sends the error type and stack trace', async () => {
    const payload = await captureAndSerialize(new RangeError('index'));

    expect(payload).toContain('"type":"RangeError","stacktrace":{"frames":[{');
  });

  it.each([
    ['a message', new Error('Cannot render Asha Kulkarni')],
    [
      'a multi-line message',
      new Error('Invalid input:\n  at Asha Kulkarni (9822012345)'),
    ],
    ['a cause', new Error('Save failed', { cause: new Error('9822012345') })],
    ['an error property', Object.assign(new Error('409'), { patient })],
    ['a thrown object', patient],
    ['a thrown string', 'Asha Kulkarni'],
  ])('sends no patient data from %s', async (_source, error) => {
    expect(await captureAndSerialize(error)).not.toMatch(PATIENT_DATA);
  });

  it.each([
    ['console', { category: 'console', message: 'Asha Kulkarni' }],
    ['touch', { category: 'touch', message: 'Check in Asha Kulkarni' }],
    ['navigation', { category: 'navigation', data: { params: patient } }],
    ['HTTP', httpBreadcrumb],
  ])(
    'sends no patient data from a %s breadcrumb',
    async (_category, breadcrumb) => {
      Sentry.addBreadcrumb(breadcrumb);

      expect(await captureAndSerialize(new Error('x'))).not.toMatch(
        PATIENT_DATA,
      );
    },
  );

  it('sends no patient data from the scope', async () => {
    Sentry.setUser({ username: patient.name });
    Sentry.setExtra('patient', patient);
    Sentry.setContext('patient', patient);
    Sentry.setTag('phone', patient.phone);

    expect(await captureAndSerialize(new Error('x'))).not.toMatch(PATIENT_DATA);
  });

  it('sends the method, status and route of a request', async () => {
    Sentry.addBreadcrumb(httpBreadcrumb);

    expect(await captureAndSerialize(new Error('x'))).toContain(
      '{"method":"POST","status_code":500,"url":"https://clinic.example.com/patients/:id/open"}',
    );
  });
});

import Config from 'react-native-config';

import { readAppConfig } from './config';

jest.mock('react-native-config', () => ({}));

it('derives the feed origin from API_URL', () => {
  Config.API_URL = 'https://clinic.example.com/api/';

  expect(readAppConfig(false)).toEqual({
    apiUrl: 'https://clinic.example.com/api',
    feedUrl: 'https://clinic.example.com',
  });
});

it('accepts http in a debug build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(readAppConfig(true).apiUrl).toBe('http://localhost:8000');
});

it('rejects http in a release build', () => {
  Config.API_URL = 'http://localhost:8000';

  expect(() => readAppConfig(false)).toThrow('API_URL must use https');
});

it('rejects a missing API_URL', () => {
  Config.API_URL = undefined;

  expect(() => readAppConfig(true)).toThrow('API_URL is not set');
});

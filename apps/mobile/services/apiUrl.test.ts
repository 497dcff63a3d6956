import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('removes a trailing slash', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.example.com/' };

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('names the setting when it is missing', () => {
  Constants.expoConfig.extra = {};

  expect(getApiUrl).toThrow('API_URL');
});

import Config from 'react-native-config';

import { readConfig } from '../config';

jest.mock('react-native-config', () => ({}));

it('prefers API_URL and removes its trailing slash', () => {
    Config.API_URL = 'https://api.example.com/ ';

    expect(readConfig('http://localhost:8000')).toEqual({ apiUrl: 'https://api.example.com' });
});

it.each([undefined, ''])('uses the default when API_URL is %p', (apiUrl) => {
    Config.API_URL = apiUrl;

    expect(readConfig('http://localhost:8000')).toEqual({ apiUrl: 'http://localhost:8000' });
});

it('names API_URL when there is no default', () => {
    Config.API_URL = undefined;

    expect(() => readConfig()).toThrow('API_URL is not set');
});

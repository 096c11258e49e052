import { readFileSync } from 'node:fs';

import { readEnvironment } from '../environment';

const SETTING_NAMES = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);

beforeEach(() => SETTING_NAMES.forEach((name) => Object.assign(process.env, { [name]: ' value ' })));

test('the settings in .env.example are sufficient', () => {
  expect(readEnvironment().firebase.projectId).toBe('value');
});

test.each(SETTING_NAMES)('an empty %s stops start-up with its name', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readEnvironment).toThrow(`Missing setting ${name}`);
});

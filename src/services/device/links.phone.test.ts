import clipboard from 'expo-clipboard/build/ExpoClipboard';
import { Linking, Platform } from 'react-native';

import { mapLink } from '@/models/coordinates/format';

import { createLinks } from './links';

const links = createLinks();
const FIRE = { lat: 51.234561, lon: -116.987654 };
const REFUSAL = new Error('No app can open this');

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('copies plain text, and rejects when the clipboard refuses', async () => {
  clipboard.setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await links.copy('51.23456, -116.98765');
  expect(clipboard.setStringAsync.mock.calls).toEqual([['51.23456, -116.98765', {}]]);
  await expect(links.copy('again')).rejects.toThrow('refused');
});

test('opens a page, and rejects when nothing can', async () => {
  await links.open('https://example.org/a?b=c');
  expect(Linking.openURL.mock.calls).toEqual([['https://example.org/a?b=c']]);
  Linking.openURL.mockRejectedValue(REFUSAL);
  await expect(links.open('https://example.org')).rejects.toBe(REFUSAL);
});

test('drops a pin in the maps app, with a label that stays text', async () => {
  await links.openInMaps(FIRE, 'Été (lac) & #2');
  const expected = Platform.select({
    ios: 'https://maps.apple.com/?ll=51.23456,-116.98765&q=%C3%89t%C3%A9%20%28lac%29%20%26%20%232',
    android:
      'geo:51.23456,-116.98765?q=51.23456,-116.98765(%C3%89t%C3%A9%20%28lac%29%20%26%20%232)',
  });
  expect(Linking.openURL.mock.calls).toEqual([[expected]]);
});

test('writes a tiny coordinate without an exponent', async () => {
  await links.openInMaps({ lat: 1e-7, lon: 30 }, 'Fire');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('0.00000,30.00000'));
});

test('with no maps app it opens the web map, and rejects if that fails too', async () => {
  Linking.openURL.mockRejectedValueOnce(REFUSAL);
  await links.openInMaps(FIRE, 'Fire');
  expect(Linking.openURL).toHaveBeenNthCalledWith(2, mapLink(FIRE));
  Linking.openURL.mockRejectedValue(REFUSAL);
  await expect(links.openInMaps(FIRE, 'Fire')).rejects.toBe(REFUSAL);
});

test('opens the settings, and rejects when it cannot', async () => {
  await links.openSettings();
  expect(Linking.openSettings.mock.calls).toEqual([[]]);
  Linking.openSettings.mockRejectedValue(REFUSAL);
  await expect(links.openSettings()).rejects.toBe(REFUSAL);
});

import { File, Paths } from 'expo-file-system';
import mail from 'expo-mail-composer/build/ExpoMailComposer';
import fileSheet from 'expo-sharing/build/SharingNativeModule';
import sms from 'expo-sms/build/ExpoSMS';
import { NativeModules, Platform } from 'react-native';
import iosSheet from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import androidSheet from 'react-native/Libraries/Share/NativeShareModule';

import { createSharing } from './sharing';

jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: jest.fn(),
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({ share: jest.fn() }));

const viewShot = NativeModules.RNViewShot;

const CARD_TAG = 42;
const CAPTURED = 'file:///outside/the/cache/capture.png';
const CARD = `${Paths.cache.uri}emberglass-5000.png`;
const CONTENT_URI = 'content://app.FileSystemFileProvider/cached_expo_files/emberglass-5000.png';
const subject = 'Satellite fire detection';
const text = 'Satellite fire detection (VIIRS, high confidence) at 51.23456, -116.98765';
const DRAFT = { subject, text, imageUri: CARD };
const CHANNELS = ['sheet', 'email', 'message', 'text'];

const TARGETS = {
  iosSheet: iosSheet.showShareActionSheetWithOptions,
  androidSheet: androidSheet.share,
  fileSheet: fileSheet.shareAsync,
  mail: mail.composeAsync,
  sms: sms.sendSMSAsync,
};

/** Every native call that a send makes, as its target's name and its arguments less callbacks. */
async function callsFor(channel, draft) {
  await createSharing().send(channel, draft);
  return Object.entries(TARGETS).flatMap(([name, target]) =>
    target.mock.calls.map((call) => [name, ...call.filter((given) => typeof given !== 'function')]),
  );
}

const TEXT_ALONE = Platform.select({
  ios: ['iosSheet', { message: text, subject }],
  android: ['androidSheet', { title: subject, message: text }, undefined],
});

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(5000);
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(CONTENT_URI);
  Object.values(TARGETS).forEach((target) => target.mockReset());
  TARGETS.iosSheet.mockImplementation((options, fail, finish) => finish(true, 'mail'));
  TARGETS.androidSheet.mockResolvedValue({ action: 'sharedAction' });
  viewShot.captureRef.mockImplementation(async () => {
    new File(CAPTURED).create({ intermediates: true });
    return Platform.select({ ios: CAPTURED.replace('file://', ''), android: CAPTURED });
  });
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('channels', () => {
  test.each([
    [true, true, CHANNELS],
    [false, true, ['sheet', 'message', 'text']],
    [true, false, ['sheet', 'email', 'text']],
  ])('with mail %s and messages %s are %j', async (hasMail, hasSms, channels) => {
    mail.isAvailableAsync.mockResolvedValue(hasMail);
    sms.isAvailableAsync.mockResolvedValue(hasSms);
    expect(await createSharing().channels()).toEqual(channels);
  });

  test('leave out one whose check fails', async () => {
    mail.isAvailableAsync.mockRejectedValue(new Error('Could not check if mail can be opened'));
    sms.isAvailableAsync.mockResolvedValue(true);
    expect(await createSharing().channels()).toEqual(['sheet', 'message', 'text']);
  });
});

describe('capture', () => {
  test('makes a PNG and moves it to where every channel can read it', async () => {
    expect(await createSharing().capture(CARD_TAG)).toBe(CARD);
    expect(viewShot.captureRef).toHaveBeenLastCalledWith(
      CARD_TAG,
      expect.objectContaining({ format: 'png', result: 'tmpfile' }),
    );
    expect([new File(CAPTURED).exists, new File(CARD).exists]).toEqual([false, true]);
  });

  test('rejects when the view cannot be drawn', async () => {
    viewShot.captureRef.mockRejectedValue(new Error('No view found'));
    await expect(createSharing().capture(CARD_TAG)).rejects.toThrow('No view found');
  });

  test.each([
    ['a restart', () => createSharing()],
    ['the next capture', (sharing) => sharing.capture(CARD_TAG)],
  ])('a card outlives its share, and goes on %s days later', async (_, later) => {
    const sharing = createSharing();
    await sharing.send('sheet', { ...DRAFT, imageUri: await sharing.capture(CARD_TAG) });
    sharing.discard(CARD);
    expect(new File(CARD).exists).toBe(true);
    Date.now.mockReturnValue(Date.UTC(1970, 0, 3));
    await later(sharing);
    expect(new File(CARD).exists).toBe(false);
  });
});

describe('send', () => {
  const attachment = {
    uri: Platform.select({ ios: CARD, android: CONTENT_URI }),
    mimeType: 'image/png',
    filename: 'emberglass-5000.png',
  };
  const sheetWithCard = Platform.select({
    ios: ['iosSheet', { message: text, url: CARD, subject }],
    android: ['fileSheet', CARD, { mimeType: 'image/png', dialogTitle: subject }],
  });

  test.each([
    ['sheet', sheetWithCard],
    ['email', ['mail', { subject, body: text, attachments: [CARD] }]],
    ['message', ['sms', [], text, { attachments: [attachment] }]],
    ['text', TEXT_ALONE],
  ])('%s, with a card', async (channel, call) => {
    expect(await callsFor(channel, DRAFT)).toEqual([call]);
  });

  test.each([
    ['sheet', TEXT_ALONE],
    ['email', ['mail', { subject, body: text, attachments: [] }]],
    ['message', ['sms', [], text, {}]],
    ['text', TEXT_ALONE],
  ])('%s, with no card', async (channel, call) => {
    expect(await callsFor(channel, { ...DRAFT, imageUri: null })).toEqual([call]);
  });

  test.each(CHANNELS)('cancelling %s is not an error', async (channel) => {
    TARGETS.iosSheet.mockImplementation((options, fail, finish) => finish(false, null));
    TARGETS.mail.mockResolvedValue({ status: 'cancelled' });
    TARGETS.sms.mockResolvedValue({ result: 'cancelled' });
    await expect(createSharing().send(channel, DRAFT)).resolves.toBeUndefined();
  });

  test.each(CHANNELS)('a failure of %s rejects', async (channel) => {
    const failure = new Error('Could not send');
    Object.values(TARGETS).forEach((target) => target.mockRejectedValue(failure));
    TARGETS.iosSheet.mockImplementation((options, fail) => fail(failure));
    await expect(createSharing().send(channel, DRAFT)).rejects.toBe(failure);
  });
});

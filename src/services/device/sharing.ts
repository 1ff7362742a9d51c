import { File } from 'expo-file-system';
import * as Mail from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { discardPicture, keepCard, sweepPictures } from './pictures';

export type ShareChannel = 'sheet' | 'email' | 'message' | 'text';

export interface Draft {
  subject: string;
  text: string;
  /** From `capture`. With none, the text goes alone. */
  imageUri: string | null;
}

export interface Sharing {
  /** Those that this device has. */
  channels(): Promise<ShareChannel[]>;
  /** The URI of a PNG of a laid-out view, which needs `collapsable={false}`. */
  capture(card: View): Promise<string>;
  /**
   * Rejects on failure; cancelling is not one. Lock no control until it settles: iOS may never
   * answer when the user picks an app in the sheet and backs out of it.
   */
  send(channel: ShareChannel, draft: Draft): Promise<void>;
  /** Gives up a temporary picture. A card outlives this, as another app may yet read it. */
  discard(uri: string): void;
}

const PNG = 'image/png';

// Android takes the subject from `title`, and iOS from `subject`.
const sendText = ({ subject, text }: Draft) =>
  Share.share({ title: subject, message: text }, { subject });

function sendToSheet(draft: Draft) {
  const { subject, text, imageUri } = draft;
  if (!imageUri) return sendText(draft);
  // Android's sheet takes a text or a picture, and the card carries the text's facts.
  return Platform.OS === 'android'
    ? shareAsync(imageUri, { mimeType: PNG, dialogTitle: subject })
    : Share.share({ message: text, url: imageUri }, { subject });
}

const sendEmail = ({ subject, text, imageUri }: Draft) =>
  Mail.composeAsync({ subject, body: text, attachments: imageUri ? [imageUri] : [] });

async function sendMessage({ text, imageUri }: Draft) {
  if (!imageUri) return Sms.sendSMSAsync([], text);
  const card = new File(imageUri);
  const uri = Platform.OS === 'android' ? card.contentUri : card.uri;
  return Sms.sendSMSAsync([], text, { attachments: { uri, mimeType: PNG, filename: card.name } });
}

const SENDERS = { sheet: sendToSheet, email: sendEmail, message: sendMessage, text: sendText };

async function offer(channel: ShareChannel, available: Promise<boolean>): Promise<ShareChannel[]> {
  return (await available.catch(() => false)) ? [channel] : [];
}

export function createSharing(): Sharing {
  sweepPictures();
  return {
    async channels() {
      const email = await offer('email', Mail.isAvailableAsync());
      const message = await offer('message', Sms.isAvailableAsync());
      return ['sheet', ...email, ...message, 'text'];
    },
    async capture(card) {
      sweepPictures();
      return keepCard(await captureRef(card, { format: 'png', result: 'tmpfile' }));
    },
    async send(channel, draft) {
      await SENDERS[channel](draft);
    },
    discard: discardPicture,
  };
}

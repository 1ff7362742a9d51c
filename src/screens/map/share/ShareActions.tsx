import { type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { SIZE, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import type { ShareChannel } from '@/services/device/sharing';

import { type Shareable, shareText } from './Shareable';
import { CardMakerContext } from './useCardMaker';

const ICONS = {
  sheet: 'share-variant',
  email: 'email-outline',
  message: 'message-outline',
  text: 'text',
} as const;

/** Share, with the given tiles beside it, over the other ways to send that this device has. */
export function ShareActions({ subject, children }: { subject: Shareable; children: ReactNode }) {
  const format = useFormat();
  const { services, notices } = useStores();
  const { sharing } = services;
  const makeCard = use(CardMakerContext);
  const [channels, setChannels] = useState<ShareChannel[]>([]);
  const [preparing, setPreparing] = useState<ShareChannel | null>(null);
  useEffect(() => void sharing.channels().then(setChannels), [sharing]);

  async function share(channel: ShareChannel): Promise<void> {
    if (preparing) return;
    setPreparing(channel);
    const imageUri = channel === 'text' ? null : await makeCard(subject);
    setPreparing(null);
    const draft = { subject: subject.title, text: shareText(subject, format), imageUri };
    await sharing.send(channel, draft).catch(() => notices.tell({ kind: 'actionFailed' }));
  }

  const button = (channel: ShareChannel) => ({
    icon: ICONS[channel],
    label: format.t(`share.channel.${channel}`),
    busy: preparing === channel,
    onPress: () => share(channel),
  });

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Button shape="tile" {...button('sheet')} />
        {children}
      </Row>
      <Row wrap style={styles.others}>
        {channels.map(
          (channel) =>
            channel !== 'sheet' && (
              <Button key={channel} tone="link" {...button(channel)} style={styles.other} />
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  others: { minHeight: SIZE.touch, marginBottom: -SPACE.sm },
  other: { flexGrow: 1, minWidth: '33%' },
});

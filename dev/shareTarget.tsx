import { captureRef } from 'react-native-view-shot';
import { createStore, useStore } from 'zustand';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import type { Draft, ShareChannel, Sharing } from '@/services/device/sharing';

const TITLES = {
  sheet: 'Share sheet',
  email: 'Email draft',
  message: 'Message draft',
  text: 'Text draft',
};

/** A browser has no share sheet, so this one shows what a phone would hand over. It sends nothing. */
export function createShareTarget() {
  const outbox = createStore<{ open: (Draft & { channel: ShareChannel }) | null }>(() => ({
    open: null,
  }));
  const close = () => outbox.setState({ open: null });

  const sharing: Sharing = {
    channels: async () => ['sheet', 'email', 'message', 'text'],
    capture: (card) => captureRef(card, { format: 'png', result: 'data-uri' }),
    send: async (channel, draft) => outbox.setState({ open: { ...draft, channel } }),
    // A data URI is no file.
    discard() {},
  };

  function DraftPreview() {
    const { hairline } = useColors();
    const { open } = useStore(outbox);
    if (!open) return null;
    const frame = { border: `1px solid ${hairline}`, borderRadius: RADIUS.card };
    return (
      <Dialog
        title={TITLES[open.channel]}
        message={open.subject}
        confirmLabel="Done"
        onConfirm={close}
        onCancel={close}
      >
        <Text testID="draft-text" variant="caption" selectable>
          {open.text}
        </Text>
        {open.imageUri && (
          <img
            data-testid="draft-image"
            alt="The attached card"
            src={open.imageUri}
            style={frame}
          />
        )}
      </Dialog>
    );
  }

  return { sharing, DraftPreview };
}

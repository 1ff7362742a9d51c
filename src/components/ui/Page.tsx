import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

export const CAPPED: ViewStyle = { width: '100%', maxWidth: SIZE.page, alignSelf: 'center' };

/** Props for whatever scrolls on a page: capped in width, and clear of the tab bar. */
export function usePageScroll() {
  const paddingBottom = useScreenInsets().bottom + SPACE.sm;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { ...CAPPED, paddingBottom },
  } as const;
}

/** A screen's ground, clear of the system's bars and of the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useScreenInsets();
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[useStyles().screen, safe]}>
      {children}
    </KeyboardAvoidingView>
  );
}

interface Props {
  title: string;
  /** The first page of a tab has nowhere to go back to. */
  root?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, root, action, children }: Props) {
  const { t } = useFormat();
  const { goBack } = useAppNavigation();
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.rule}>
        <Row style={[CAPPED, styles.header, root && styles.rootHeader]}>
          {!root && (
            <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={goBack} />
          )}
          <Column grow>
            <Text role="heading" variant="title">
              {title}
            </Text>
          </Column>
          {action}
        </Row>
      </View>
      {children}
    </Screen>
  );
}

/** A page of groups and paragraphs. */
export function ScrollPage({ children, ...page }: Props) {
  const styles = useStyles();
  return (
    <Page {...page}>
      <ScrollView tabIndex={0} {...usePageScroll()}>
        <Column gap="xl" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  rule: { borderBottomWidth: 1, borderColor: colors.hairline },
  header: { minHeight: 62, paddingHorizontal: 6 },
  rootHeader: { paddingLeft: SPACE.lg },
  content: { padding: SPACE.lg },
}));

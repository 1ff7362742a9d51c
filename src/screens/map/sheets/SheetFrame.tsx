import { type ReactNode, use, useDeferredValue } from 'react';
import { type FlatListProps, View } from 'react-native';
import { FlatList, ScrollView } from 'react-native-actions-sheet';

import { IconButton } from '@/components/ui/Button';
import { SHEET_OPENING_MS } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text, TextScaleLimit } from '@/components/ui/Text';
import { SPACE, TEXT_SCALE } from '@/constants/theme';
import { useFocusReturn } from '@/hooks/useFocusReturn';
import { useFormat } from '@/hooks/useFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useStores } from '@/hooks/useStores';
import { themedStyles } from '@/hooks/useTheme';

import { ListHeightContext } from './sheetContexts';

export interface SheetHeading {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  action?: ReactNode;
  /** Hiding leaves the sheet's mode on. A place's report is closed from the field above it. */
  dismissal?: 'close' | 'hide' | 'none';
}

function Header({ title, subtitle, badge, action, dismissal = 'close' }: SheetHeading) {
  const { t } = useFormat();
  const { panels } = useStores();
  const titleRef = useFocusReturn(SHEET_OPENING_MS);
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <TextScaleLimit value={TEXT_SCALE.pinned}>
      <Row gap="md" style={[styles.header, isCompact && styles.compactHeader]}>
        {badge}
        <Column grow accessible ref={titleRef} tabIndex={-1} style={styles.titles}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'} numberOfLines={3}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {action}
        {dismissal !== 'none' && (
          <IconButton
            icon={dismissal === 'close' ? 'close' : 'chevron-down'}
            label={t(`common.${dismissal}`)}
            onPress={() => panels.record({ type: 'closed' })}
            style={styles.dismiss}
          />
        )}
      </Row>
    </TextScaleLimit>
  );
}

interface FrameProps extends SheetHeading {
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet as tall as its content, which scrolls where the screen is too short for it. */
export function SheetFrame({ footer, children, ...heading }: FrameProps) {
  const styles = useStyles();
  return (
    <View role="dialog" aria-label={heading.title} style={styles.shrinking}>
      <Header {...heading} />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.shrinking}>
        <Column gap="md" style={styles.padded}>
          {children}
        </Column>
      </ScrollView>
      {footer && (
        <Column gap="sm" style={[styles.padded, styles.footer]}>
          <TextScaleLimit value={TEXT_SCALE.pinned}>{footer}</TextScaleLimit>
        </Column>
      )}
    </View>
  );
}

interface ListProps<Item>
  extends SheetHeading, Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  /** What stands above the rows, and scrolls with them. */
  children?: ReactNode;
}

export function ListSheetFrame<Item>({
  data,
  renderItem,
  keyExtractor,
  children,
  ...heading
}: ListProps<Item>) {
  const styles = useStyles();
  // The header paints first, and the rows mount in a background render.
  const isMounted = useDeferredValue(true, false);
  return (
    <View
      role="dialog"
      aria-label={heading.title}
      style={[styles.shrinking, { height: use(ListHeightContext) }]}
    >
      <Header {...heading} />
      <FlatList
        data={isMounted ? data : null}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        initialNumToRender={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Column gap="md" style={styles.listHead}>
            {children}
          </Column>
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shrinking: { flexShrink: 1 },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  compactHeader: { paddingTop: 0, paddingBottom: SPACE.sm },
  titles: { outlineWidth: 0, outlineStyle: 'solid' },
  dismiss: { alignSelf: 'flex-start', marginLeft: -SPACE.sm, marginRight: -10 },
  padded: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  listHead: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  footer: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: colors.hairline },
}));

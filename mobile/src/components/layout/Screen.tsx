import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@components/primitives/Box';
import { layout, makeStyles, spacing, useTheme } from '@theme';
import { Backdrop, type Sky } from './Backdrop';
import { KeyboardRoom } from './KeyboardRoom';

interface ScreenProps {
  children: ReactNode;
  sky?: Sky;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** False drops the gutter and the gap between children. */
  padded?: boolean;
  maxWidth?: number;
  /** For a screen with no header, which must clear the status bar itself. */
  headerless?: boolean;
  /** Pull to refresh. Browsers have no such gesture, so offer a button too. */
  onRefresh?: () => unknown;
  refreshing?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  /** The child that stays at the top once it has scrolled there. */
  stickyIndex?: number;
}

export function Screen({
  children,
  sky = 'milky-way',
  scroll = true,
  padded = true,
  maxWidth = layout.maxWidth,
  headerless = false,
  onRefresh,
  refreshing = false,
  footer,
  contentStyle,
  scrollRef,
  stickyIndex,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const overTabBar = use(BottomTabBarHeightContext) !== undefined;

  const safeArea = {
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: overTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const column = [styles.column, padded && styles.padded, { maxWidth }, contentStyle];

  return (
    <Box style={styles.page}>
      <Backdrop sky={sky} />
      <KeyboardRoom>
        <Box style={[safeArea, styles.fill]}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              stickyHeaderIndices={stickyIndex === undefined ? undefined : [stickyIndex]}
              indicatorStyle="white"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={column}
              refreshControl={
                onRefresh && (
                  <RefreshControl
                    refreshing={refreshing}
                    onRefresh={() => void onRefresh()}
                    tintColor={colors.textSoft}
                    colors={[colors.accentText]}
                    progressBackgroundColor={colors.muted}
                  />
                )
              }>
              {children}
            </ScrollView>
          ) : (
            <Box style={[styles.fill, column]}>{children}</Box>
          )}
          {footer ? <Box style={[styles.footer, { maxWidth }]}>{footer}</Box> : null}
        </Box>
      </KeyboardRoom>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { flexGrow: 1, width: '100%', alignSelf: 'center' },
  padded: { padding: layout.gutter, gap: layout.cardGap },
  footer: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.md,
  },
}));

import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useFocusedInputScroll } from '../../helpers/keyboard/useFocusedInputScroll';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenStatusBar } from './ScreenStatusBar';

type FrameProps = { header?: ReactNode; isStatusBarOverDark?: boolean; children: ReactNode };

/** The background, status bar and header, for a screen that scrolls its own list. */
export function ScreenFrame({ header, isStatusBarOverDark, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    // Edge-to-edge Android no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <ScreenStatusBar isOverDarkContent={isStatusBarOverDark} />
      {header}
      {children}
    </KeyboardAvoidingView>
  );
}

type Props = FrameProps & {
  /** Full-width content that scrolls above `children`. */
  hero?: ReactNode;
  /** Pinned below the content. With large text it scrolls too, to leave room for the content. */
  footer?: ReactNode;
  /** Sets a pinned footer apart from a long page that scrolls behind it. */
  isFooterRaised?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  hero,
  footer,
  isFooterRaised = false,
  contentStyle,
  children,
  ...frame
}: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { scrollRef, contentRef } = useFocusedInputScroll();
  const isFooterPinned = Boolean(footer) && !isLargeText;
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
      >
        {hero}
        <View ref={contentRef} style={[styles.content, contentStyle]}>
          {children}
        </View>
        {!isFooterPinned && <ScreenFooter>{footer}</ScreenFooter>}
      </ScrollView>
      {isFooterPinned && (
        <View style={isFooterRaised && styles.raisedFooter}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  raisedFooter: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
}));

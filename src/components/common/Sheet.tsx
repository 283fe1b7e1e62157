import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../helpers/animation/reducedMotion';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii, SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { ScreenFooter } from './ScreenFooter';

const SLIDE_DISTANCE = 96;

type Props = {
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the sheet and for Android's back button. */
  onClose: () => void;
  /** Called once the sheet has faded out. Android does not report this. */
  onDismiss?: () => void;
  /** Drawn above the title. */
  illustration?: ReactNode;
  children?: ReactNode;
  actions: ReactNode;
};

/**
 * A bottom sheet. iOS cannot present a picker or a share sheet while a modal is closing, so open
 * one from `onDismiss`.
 */
export function Sheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  illustration,
  children,
  actions,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A modal would cover a screen that opens above its own, as the reminder's Calendar does.
  const isScreenFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const translateY = useAnimatedTarget(isVisible || isMotionReduced ? 0 : SLIDE_DISTANCE, {
    durationMs: durationsMs.navigation,
  });
  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { marginTop: insets.top + spacing.lg, transform: [{ translateY }] },
          ]}
        >
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              {illustration}
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {children}
            </View>
            <ScreenFooter>{actions}</ScreenFooter>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
}));

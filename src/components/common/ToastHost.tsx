import { useEffect, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../helpers/accessibility/useAnnouncement';
import { useAnimatedTarget } from '../../helpers/animation/useAnimatedTarget';
import { useStores } from '../../helpers/app/appContext';
import { createThemedStyles } from '../../styles/theme';
import { durationsMs, radii, SCREEN_MARGIN, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4500;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastStore = useStores().toast;
  const { toast } = useStore(toastStore);
  const opacity = useAnimatedTarget(toast ? 1 : 0, { durationMs: durationsMs.photoBox });
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => toastStore.hide(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const top = insets.top + sizes.touchTarget + spacing.lg;
  return (
    <Animated.View accessible role="alert" style={[styles.toast, { top, opacity }]}>
      <AppText variant="headline" color="background" isCentered>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
}));

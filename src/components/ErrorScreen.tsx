import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import actionInsect from '../../assets/illustrations/action-insect.png';
import { useAnnouncement } from '../helpers/accessibility/useAnnouncement';
import { createThemedStyles, useTheme } from '../styles/theme';
import { SCREEN_MARGIN } from '../styles/tokens';
import { Button } from './common/Button';
import { EmptyState } from './common/EmptyState';
import { ScreenFooter } from './common/ScreenFooter';

const TITLE = 'Something went wrong';

/** The error boundary's fallback. It renders outside the navigator, so it cannot use `Screen`. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(TITLE);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={actionInsect}
          title={TITLE}
          message="Your saved scans and checklist haven’t been changed. If this keeps happening, check that your phone has free storage."
        />
      </ScrollView>
      <ScreenFooter>
        <Button label="Try again" icon={RotateCw} onPress={() => resetErrorBoundary()} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
}));

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoMark from '../../../assets/illustrations/logo-mark.png';
import { useEntitlement } from '../../helpers/entitlement/useEntitlement';
import { createThemedStyles } from '../../styles/theme';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';
import { FREE_SCAN_LIMIT } from '../../types/entitlement';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { Illustration } from '../common/Illustration';
import { PremiumBadge } from '../common/PremiumBadge';

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isPremium, freeScansLeft } = useEntitlement();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <Illustration source={logoMark} style={styles.logo} />
      <AppText variant="title" color="onHeader" maxFontScale={1} style={styles.wordmark}>
        Swarmlens
      </AppText>
      {isPremium ? (
        <PremiumBadge />
      ) : (
        <View accessible aria-label={`${freeScansLeft} of ${FREE_SCAN_LIMIT} free checks left`}>
          <Badge
            label={`${freeScansLeft} of ${FREE_SCAN_LIMIT} left`}
            tone="header"
            maxFontScale={1}
            style={styles.quota}
          />
        </View>
      )}
      <IconButton
        icon={Settings}
        label="Settings"
        color="onHeader"
        isPlain
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.header,
  },
  logo: { width: 32, height: 32, marginRight: spacing.sm },
  wordmark: { flex: 1 },
  quota: { paddingHorizontal: spacing.md, paddingVertical: 7 },
}));

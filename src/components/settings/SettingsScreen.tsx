import BookHeart from 'lucide-react-native/icons/book-heart';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import logoMark from '../../../assets/illustrations/logo-mark.png';
import { useServices } from '../../helpers/app/appContext';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { spacing } from '../../styles/tokens';
import { ZipSection } from '../calendar/ZipSection';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { SubscriptionSection } from '../paywall/SubscriptionSection';
import type { ScreenProps } from '../screenProps';
import { ClearDataRow } from './ClearDataRow';
import { ConsentRow } from './ConsentRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { appInfo } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SubscriptionSection />
      <ZipSection />
      <Section title="Your data">
        <RowGroup>
          <ConsentRow />
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            description="What’s kept, and where"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ClearDataRow />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <ListRow
            icon={FileText}
            title="Terms of use"
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={() => openUrl(appInfo.termsUrl)}
          />
          <ListRow
            icon={BookHeart}
            title="Credits and licenses"
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </Section>
      <View style={styles.version}>
        <Illustration source={logoMark} style={styles.logo} />
        <AppText variant="caption" color="textSecondary" isCentered>
          Swarmlens {appInfo.version}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  logo: { width: 36, height: 36 },
});

import Camera from 'lucide-react-native/icons/camera';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { PHOTO_PRIVACY_TEXT } from '../../helpers/consent/privacyText';
import { spacing } from '../../styles/tokens';
import { BulletList } from '../common/BulletList';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

const TOPICS = [
  {
    icon: Camera,
    title: 'A photo you check',
    points: [
      PHOTO_PRIVACY_TEXT.recipients,
      PHOTO_PRIVACY_TEXT.providers,
      PHOTO_PRIVACY_TEXT.ourServer,
    ],
  },
  {
    icon: Smartphone,
    title: 'On this phone only',
    points: [
      'Saved scans, checklist notes and their photos leave this phone only when you share them.',
      'They’re left out of your phone’s backups, so export anything you want to keep before you change phones.',
    ],
  },
  {
    icon: Server,
    title: 'On our server',
    points: [
      'A random install ID, how many free checks you’ve used, and your subscription’s plan, end date and store reference.',
      'Each verdict and the features seen, with nothing that links them to you.',
      'Your ZIP code is used to look up your calendar, and isn’t kept. It’s also part of the web search when you look for an inspector.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  const { appInfo } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <PageTitle title="No account, no tracking" subtitle="We never learn your name or address." />
      {TOPICS.map(({ icon, title, points }) => (
        <RowGroup key={title}>
          <ListRow icon={icon} title={title} />
          <View style={styles.points}>
            <BulletList points={points} />
          </View>
        </RowGroup>
      ))}
      <Button
        label="Read the privacy policy"
        variant="secondary"
        trailingIcon={ExternalLink}
        onPress={() => openUrl(appInfo.privacyUrl)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ points: { padding: spacing.lg } });

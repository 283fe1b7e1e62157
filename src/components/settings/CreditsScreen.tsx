import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import licenses from '../../../assets/licenses.json';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PageTitle } from '../common/PageTitle';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import type { ScreenProps } from '../screenProps';

type LicenseNotice = (typeof licenses.libraries)[number];

const LICENSE_SECTIONS = [
  { title: 'Typefaces', notices: licenses.fonts },
  { title: 'Open source', notices: licenses.libraries },
];

/** Drops the npm scope marker, and lets a line break after the scope. */
function getDisplayName({ name }: LicenseNotice): string {
  return name.replace('@', '').replace('/', ' / ');
}

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Screen header={<ScreenHeader title="Credits" />}>
      <PageTitle title="With thanks" subtitle="Swarmlens is built on other people’s open work." />
      <Section title="Data">
        <RowGroup>
          <ListRow
            title="GeoNames"
            description="ZIP code places under CC BY 4.0, condensed for the calendar."
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
            onPress={() => openUrl('https://www.geonames.org/')}
          />
          <ListRow
            title="Pressure zones and swarm months"
            description="Approximated from the US Forest Service termite map and university extension guides."
          />
        </RowGroup>
      </Section>
      {LICENSE_SECTIONS.map(({ title, notices }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {notices.map((item) => (
              <ListRow
                key={item.name}
                title={getDisplayName(item)}
                description={item.license}
                onPress={() =>
                  navigation.navigate('License', { name: getDisplayName(item), text: item.text })
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

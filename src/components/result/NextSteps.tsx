import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ReactElement } from 'react';
import type { Verdict } from '../../types/scan';
import { RowGroup } from '../common/Card';
import { ListRow, type ListRowContent } from '../common/ListRow';
import { Section } from '../common/Section';

const AVOID_SPRAYING: ListRowContent = {
  icon: SprayCan,
  title: 'Don’t spray',
  description: 'It hides the trail an inspector needs.',
};

const KEEP_SAMPLES: ListRowContent = {
  icon: Package,
  title: 'Keep a few in a sealed bag',
  description: 'Wings too. Note where you found them.',
};

const STEPS: Record<Verdict, ListRowContent[]> = {
  TERMITE: [
    AVOID_SPRAYING,
    KEEP_SAMPLES,
    {
      icon: Lightbulb,
      title: 'Note how many you saw',
      description:
        'A few near a light or a door may have flown in from outside. Many indoors almost always means a colony in or under the house.',
    },
    {
      icon: KeyRound,
      title: 'Renting? Tell your landlord',
      description: 'Do it in writing, and share this result.',
    },
  ],
  FLYING_ANT: [
    {
      icon: Search,
      title: 'Watch for carpenter ants',
      description:
        'Many large winged ants indoors can mean a nest in the house. Look for wood shavings and damp wood.',
    },
    {
      icon: House,
      title: 'This doesn’t rule out termites',
      description: 'The result covers only what’s in this photo, not your house.',
    },
  ],
  NOT_SURE: [AVOID_SPRAYING, KEEP_SAMPLES],
};

export function NextSteps({ verdict }: { verdict: Verdict }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="What to do next">
      <RowGroup>
        {STEPS[verdict].map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
        <ListRow
          icon={ClipboardCheck}
          title={verdict === 'TERMITE' ? 'Look for other signs' : 'Look for termite signs'}
          description="Walk the house with the free checklist."
          onPress={() => navigation.navigate('Checklist')}
        />
      </RowGroup>
    </Section>
  );
}

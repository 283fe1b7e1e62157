import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import mudTubes from '../../../assets/illustrations/sign-mud-tubes.png';
import { DISCLAIMER } from '../../helpers/format/scanLabels';
import { radii, spacing } from '../../styles/tokens';
import { RowGroup } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { Illustration } from '../common/Illustration';
import { InspectorButton } from '../common/InspectorButton';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import type { ScreenProps } from '../screenProps';
import { FirstSteps } from './FirstSteps';
import { INSPECTOR_TOPICS, SITUATION_TOPICS } from './guidanceContent';
import { GuidanceHero } from './GuidanceHero';
import { InsectComparison } from './InsectComparison';
import { TopicList } from './TopicList';

export function GuidanceScreen({ navigation }: ScreenProps<'Guidance'>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Guidance" />} footer={<InspectorButton />} isFooterRaised>
      <GuidanceHero />
      <Section title="Three things to do">
        <FirstSteps />
      </Section>
      <RowGroup>
        <ListRow
          title="While you wait"
          description="Look for the five signs"
          leading={<Illustration source={mudTubes} resizeMode="cover" style={styles.sign} />}
          onPress={() => navigation.navigate('Checklist')}
        />
      </RowGroup>
      <Section title="Your situation">
        <TopicList topics={SITUATION_TOPICS} />
      </Section>
      <Section title="Tell them apart by eye">
        <InsectComparison />
        <Footnote text="Trust the waist most. Some male ants have antennae that look straight, and two front wings from an ant match each other." />
      </Section>
      <Section title="Hiring an inspector">
        <TopicList topics={INSPECTOR_TOPICS} />
      </Section>
      <Footnote text={DISCLAIMER} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: {
    width: 76,
    height: 60,
    marginLeft: -spacing.sm,
    marginVertical: -spacing.xs,
    borderRadius: radii.thumbnail,
  },
});

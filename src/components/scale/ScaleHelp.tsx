import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hand from 'lucide-react-native/icons/hand';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/tokens';
import type { ScanMode } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow, type ListRowContent } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

type HelpTopic = { question: string; icon: LucideIcon; title: string; rows: ListRowContent[] };

const NO_COIN: HelpTopic = {
  question: 'No coin?',
  icon: CircleQuestionMark,
  title: 'Anything with a printed scale works',
  rows: [
    {
      icon: Ruler,
      title: 'A tape measure counts as a ruler',
      description: 'Choose Ruler. Inches and centimeters both work.',
    },
    {
      icon: Grid3x3,
      title: 'What’s a millimeter card?',
      description: 'Any card or graph paper printed with a numbered millimeter scale or grid.',
    },
  ],
};

const LIVE_INSECT: HelpTopic = {
  question: 'Still moving?',
  icon: Snowflake,
  title: 'Bag it and chill it',
  rows: [
    {
      icon: Hand,
      title: 'Don’t squash it',
      description: 'The waist and antennae are the evidence.',
    },
    {
      icon: Package,
      title: 'Seal it in a bag',
      description: 'Nudge it in with a piece of paper.',
    },
    {
      icon: Snowflake,
      title: 'Chill it until it’s still',
      description: 'Give it 15 minutes in the freezer, then tip it out for the photo.',
    },
  ],
};

function HelpLink({ topic }: { topic: HelpTopic }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable label={topic.question} onPress={() => setIsOpen(true)} style={styles.link}>
        <Icon icon={topic.icon} color="primary" size={18} />
        <AppText variant="headline" color="primary">
          {topic.question}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={topic.title}
        onClose={closeSheet}
        actions={<Button label="Got it" onPress={closeSheet} />}
      >
        <RowGroup>
          {topic.rows.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

type Props = { mode: ScanMode };

export function ScaleHelp({ mode }: Props): ReactElement {
  return (
    <View style={styles.links}>
      <HelpLink topic={NO_COIN} />
      {mode === 'insect' && <HelpLink topic={LIVE_INSECT} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});

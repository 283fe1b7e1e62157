import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { BulletList } from '../common/BulletList';
import { RowGroup } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import type { Topic } from './guidanceContent';

function TopicRow({ icon, title, summary, points }: Topic): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={icon}
          title={title}
          description={summary}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.points}>
          <BulletList points={points} />
        </View>
      )}
    </View>
  );
}

export function TopicList({ topics }: { topics: Topic[] }): ReactElement {
  return (
    <RowGroup>
      {topics.map((topic) => (
        <TopicRow key={topic.title} {...topic} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  points: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

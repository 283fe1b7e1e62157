import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGN_GUIDES } from '../../helpers/checklist/signGuides';
import { useTheme } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import type { Sign } from '../../types/checklist';
import { Illustration } from '../common/Illustration';
import { PageTitle } from '../common/PageTitle';
import { SIGN_ILLUSTRATIONS } from './signAppearance';

type Props = { sign: Sign };

export function EditorHeading({ sign }: Props): ReactElement {
  const { isLargeText } = useTheme();
  const { name, summary } = SIGN_GUIDES[sign];
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <PageTitle title={name} subtitle={summary} />
      </View>
      {!isLargeText && (
        <Illustration
          source={SIGN_ILLUSTRATIONS[sign]}
          resizeMode="cover"
          style={styles.illustration}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  illustration: { width: '21%', aspectRatio: 1.15, borderRadius: radii.thumbnail },
});

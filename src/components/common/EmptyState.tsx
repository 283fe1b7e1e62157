import type { ReactElement } from 'react';
import { View, type ImageSourcePropType } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { Illustration } from './Illustration';
import { PageTitle } from './PageTitle';

type Props = { illustration: ImageSourcePropType; title: string; message: string };

/** An illustration on the light disc with a message, centered in the free space. */
export function EmptyState({ illustration, title, message }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Illustration source={illustration} style={styles.illustration} />
      </View>
      <PageTitle title={title} subtitle={message} isCentered />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  disc: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.illustrationDisc,
  },
  illustration: { width: 136, height: 136 },
}));

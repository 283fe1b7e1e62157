import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, marginTop: spacing.sm } });

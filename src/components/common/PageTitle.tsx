import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';

type Props = { title: string; subtitle?: string; isCentered?: boolean };

export function PageTitle({ title, subtitle, isCentered }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="display" role="heading" isCentered={isCentered}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText color="textSecondary" isCentered={isCentered}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });

import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import type { ScreenProps } from '../screenProps';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { name, text } = route.params;
  return (
    <Screen header={<ScreenHeader title="License" />}>
      <Section title={name}>
        <AppText variant="caption" color="textSecondary">
          {text}
        </AppText>
      </Section>
    </Screen>
  );
}

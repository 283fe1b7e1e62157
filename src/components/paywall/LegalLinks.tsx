import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { useOpenUrl } from '../../helpers/app/useOpenUrl';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function LegalLinks(): ReactElement {
  const { termsUrl, privacyUrl } = useServices().appInfo;
  const openUrl = useOpenUrl();
  const links = [
    { label: 'Terms', url: termsUrl },
    { label: 'Privacy', url: privacyUrl },
  ];
  return (
    <View style={styles.row}>
      {links.map(({ label, url }) => (
        <Touchable
          key={label}
          label={label}
          role="link"
          onPress={() => openUrl(url)}
          style={styles.link}
        >
          <AppText variant="label" color="primary" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the footer's spacing.
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});

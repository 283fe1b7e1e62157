import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { useZipLookup, type ZipLookupStatus } from '../../helpers/calendar/useZipLookup';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { getTextStyle } from '../../styles/typography';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';

const FIELD_ERRORS: Partial<Record<ZipLookupStatus, string>> = {
  invalid: 'Enter a 5-digit ZIP code',
  not_found: 'ZIP not found — check and retry',
};

const FAILURE_NOTICES: Partial<Record<ZipLookupStatus, ComponentProps<typeof Notice>>> = {
  offline: {
    icon: WifiOff,
    title: 'No connection',
    message: 'Connect to look up this ZIP code. After that, it works offline.',
  },
  server_error: {
    icon: CloudAlert,
    title: 'Our server didn’t answer',
    message: 'It may be busy. Try again in a moment.',
  },
  save_failed: {
    title: 'Couldn’t save your ZIP code',
    message: 'Free up some space on your phone, then try again.',
  },
};

type Props = {
  submitLabel: string;
  /** Called after a save and for Cancel. With it, the field takes the focus and Cancel is shown. */
  onClose?: () => void;
};

export function ZipForm({ submitLabel, onClose }: Props): ReactElement {
  const styles = useStyles();
  const [text, setText] = useState('');
  const { status, submit, reset } = useZipLookup(onClose);
  const failureNotice = FAILURE_NOTICES[status];
  const idleLabel = failureNotice ? 'Try again' : submitLabel;

  function handleChangeText(nextText: string): void {
    setText(nextText);
    reset();
  }

  return (
    <View style={styles.form}>
      {/* No maxLength: it would cut a pasted code that starts with a space. */}
      <TextField
        label="ZIP code"
        placeholder="5 digits"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => void submit(text)}
        error={FIELD_ERRORS[status]}
        inputMode="numeric"
        // The iOS number pad has no return key; with this hint it gets a Go button.
        enterKeyHint="go"
        autoComplete="postal-code"
        autoFocus={onClose !== undefined}
        style={styles.input}
      />
      {failureNotice && <Notice tone="danger" {...failureNotice} />}
      <Button
        label={status === 'loading' ? 'Looking up…' : idleLabel}
        isBusy={status === 'loading'}
        onPress={() => void submit(text)}
      />
      {onClose && <Button label="Cancel" variant="text" onPress={onClose} style={styles.cancel} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  form: { gap: spacing.md },
  input: {
    ...getTextStyle('button', fontScale),
    letterSpacing: 1,
    backgroundColor: colors.background,
  },
  cancel: { marginVertical: -spacing.xs },
}));

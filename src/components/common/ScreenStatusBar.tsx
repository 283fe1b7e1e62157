import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../../styles/theme';

type Props = {
  /** Defaults to whether the theme is dark. */
  isOverDarkContent?: boolean;
};

export function ScreenStatusBar({ isOverDarkContent }: Props): ReactElement | null {
  const { isDark } = useTheme();
  if (!useIsFocused()) return null;
  return <StatusBar barStyle={(isOverDarkContent ?? isDark) ? 'light-content' : 'dark-content'} />;
}

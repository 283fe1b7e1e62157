import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../../styles/theme';

type Props = { isOverDarkContent?: boolean };

export function ScreenStatusBar({ isOverDarkContent = false }: Props): ReactElement | null {
  const { isDark } = useTheme();
  if (!useIsFocused()) return null;
  return <StatusBar barStyle={isDark || isOverDarkContent ? 'light-content' : 'dark-content'} />;
}

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../helpers/app/appContext';
import { createTheme, ThemeContext } from '../../styles/theme';

type Props = {
  /** For the camera and the photo viewer, which are dark in both system appearances. */
  isAlwaysDark?: boolean;
  children: ReactNode;
};

export function ThemeProvider({ isAlwaysDark = false, children }: Props): ReactElement {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const isDark = useColorScheme() === 'dark' || isAlwaysDark;
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

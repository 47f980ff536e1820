import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useTheme} from '@/themes';

export function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.well},
  };
}

import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { type Colors, type ColorScheme, designTokens } from '../../constants/designTokens';
import { AppearanceContext, useAppearance } from '../../hooks/useAppearance';

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])),
  );
}

const COLOR_VARIABLES = {
  light: createColorVariables(designTokens.light),
  dark: createColorVariables(designTokens.dark),
};

interface ColorSchemeScopeProps extends PropsWithChildren {
  /** Forces the dark scheme on `children`, whatever the user's scheme is. */
  isDark?: boolean;
  className?: string;
}

/** Applies one colour scheme to both the class names and the `useColors` calls of `children`. */
export function ColorSchemeScope({
  isDark = false,
  className = '',
  children,
}: ColorSchemeScopeProps): ReactElement {
  const parentAppearance = useAppearance();
  const colorScheme: ColorScheme = isDark ? 'dark' : parentAppearance.colorScheme;
  const appearance = useMemo(
    () => ({ ...parentAppearance, colorScheme }),
    [parentAppearance, colorScheme],
  );
  return (
    <AppearanceContext value={appearance}>
      <View className={className} style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </AppearanceContext>
  );
}

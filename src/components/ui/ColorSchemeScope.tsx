import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { Colors, ColorScheme } from '../../constants/designTokens';
import { AppearanceContext, getColors, useAppearance } from '../../hooks/useAppearance';

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--color-${token}`, value])),
  );
}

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
  const colors = getColors(appearance);
  const colorVariables = useMemo(() => createColorVariables(colors), [colors]);
  return (
    <AppearanceContext value={appearance}>
      <View className={className} style={colorVariables}>
        {children}
      </View>
    </AppearanceContext>
  );
}

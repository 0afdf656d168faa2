import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getColors, useAppearance } from '../../hooks/useAppearance';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { translate } from '../../i18n/translate';
import { SKY_TOP_COLORS } from '../scenery/landscapePalettes';
import { AppText } from '../ui/AppText';
import { ColorSchemeScope } from '../ui/ColorSchemeScope';
import { HEADER_MAX_TEXT_SCALE, HeaderButton } from './HeaderButton';

/**
 * The title fits between the header's buttons when window width / text scale reaches this value.
 */
const TITLE_MIN_WINDOW_WIDTH = 360;

/** A title that does not fit the header. `Screen` shows it above its content. */
export const OverflowTitleContext = createContext<string | undefined>(undefined);

export interface FrameOptions {
  /** The screen is dark in both schemes. */
  isDark?: boolean;
  /** Gives the header the top colour of the `ScenicBanner` below it. */
  isScenic?: boolean;
  /** An absolutely positioned view that fills the header behind its buttons. */
  headerBackground?: ReactElement;
  /** A button for the top left of a screen that has no Back. */
  leftButton?: ReactElement;
}

interface ScreenFrameProps extends FrameOptions, PropsWithChildren {
  title?: string;
  /** The tab bar is below this screen and covers the bottom inset. */
  isTab?: boolean;
  onBack?(): void;
  onOpenCrisis(): void;
}

/**
 * Renders the header, including the crisis button, above `children`. Every route is wrapped in it.
 */
export function ScreenFrame({
  title,
  isDark = false,
  isScenic = false,
  isTab = false,
  headerBackground,
  leftButton,
  onBack,
  onOpenCrisis,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const appearance = useAppearance();
  const isFocused = useIsScreenFocused();
  const colorScheme = isDark ? 'dark' : appearance.colorScheme;
  const systemBarStyle = colorScheme === 'dark' ? 'light' : 'dark';
  const isTitleInHeader = !onBack || width / appearance.textScale >= TITLE_MIN_WINDOW_WIDTH;
  const headerColor = isScenic
    ? SKY_TOP_COLORS[colorScheme]
    : getColors({ ...appearance, colorScheme }).background;

  return (
    <ColorSchemeScope isDark={isDark} className="flex-1 bg-background">
      {isFocused && <StatusBar style={systemBarStyle} />}
      {isFocused && <NavigationBar style={systemBarStyle} />}
      {/* In edge-to-edge mode, Android, like iOS, does not resize the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>
          {headerBackground}
          <View className="w-full max-w-column flex-row items-center gap-2.5 self-center px-5 py-2">
            {onBack ? (
              <HeaderButton
                icon={ArrowLeft}
                accessibleName={translate('common.back')}
                onPress={onBack}
              />
            ) : (
              leftButton
            )}
            <View className="flex-1">
              {title && isTitleInHeader && (
                <AppText
                  role="heading"
                  variant={isTab ? 'title' : 'strong'}
                  maxScale={HEADER_MAX_TEXT_SCALE}
                >
                  {title}
                </AppText>
              )}
            </View>
            <HeaderButton
              isCrisis
              icon={LifeBuoy}
              text={translate('crisis.headerButton')}
              accessibleName={translate('crisis.headerButtonLabel')}
              onPress={onOpenCrisis}
            />
          </View>
        </View>
        <View className="flex-1" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
          <OverflowTitleContext value={isTitleInHeader ? undefined : title}>
            {children}
          </OverflowTitleContext>
        </View>
      </KeyboardAvoidingView>
    </ColorSchemeScope>
  );
}

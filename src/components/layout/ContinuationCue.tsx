import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useAppearance';
import { Icon } from '../ui/Icon';

export const CONTINUATION_CUE_HEIGHT = 24;

/** Marks the bottom edge of a scroll view that has more content below. It ignores touches. */
export function ContinuationCue(): ReactElement {
  const { background } = useColors();
  return (
    <View
      aria-hidden
      testID="continuation-cue"
      className="absolute inset-x-0 bottom-0 items-center justify-end"
      style={{ height: CONTINUATION_CUE_HEIGHT, pointerEvents: 'none' }}
    >
      <LinearGradient
        colors={[`${background}00`, `${background}E6`, background]}
        style={StyleSheet.absoluteFill}
      />
      <Icon icon={ChevronDown} color="textMuted" size={16} />
    </View>
  );
}

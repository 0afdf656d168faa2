import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ScrollTarget } from '../ui/ScrollTarget';
import { Touchable } from '../ui/Touchable';

/** Renders a row that expands to show `children`. It must be the last row of a flush `Card`. */
export function Disclosure({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="border-t border-border">
      <Touchable
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-2 px-4 py-2"
      >
        <AppText variant="label" color="primary" className="flex-1">
          {label}
        </AppText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="primary" size={20} />
      </Touchable>
      {isOpen && <ScrollTarget className="gap-3 px-4 pb-4">{children}</ScrollTarget>}
    </View>
  );
}

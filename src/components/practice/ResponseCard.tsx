import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { useScrollToView } from '../../hooks/useScrollToView';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ResponseCardProps extends PropsWithChildren {
  text: string;
  isOpen: boolean;
  onPress(): void;
}

/** Renders a response, with `children` below it while `isOpen` is true. */
export function ResponseCard({ text, isOpen, onPress, children }: ResponseCardProps): ReactElement {
  const cardRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  return (
    <View
      ref={cardRef}
      collapsable={false}
      className={`overflow-hidden rounded-option bg-surface ${isOpen ? 'border-2 border-primary' : 'border border-border'}`}
    >
      <Touchable
        label={text}
        aria-expanded={isOpen}
        onPress={onPress}
        className={`justify-center ${isOpen ? 'px-3.5 py-[11px]' : 'px-[15px] py-3'}`}
      >
        <AppText hasLongWords variant={isOpen ? 'emphasis' : 'body'}>
          {text}
        </AppText>
      </Touchable>
      {isOpen && <FirstLayout onLayout={() => scrollToView(cardRef)}>{children}</FirstLayout>}
    </View>
  );
}

/** Calls `onLayout` once, so that a later change in the height of `children` scrolls nothing. */
function FirstLayout({
  onLayout,
  children,
}: PropsWithChildren<{ onLayout(): void }>): ReactElement {
  const hasLayoutRef = useRef(false);

  function handleLayout(): void {
    if (!hasLayoutRef.current) onLayout();
    hasLayoutRef.current = true;
  }

  return <View onLayout={handleLayout}>{children}</View>;
}

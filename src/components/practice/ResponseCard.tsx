import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollToView } from '../../hooks/useScrollToView';
import { translate } from '../../i18n/translate';
import type { SituationOption } from '../../schemas/content';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface ResponseCardProps extends PropsWithChildren {
  option: SituationOption;
  isOpen: boolean;
  onPress(): void;
}

/** A response and, once tapped, its outcome followed by `children`. All three look the same. */
export function ResponseCard({
  option,
  isOpen,
  onPress,
  children,
}: ResponseCardProps): ReactElement {
  const cardRef = useRef<View>(null);
  const isRevealedRef = useRef(false);
  const scrollToView = useScrollToView();
  const heading = translate('practice.outcomeHeading');
  useAnnouncement(isOpen ? `${heading}: ${option.outcome}` : null);

  useEffect(() => {
    if (!isOpen) isRevealedRef.current = false;
  }, [isOpen]);

  /** Scrolls once for each opening, so that a later change in `children` moves nothing. */
  function revealOutcome(): void {
    if (isRevealedRef.current) return;
    isRevealedRef.current = true;
    scrollToView(cardRef);
  }

  return (
    <View
      ref={cardRef}
      collapsable={false}
      className={`overflow-hidden rounded-option bg-surface ${isOpen ? 'border-2 border-primary' : 'border border-border'}`}
    >
      <Touchable
        label={option.text}
        aria-expanded={isOpen}
        onPress={onPress}
        className={`justify-center ${isOpen ? 'px-[15px] py-[13px]' : 'px-4 py-3.5'}`}
      >
        <AppText>{option.text}</AppText>
      </Touchable>
      {isOpen && (
        <View onLayout={revealOutcome} className="gap-1 bg-primaryTint px-[15px] py-3.5">
          <AppText variant="label" color="primary">
            {heading}
          </AppText>
          <AppText>{option.outcome}</AppText>
          {children}
        </View>
      )}
    </View>
  );
}

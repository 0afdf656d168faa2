import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { translate } from '../../i18n/translate';
import { getDefaultCompanion } from '../../domain/companion/companion';
import type { Species } from '../../schemas/companion';
import { CompanionFigure } from '../companion/artwork/CompanionFigure';
import { Screen } from '../layout/Screen';
import { ScenicBanner } from '../scenery/ScenicBanner';
import { AppText } from '../ui/AppText';

const COMPANION_HEIGHT_RATIO = 0.16;

interface FirstRunStepProps extends PropsWithChildren {
  step: 1 | 2 | 3;
  title: string;
  body: string;
  species?: Species;
  footer: ReactNode;
}

export function FirstRunStep({
  step,
  title,
  body,
  species,
  footer,
  children,
}: FirstRunStepProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Screen
      footer={footer}
      banner={
        <ScenicBanner>
          <CompanionFigure
            appearance={getDefaultCompanion(species)}
            height={Math.round(height * COMPANION_HEIGHT_RATIO)}
          />
        </ScenicBanner>
      }
    >
      <AppText variant="label" color="textMuted" className="-mb-1.5 mt-1">
        {translate('firstRun.step', { step })}
      </AppText>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText>{body}</AppText>
      {children}
    </Screen>
  );
}

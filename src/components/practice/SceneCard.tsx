import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isSensitive } from '../../domain/practice/practice';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import type { Situation } from '../../schemas/content';
import { ThemeIllustration } from '../scenery/ThemeIllustration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ListenActions } from './ListenActions';
import { ReviewToggle } from './ReviewToggle';
import { SceneText } from './SceneText';
import { getSpokenScene } from './spokenText';

const PICTURE_STYLE = { aspectRatio: 3.5 };

/**
 * Shows a situation's title and scene. A sensitive situation omits the theme's cheerful picture.
 */
export function SceneCard({ situation }: { situation: Situation }): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Card variant="flush">
      {!isLargeText && !isSensitive(situation) && (
        <View className="w-full" style={PICTURE_STYLE}>
          <ThemeIllustration themeId={situation.themeId} />
        </View>
      )}
      <View className="px-4 pb-0.5 pt-3.5">
        <AppText hasLongWords role="heading" variant="heading" className="mb-1.5">
          {situation.title}
        </AppText>
        <SceneText text={situation.text} />
        <ListenActions
          text={getSpokenScene(situation)}
          accessibleName={translate('practice.listenToScene')}
        >
          <ReviewToggle situationId={situation.id} />
        </ListenActions>
      </View>
    </Card>
  );
}

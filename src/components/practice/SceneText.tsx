import type { ReactElement } from 'react';
import { View } from 'react-native';

import { splitScene } from '../../domain/practice/scene';
import { AppText } from '../ui/AppText';

/** A scene in regular weight, with each piece of speech in a bubble on its own line. */
export function SceneText({ text }: { text: string }): ReactElement {
  return (
    <View className="items-start gap-1.5">
      {splitScene(text).map((segment, index) =>
        segment.isSpeech ? (
          <View key={index} className="max-w-full rounded-button rounded-tl bg-input px-3.5 py-2.5">
            <AppText hasLongWords variant="emphasis">
              {segment.text}
            </AppText>
          </View>
        ) : (
          <AppText key={index} hasLongWords>
            {segment.text}
          </AppText>
        ),
      )}
    </View>
  );
}

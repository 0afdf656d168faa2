import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoodEntry } from '../../../schemas/moodEntry';
import { AnswerMark } from '../scale/AnswerMark';

/** Renders the mood icon of `entry`, or its energy icon when only the energy has a value. */
export function EntryMark({ entry }: { entry: MoodEntry }): ReactElement {
  const scale = !entry.mood && entry.energy ? 'energy' : 'mood';
  return (
    <View className="w-12">
      <AnswerMark scale={scale} answer={entry[scale]} size={38} />
    </View>
  );
}

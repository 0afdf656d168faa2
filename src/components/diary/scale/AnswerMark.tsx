import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScaleAnswer, ScaleName } from '../../../schemas/moodEntry';
import { Icon } from '../../ui/Icon';
import { EnergyBattery } from './EnergyBattery';
import { MoodFace } from './MoodFace';

interface AnswerMarkProps {
  scale: ScaleName;
  /** Undefined for an entry that has a note and no answer on `scale`. */
  answer: ScaleAnswer | undefined;
  size: number;
}

/** The picture of an answer, centred in a box of height `size`. It is decorative. */
export const AnswerMark = memo(function AnswerMark({
  scale,
  answer,
  size,
}: AnswerMarkProps): ReactElement {
  function renderPicture(): ReactElement {
    if (answer === undefined)
      return <Icon icon={NotebookPen} color="textMuted" size={size * 0.7} />;
    if (answer === null) return <Icon icon={CircleQuestionMark} color="outline" size={size} />;
    if (scale === 'mood') return <MoodFace value={answer} size={size} />;
    return <EnergyBattery value={answer} size={size * 1.1} />;
  }

  return (
    <View className="items-center justify-center" style={{ height: size }}>
      {renderPicture()}
    </View>
  );
});

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../../hooks/useAppearance';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { getScaleLabel, getValueLabel } from '../../../i18n/formatScale';
import { translate } from '../../../i18n/translate';
import { SCALE_VALUES, type ScaleAnswer, type ScaleName } from '../../../schemas/moodEntry';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { AnswerMark } from './AnswerMark';

/** From this content width, six 48-point options fit in one row of a card. */
const COMPACT_MIN_CONTENT_WIDTH = 320;
/**
 * At `COMPACT_MIN_CONTENT_WIDTH`, the answer and range labels fit one line only with this spacing.
 */
const CONDENSED_STYLE = { letterSpacing: -0.35 };

interface ScalePickerProps {
  scale: ScaleName;
  answer: ScaleAnswer | undefined;
  onChange(answer: ScaleAnswer): void;
}

/**
 * Renders the five values of `scale` and "Não sei", with labels for the selection and the range.
 */
export function ScalePicker({ scale, answer, onChange }: ScalePickerProps): ReactElement {
  const { textScale } = useAppearance();
  const isCompact = useContentWidth() >= COMPACT_MIN_CONTENT_WIDTH && textScale <= 1;
  const ends = { lowest: getValueLabel(scale, 1), highest: getValueLabel(scale, 5) };

  function renderOption(option: ScaleAnswer, className: string): ReactElement {
    const isChecked = option === answer;
    const restingClass = option === null ? 'bg-input' : 'bg-transparent';
    return (
      <Touchable
        key={option}
        role="radio"
        label={getScaleLabel(scale, option)}
        aria-checked={isChecked}
        onPress={() => onChange(option)}
        className={`items-center justify-center rounded-button border-2 ${isChecked ? 'border-primary bg-primaryTint' : `border-transparent ${restingClass}`} ${className}`}
      >
        {option === null ? (
          <AppText
            variant="small"
            color={isChecked ? 'primary' : 'textMuted'}
            className="text-center"
          >
            {translate('diary.unknown').replace(' ', isCompact ? '\n' : ' ')}
          </AppText>
        ) : (
          <AnswerMark scale={scale} answer={option} size={34} />
        )}
      </Touchable>
    );
  }

  const valueOptions = SCALE_VALUES.map((value) => renderOption(value, 'max-w-16 flex-1'));

  if (isCompact) {
    return (
      <View role="radiogroup" aria-label={getScaleLabel(scale)} className="gap-0.5">
        <View className="flex-row items-baseline justify-between">
          <AppText variant="label" style={CONDENSED_STYLE}>
            {getScaleLabel(scale, answer)}
          </AppText>
          <AppText aria-hidden variant="footnote" color="textMuted" style={CONDENSED_STYLE}>
            {translate('diary.scaleRange', ends)}
          </AppText>
        </View>
        <View className="-mx-1 flex-row justify-between">
          {valueOptions}
          {renderOption(null, 'w-12')}
        </View>
      </View>
    );
  }

  // The answer label is last, because wrapping above the options would move them after a tap.
  return (
    <View role="radiogroup" aria-label={getScaleLabel(scale)} className="gap-1 py-1.5">
      <AppText variant="label">{getScaleLabel(scale)}</AppText>
      <View className="flex-row justify-between">{valueOptions}</View>
      <View aria-hidden className="flex-row justify-between gap-6">
        <AppText variant="small" color="textMuted" className="flex-1">
          {ends.lowest}
        </AppText>
        <AppText variant="small" color="textMuted" className="flex-1 text-right">
          {ends.highest}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        {renderOption(null, 'px-3')}
        {answer !== undefined && (
          <AppText variant="label" color="primary" className="shrink">
            {getScaleLabel(scale, answer)}
          </AppText>
        )}
      </View>
    </View>
  );
}

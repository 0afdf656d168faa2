import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PLAN_STEP_IDS } from '../../domain/safetyPlan/safetyPlan';
import { getPartTitle } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** Six numbers share one row, so their text scale is limited to this value. */
const NUMBER_MAX_TEXT_SCALE = 1.5;

interface StepPickerProps {
  partId: PlanPartId;
  onChange(partId: PlanPartId): void;
}

/** Opens any step in one tap. The negative margin fits six targets in a window 320 points wide. */
export function StepPicker({ partId, onChange }: StepPickerProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={translate('safetyPlan.use.steps')}
      className="-mx-1 flex-row justify-between"
    >
      {PLAN_STEP_IDS.map((stepId, index) => {
        const isChecked = stepId === partId;
        const number = index + 1;
        return (
          <Touchable
            key={stepId}
            role="radio"
            aria-checked={isChecked}
            label={translate('safetyPlan.use.stepName', { number, title: getPartTitle(stepId) })}
            onPress={() => onChange(stepId)}
            className="items-center justify-center"
          >
            <View
              className={`h-10 w-10 items-center justify-center rounded-full ${isChecked ? 'border-2 border-primary bg-primaryTint' : 'border border-border bg-surface'}`}
            >
              <AppText
                variant="strong"
                color={isChecked ? 'primary' : 'textMuted'}
                maxScale={NUMBER_MAX_TEXT_SCALE}
              >
                {number}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

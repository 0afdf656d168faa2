import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BODY_REGIONS, type BodyRegion } from '../../../domain/cards/pain';
import { useAppearance } from '../../../hooks/useAppearance';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { translate } from '../../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Touchable } from '../../ui/Touchable';
import { BodyFigure } from './BodyFigure';
import { FIGURE_WIDTH, LABEL_COLUMNS } from './bodyGeometry';

/** The width that the longest label needs at a text scale of 1. */
const LABEL_MIN_WIDTH = 74;

interface BodyMapProps {
  regions: readonly BodyRegion[];
  onToggle(region: BodyRegion): void;
}

/** Renders 48-point labels, whose vertical centres match the start of each `leader` line. */
function LabelColumn({
  side,
  regions,
  onToggle,
}: BodyMapProps & { side: keyof typeof LABEL_COLUMNS }): ReactElement {
  return (
    <View className="flex-1">
      {LABEL_COLUMNS[side].map((region) => {
        const label = translate(`cards.pain.regions.${region}.label`);
        const isSelected = regions.includes(region);
        return (
          <Touchable
            key={region}
            role="checkbox"
            aria-checked={isSelected}
            label={label}
            onPress={() => onToggle(region)}
            className="py-1"
          >
            <View
              className={`grow items-center justify-center rounded-tile border ${isSelected ? 'border-accent bg-accent' : 'border-border bg-surface'}`}
            >
              <AppText variant="label" color={isSelected ? 'background' : 'text'}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The body outline with a label for each region. Labels too wide for its sides go below it. */
export function BodyMap(props: BodyMapProps): ReactElement {
  const { textScale } = useAppearance();
  const hasSideLabels = useContentWidth() >= FIGURE_WIDTH + 2 * LABEL_MIN_WIDTH * textScale;
  const groupLabel = translate('cards.pain.regionsLabel');
  const figure = <BodyFigure {...props} hasLeaders={hasSideLabels} />;

  if (hasSideLabels) {
    return (
      <View role="group" aria-label={groupLabel} className="flex-row">
        <LabelColumn side="left" {...props} />
        {figure}
        <LabelColumn side="right" {...props} />
      </View>
    );
  }
  return (
    <View className="items-center gap-3">
      {figure}
      <ChipGroup label={groupLabel}>
        {BODY_REGIONS.map((region) => (
          <Chip
            key={region}
            label={translate(`cards.pain.regions.${region}.label`)}
            isSelected={props.regions.includes(region)}
            onPress={() => props.onToggle(region)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

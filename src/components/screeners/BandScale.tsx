import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BAND_RANGES } from '../../domain/screeners/screeners';
import type { Screener } from '../../schemas/screener';
import { AppText } from '../ui/AppText';

const RANGE_MAX_TEXT_SCALE = 1.1;

/**
 * Draws the range of each band and highlights that of `screener`. It is hidden from screen readers.
 */
export function BandScale({ screener }: { screener: Screener }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1 pb-1 pt-2">
      {BAND_RANGES[screener.type].map(({ band, min, max }) => (
        <View key={band} className="flex-1 items-center gap-1">
          <View
            className={`h-2.5 w-full rounded-full ${band === screener.band ? 'bg-primary' : 'bg-border'}`}
          />
          <AppText
            variant="small"
            color={band === screener.band ? 'primary' : 'textMuted'}
            maxScale={RANGE_MAX_TEXT_SCALE}
          >
            {`${min}–${max}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

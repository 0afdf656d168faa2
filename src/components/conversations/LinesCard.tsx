import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { HeroGradient } from '../ui/HeroGradient';
import { ScriptLine } from './ScriptLine';

interface LinesCardProps {
  heading: string;
  lines: readonly string[];
  isHero?: boolean;
}

/** Renders `lines` under `heading`, and nothing when `lines` is empty. */
export function LinesCard({ heading, lines, isHero = false }: LinesCardProps): ReactElement | null {
  if (lines.length === 0) return null;
  const content = (
    <View className="gap-1 px-4 py-3.5">
      <AppText role="heading" variant="label" color={isHero ? 'onFill' : 'textMuted'}>
        {heading}
      </AppText>
      <View className="gap-3">
        {lines.map((text) => (
          <ScriptLine key={text} text={text} color={isHero ? 'onFill' : 'text'} />
        ))}
      </View>
    </View>
  );
  if (!isHero) return <Card variant="flush">{content}</Card>;
  return (
    <View className="overflow-hidden rounded-card">
      <HeroGradient />
      {content}
    </View>
  );
}

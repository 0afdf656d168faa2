import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { Tone } from '../ui/tones';

interface AboutSectionProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  paragraphs: string[];
}

export function AboutSection({ icon, tone, title, paragraphs }: AboutSectionProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant={isLargeText ? 'caption' : 'body'}>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

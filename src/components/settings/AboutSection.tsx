import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconHeading } from '../ui/IconHeading';
import type { Tone } from '../ui/tones';

interface AboutSectionProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  paragraphs: string[];
}

export function AboutSection({ icon, tone, title, paragraphs }: AboutSectionProps): ReactElement {
  return (
    <Card className="gap-3">
      <IconHeading icon={icon} tone={tone} title={title} />
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} hasLongWords>
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AboutMeContent } from '../../i18n/formatAboutMe';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Renders the content of "Sobre mim" in large text, for another person to read. */
export function AboutMeCardText({ lead, fields, topics }: AboutMeContent): ReactElement {
  const sections = [...fields.map((field) => ({ ...field, items: [field.value] })), ...topics];
  return (
    <View className="gap-3">
      <AppText hasLongWords role="heading" variant="scene" color="accent">
        {lead}
      </AppText>
      {sections.length > 0 && (
        <Card className="gap-4">
          {sections.map(({ name, label, items }) => (
            <View key={name} className="gap-1.5">
              <AppText
                role="heading"
                variant="label"
                color={name === 'allergies' ? 'crisis' : 'primary'}
              >
                {label}
              </AppText>
              {items.map((item) => (
                <AppText key={item} hasLongWords variant="scene">
                  {item}
                </AppText>
              ))}
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

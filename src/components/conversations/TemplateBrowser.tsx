import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getConversationTemplates } from '../../content/bundledContent';
import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { CONVERSATION_AREAS, type ConversationArea } from '../../schemas/conversationTemplate';
import { ThemeIllustration } from '../scenery/ThemeIllustration';
import { AppText } from '../ui/AppText';
import { Chip, ChipGroup } from '../ui/Chip';
import { RowGroup } from '../ui/RowGroup';
import { AREA_THEMES } from './areaThemes';
import { TemplateRow } from './TemplateRow';

/** Lists the templates of one area at a time. */
export function TemplateBrowser(): ReactElement {
  const { isLargeText } = useAppearance();
  const [selectedArea, setSelectedArea] = useState<ConversationArea>('work');
  return (
    <>
      <AppText variant="caption" color="textMuted">
        {translate('conversations.list.introduction')}
      </AppText>
      <ChipGroup role="radiogroup" label={translate('conversations.list.areaLabel')}>
        {CONVERSATION_AREAS.map((area) => (
          <Chip
            key={area}
            selectionRole="radio"
            label={translate(`conversations.areas.${area}`)}
            isSelected={area === selectedArea}
            onPress={() => setSelectedArea(area)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {!isLargeText && (
          <View className="h-28 w-full overflow-hidden">
            <ThemeIllustration themeId={AREA_THEMES[selectedArea]} />
          </View>
        )}
        {getConversationTemplates()
          .filter(({ area }) => area === selectedArea)
          .map((template) => (
            <TemplateRow key={template.id} template={template} />
          ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {translate('conversations.list.situationHint')}
      </AppText>
    </>
  );
}

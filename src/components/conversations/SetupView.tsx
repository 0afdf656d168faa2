import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BLANK_MAX_LENGTH, CONVERSATION_MAX_COUNT } from '../../constants/conversationLimits';
import { useAppearance } from '../../hooks/useAppearance';
import { useConversationStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { DraftNotice } from '../forms/DraftNotice';
import { FormFeedback } from '../forms/FormFeedback';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionHeading } from '../ui/SectionHeading';
import { TextField } from '../ui/TextField';
import { LinesCard } from './LinesCard';
import { type SetupOptions, useSetupForm } from './useSetupForm';

/**
 * Edits the blanks, title and phone number of a conversation, with a preview of its opening lines.
 */
export function SetupView(options: SetupOptions): ReactElement {
  const { template, isNew } = options;
  const { form, preview } = useSetupForm(options);
  const isFull = useConversationStore(
    ({ conversations }) => isNew && conversations.length >= CONVERSATION_MAX_COUNT,
  );
  // A placeholder cannot wrap, so under large text the example goes below its field.
  const exampleProp = useAppearance().isLargeText ? 'hint' : 'placeholder';
  const hasOpening = preview.openingLines.length > 0;
  const creationKey = hasOpening ? 'conversations.setup.create' : 'common.continue';

  return (
    <Screen
      footer={
        <Button label={translate(isNew ? creationKey : 'common.save')} onPress={form.submitForm} />
      }
    >
      {isFull && (
        <Notice
          message={translate('conversations.list.full', { maxCount: CONVERSATION_MAX_COUNT })}
        />
      )}
      <DraftNotice draft={form} />
      {isNew && !template && (
        <AppText color="textMuted">
          {translate(`conversations.setup.${hasOpening ? 'situation' : 'empty'}Introduction`)}
        </AppText>
      )}
      {template && (
        <>
          <AppText role="heading" variant="title">
            {template.title}
          </AppText>
          <View className="gap-1 rounded-card bg-primaryTint px-4 py-3">
            <AppText role="heading" variant="label" color="primary">
              {translate('conversations.setup.overview')}
            </AppText>
            <AppText variant="caption">{template.overview}</AppText>
          </View>
          <SectionHeading
            title={translate('conversations.setup.blanks')}
            subtitle={translate('conversations.setup.blanksHint', { maxLength: BLANK_MAX_LENGTH })}
          />
          {template.blanks.map(({ name, label, example }) => (
            <TextField
              key={name}
              {...form.getField(`blank.${name}`)}
              maxLength={undefined}
              label={label}
              {...(example && {
                [exampleProp]: translate('conversations.setup.example', { example }),
              })}
              autoCapitalize={example ? 'none' : 'words'}
            />
          ))}
          {!isNew && (
            <AppText variant="caption" color="textMuted">
              {translate('conversations.setup.refillHint')}
            </AppText>
          )}
        </>
      )}
      <LinesCard
        isHero
        heading={translate('conversations.parts.openingLines')}
        lines={preview.openingLines}
      />
      <TextField {...form.getField('title')} label={translate('conversations.setup.name')} />
      <TextField
        {...form.getField('phone')}
        label={translate('conversations.setup.phone')}
        hint={translate('conversations.setup.phoneHint')}
        keyboardType="phone-pad"
      />
      <FormFeedback form={form} />
    </Screen>
  );
}

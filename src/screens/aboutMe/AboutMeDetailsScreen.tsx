import type { ReactElement } from 'react';

import { useAboutMe } from '../../components/aboutMe/useAboutMe';
import { DraftNotice } from '../../components/forms/DraftNotice';
import { FormFeedback } from '../../components/forms/FormFeedback';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { TextField } from '../../components/ui/TextField';
import {
  ABOUT_ME_FIELD_MAX_LENGTHS,
  ABOUT_ME_FIELDS,
  type AboutMeField,
} from '../../constants/consultationLimits';
import { defineDraft } from '../../hooks/useDraft';
import { type TextRules, useForm } from '../../hooks/useForm';
import { useRouteActions } from '../../hooks/useRouteActions';
import { translate } from '../../i18n/translate';

const DETAILS_DRAFT = defineDraft<Record<AboutMeField, string>>();

function getRules(field: AboutMeField): TextRules {
  return {
    maxLength: ABOUT_ME_FIELD_MAX_LENGTHS[field],
    isOptional: true,
    keepsLines: field !== 'name',
  };
}

export function AboutMeDetailsScreen(): ReactElement {
  const { closeScreen } = useRouteActions();
  const { aboutMe, updateAboutMe, loadStatus } = useAboutMe();
  const { name, allergies, medication, contact } = aboutMe;
  const form = useForm({
    draft: DETAILS_DRAFT,
    initialValue: { name, allergies, medication, contact },
    textFields: {
      name: getRules('name'),
      allergies: getRules('allergies'),
      medication: getRules('medication'),
      contact: getRules('contact'),
    },
    crisisPolicy: 'save',
    async onSubmit(fields) {
      await updateAboutMe(() => fields);
      closeScreen();
    },
  });

  return (
    <Screen
      footer={
        loadStatus === 'ready' && (
          <Button label={translate('common.save')} onPress={form.submitForm} />
        )
      }
    >
      <LoadGate status={loadStatus}>
        <DraftNotice draft={form} />
        <AppText color="textMuted">{translate('aboutMe.details.introduction')}</AppText>
        {ABOUT_ME_FIELDS.map((field) => (
          <TextField
            key={field}
            {...form.getField(field)}
            label={translate(`aboutMe.fields.${field}.label`)}
            hint={translate(`aboutMe.fields.${field}.hint`)}
          />
        ))}
        <FormFeedback form={form} />
      </LoadGate>
    </Screen>
  );
}

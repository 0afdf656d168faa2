import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { findSituations } from '../../content/bundledContent';
import { getThemeAnswer, listDifficultSituationIds } from '../../domain/selfCheck/selfCheck';
import { useAction } from '../../hooks/useAction';
import { useReviewStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { SelfCheckResult } from '../../schemas/selfCheck';
import { SituationRow } from '../practice/SituationRow';
import { useLoadSituationMarks } from '../practice/useLoadSituationMarks';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';

/** Lists the situations that were answered `unsure` or `hard`, and marks them all in one tap. */
export function ReviewOffer({ result }: { result: SelfCheckResult }): ReactElement | null {
  const navigation = useNavigation();
  const { reviewIds, markForReview } = useReviewStore((state) => state);
  const mark = useAction(markForReview);
  useLoadSituationMarks();
  const situationIds = listDifficultSituationIds(result);
  const situations = findSituations(situationIds);
  if (situations.length === 0) return null;

  return (
    <>
      <SectionHeading
        title={translate('selfCheck.result.review.heading')}
        subtitle={translate('selfCheck.result.review.body')}
      />
      {situationIds.every((id) => reviewIds.has(id)) ? (
        <ActionRow>
          <StatusLine message={translate('selfCheck.result.review.added')} />
          <TextLink
            label={translate('selfCheck.result.review.open')}
            onPress={() => navigation.navigate('ReviewList')}
          />
        </ActionRow>
      ) : (
        <Button
          variant="secondary"
          icon={Flag}
          label={translate('selfCheck.result.review.add')}
          onPress={() => mark.runAction(situationIds)}
        />
      )}
      <SaveErrorNotice error={mark.error} />
      <RowGroup>
        {situations.map((situation) => (
          <SituationRow
            key={situation.id}
            situation={situation}
            list={situations}
            caption={translate(
              `selfCheck.question.answers.${getThemeAnswer(result, situation.themeId)}`,
            )}
          />
        ))}
      </RowGroup>
    </>
  );
}

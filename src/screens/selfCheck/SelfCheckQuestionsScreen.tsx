import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { SceneText } from '../../components/practice/SceneText';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceList } from '../../components/ui/ChoiceList';
import { ScrollTarget } from '../../components/ui/ScrollTarget';
import { TextLink } from '../../components/ui/TextLink';
import { selectTopThemes } from '../../domain/selfCheck/selfCheck';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSelfCheckStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { findSituation } from '../../content/bundledContent';
import { getSeedSituationIds } from '../../content/selfCheckPools';
import { SELF_CHECK_ANSWERS, type SelfCheckResult } from '../../schemas/selfCheck';

const ANSWER_CHOICES = SELF_CHECK_ANSWERS.map((answer, value) => ({
  value,
  label: translate(`selfCheck.question.answers.${answer}`),
}));

export function SelfCheckQuestionsScreen({
  route,
}: StaticScreenProps<{ seed: string }>): ReactElement {
  const { seed } = route.params;
  const navigation = useNavigation();
  const { replaceScreen } = useRouteActions();
  const { attempt, setAnswer, saveSelfCheck } = useSelfCheckStore((state) => state);
  const situationIds = useMemo(() => getSeedSituationIds(seed), [seed]);
  const answers = attempt?.seed === seed ? attempt.answers : [];
  const lastIndex = situationIds.length - 1;
  const [index, setIndex] = useState(Math.min(answers.length, lastIndex));
  const isLast = index === lastIndex;
  const step = translate('selfCheck.question.step', { number: index + 1, count: lastIndex + 1 });
  const sceneText = findSituation(situationIds[index] ?? '')?.text;
  useAnnouncement(`${step}. ${sceneText}`);
  useBackInterceptor(index > 0, () => setIndex(index - 1));

  function createResult(): SelfCheckResult {
    return { seed, situationIds, answers, topThemes: selectTopThemes({ situationIds, answers }) };
  }

  const finish = useAction(async () => {
    const result = createResult();
    await saveSelfCheck(result);
    replaceScreen('SelfCheckResult', { result });
  });

  return (
    <Screen
      key={index}
      footer={
        <>
          <View>
            <AppText role="heading" variant="strong">
              {translate('selfCheck.question.prompt')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {translate('selfCheck.question.hint')}
            </AppText>
          </View>
          <ChoiceList
            isCompact
            label={translate('selfCheck.question.prompt')}
            choices={ANSWER_CHOICES}
            value={answers[index]}
            onChange={(answer) => setAnswer(seed, index, answer)}
          />
          <Button
            label={translate(`selfCheck.question.${isLast ? 'finish' : 'next'}`)}
            isDisabled={answers[index] === undefined}
            onPress={() => (isLast ? finish.runAction() : setIndex(index + 1))}
          />
        </>
      }
    >
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText variant="label" color="textMuted">
            {step}
          </AppText>
          <AppText variant="small" color="textMuted">
            {translate('selfCheck.question.seed', { seed })}
          </AppText>
        </View>
        <TextLink
          icon={Pause}
          label={translate('selfCheck.question.pause')}
          onPress={() => navigation.navigate('SelfCheck', undefined, { pop: true })}
        />
      </View>
      {sceneText && (
        <Card>
          <SceneText text={sceneText} />
        </Card>
      )}
      {isLast && finish.error && (
        <ScrollTarget>
          <SaveErrorNotice error={finish.error} />
          <Button
            variant="secondary"
            label={translate('selfCheck.question.finishWithoutSaving')}
            onPress={() =>
              navigation.navigate('SelfCheckResult', {
                result: createResult(),
                isUnsaved: true,
              })
            }
          />
        </ScrollTarget>
      )}
    </Screen>
  );
}

import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { findMissionText } from '../../domain/mission/mission';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenFocused } from '../../hooks/useIsActive';
import { useScrollToView } from '../../hooks/useScrollToView';
import { translate } from '../../i18n/translate';
import { getMissions } from '../../content/bundledContent';
import type { Mission } from '../../schemas/content';
import type { DailyMission } from '../../schemas/dailyMission';
import { CompanionCard } from '../companion/CompanionCard';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { StatusLine } from '../ui/StatusLine';

interface MissionDetailsProps {
  record: DailyMission;
  offeredMission: Mission;
}

/** Shows today's mission and the companion, which animates when the mission is completed. */
export function MissionDetails({ record, offeredMission }: MissionDetailsProps): ReactElement {
  const isDone = record.status === 'done';
  const text = isDone
    ? (findMissionText(getMissions(), record) ?? translate('mission.unknownText'))
    : offeredMission.text;
  useAnnouncement(isDone ? null : text);

  // A custom mission is completed while its form covers this screen, so the reaction is deferred.
  const isFocused = useIsScreenFocused();
  const [hasReacted, setHasReacted] = useState(isDone);
  if (isFocused && hasReacted !== isDone) setHasReacted(isDone);

  // On a small screen the buttons are below the text, which can be scrolled out of view.
  const textRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  const previousRef = useRef({ text, isDone });
  useEffect(() => {
    const previous = previousRef.current;
    if (previous.text !== text || previous.isDone !== isDone) scrollToView(textRef);
    previousRef.current = { text, isDone };
  }, [text, isDone, scrollToView]);

  return (
    <CompanionCard scene="mission" eventCount={Number(hasReacted)}>
      <View ref={textRef} collapsable={false} className="items-start gap-2">
        {isDone ? (
          <StatusLine message={translate('mission.done')} />
        ) : (
          <Badge label={translate(`mission.durations.${offeredMission.level}`)} />
        )}
        <AppText role="heading" variant="scene" className="self-stretch">
          {text}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {translate(isDone ? 'mission.doneNote' : 'mission.optionalNote')}
      </AppText>
    </CompanionCard>
  );
}

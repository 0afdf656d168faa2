import { useNavigation } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { CRISIS_LINE_NUMBER } from '../../constants/crisisLine';
import type { PlanContent } from '../../domain/safetyPlan/safetyPlan';
import { listGeneralItems } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { CallRow } from '../contact/CallRow';
import { MessageCard } from '../contact/MessageCard';
import { CrisisChatRow } from '../crisis/CrisisChatRow';
import { EmergencyCallRow } from '../crisis/EmergencyCallRow';
import { InPersonCard } from '../crisis/InPersonCard';
import { ShowCardRow } from '../crisis/ShowCardRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';
import { PlanContactCard } from './PlanContactCard';
import { PlanItemList } from './PlanItemList';

interface PlanPartContentProps {
  partId: PlanPartId;
  content: PlanContent;
}

/** Shows the contacts and items of the part `partId`. An empty step shows `GENERAL_PLAN_ITEMS`. */
export function PlanPartContent({ partId, content }: PlanPartContentProps): ReactElement {
  const navigation = useNavigation();
  const contacts = content.contacts.filter(({ stepId }) => stepId === partId);
  const items = content.plan[partId];
  const generalItems = listGeneralItems(content, partId);

  return (
    <>
      {contacts.map((contact) => (
        <PlanContactCard key={contact.phone} contact={contact} />
      ))}
      {partId === 'helpers' && contacts.length === 0 && <MessageCard />}
      {items.length > 0 && <PlanItemList partId={partId} items={items} />}
      {generalItems.length > 0 && (
        <>
          <AppText variant="label" color="accent">
            {translate('safetyPlan.use.generalIdeas')}
          </AppText>
          <PlanItemList partId={partId} items={generalItems} />
        </>
      )}
      {partId === 'services' && (
        <>
          <RowGroup>
            <CallRow
              phone={CRISIS_LINE_NUMBER}
              icon={Phone}
              tone="crisis"
              title={translate('safetyPlan.use.crisisLine')}
              subtitle={translate('safetyPlan.use.crisisLineDetail')}
            />
            <EmergencyCallRow />
            <CrisisChatRow />
            <ShowCardRow />
          </RowGroup>
          <InPersonCard />
        </>
      )}
      {partId === 'communication' && (
        <Button
          variant="secondary"
          icon={Maximize}
          label={translate('safetyPlan.use.showOnScreen')}
          onPress={() =>
            navigation.navigate('CardDisplay', { text: items.join('\n'), isOwnCard: true })
          }
        />
      )}
    </>
  );
}

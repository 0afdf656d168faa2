import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { useTextSharing } from '../sharing/useTextSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { joinLabels } from '../ui/joinLabels';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';

interface PhrasePartCardProps {
  text: string;
  /** Labels this part when the phrase has more than one. */
  partLabel?: string;
}

/** Shows exactly the text that its buttons copy and open in full screen. */
export function PhrasePartCard({ text, partLabel }: PhrasePartCardProps): ReactElement {
  const navigation = useNavigation();
  const sharing = useTextSharing();
  const copyLabel = translate('common.sharing.copy');
  const showLabel = translate('phrases.show');

  return (
    <Card className="gap-3">
      {partLabel && (
        <AppText variant="label" color="primary" className="-mb-2">
          {partLabel}
        </AppText>
      )}
      <AppText variant="scene">{text}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Copy}
          label={copyLabel}
          accessibleName={joinLabels(copyLabel, partLabel)}
          onPress={() => sharing.copyText(text)}
        />
        <Button
          icon={Maximize}
          label={showLabel}
          accessibleName={joinLabels(showLabel, partLabel)}
          onPress={() => navigation.navigate('CardDisplay', { text })}
        />
      </ButtonRow>
      {sharing.copiedText === text && <StatusLine message={translate('common.sharing.copied')} />}
      {sharing.hasFailed && <Notice message={translate('phrases.copyFailed')} />}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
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
  const { textSharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copy = useAction(async () => {
    setIsCopied(false);
    await textSharing.copyText(text);
    setIsCopied(true);
  });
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
          onPress={copy.runAction}
        />
        <Button
          icon={Maximize}
          label={showLabel}
          accessibleName={joinLabels(showLabel, partLabel)}
          onPress={() => navigation.navigate('CardDisplay', { text })}
        />
      </ButtonRow>
      {isCopied && <StatusLine message={translate('common.sharing.copied')} />}
      {copy.error && <Notice message={translate('phrases.copyFailed')} />}
    </Card>
  );
}

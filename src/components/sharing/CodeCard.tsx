import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StatusLine } from '../ui/StatusLine';
import { useTextSharing } from './useTextSharing';

interface CodeCardProps {
  code: string;
  /** A line below the code, such as its expiry. */
  caption?: string;
  /** The sentence that the share sheet receives. It contains `code`. */
  shareMessage: string;
}

/** Shows a code that another person will type, with buttons to copy it and to send it. */
export function CodeCard({ code, caption, shareMessage }: CodeCardProps): ReactElement {
  const sharing = useTextSharing();
  const middleIndex = code.length / 2;

  return (
    <Card className="gap-3">
      <View
        accessible
        role="img"
        aria-label={Array.from(code).join(' ')}
        className="items-center rounded-button bg-input px-2 py-5"
      >
        <AppText variant="display" className="text-center" style={{ letterSpacing: 2 }}>
          {`${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`}
        </AppText>
      </View>
      {caption && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {caption}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Copy}
          label={translate('common.sharing.copy')}
          onPress={() => sharing.copyText(code)}
        />
        <Button
          variant="secondary"
          icon={Share2}
          label={translate('common.sharing.share')}
          onPress={() => sharing.shareText(shareMessage)}
        />
      </ButtonRow>
      {sharing.copiedText === code && <StatusLine message={translate('common.sharing.copied')} />}
      {sharing.hasFailed && <Notice message={translate('common.sharing.failed')} />}
    </Card>
  );
}

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ImageOff from 'lucide-react-native/icons/image-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { FactCard } from '../../components/ui/FactCard';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { DataIntro } from '../../components/userData/DataIntro';
import { TransferProgress } from '../../components/userData/TransferProgress';
import { useAction } from '../../hooks/useAction';
import { useUserDataStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { StorageError } from '../../repositories/storageError';
import type { ExportResult } from '../../stores/userDataStore';

export function ExportScreen(): ReactElement {
  const exportData = useUserDataStore((state) => state.exportData);
  const [result, setResult] = useState<ExportResult | null>(null);
  const problem = result && 'problem' in result ? result.problem : null;
  const share = useAction(async () => {
    setResult(null);
    setResult(await exportData({ isIncompleteAllowed: problem !== null }));
  });
  const errorKey = share.error instanceof StorageError ? 'unreadable' : 'failed';
  const idleLabelKey = problem ? 'startIncomplete' : 'start';

  return (
    <Screen
      footer={
        <>
          {share.error && (
            <Notice tone="crisis" message={translate(`userData.export.${errorKey}`)} />
          )}
          {problem && <Notice message={translate(`userData.export.problem.${problem}`)} />}
          {result && 'fileName' in result && (
            <Notice tone="primary" message={translate('userData.export.shared', result)} />
          )}
          {share.isPending && <TransferProgress label={translate('userData.export.pending')} />}
          <Button
            label={translate(`userData.export.${share.isPending ? 'pending' : idleLabelKey}`)}
            isDisabled={share.isPending}
            onPress={share.runAction}
          />
        </>
      }
    >
      <DataIntro
        icon={Upload}
        heading={translate('userData.export.heading')}
        body={translate('userData.export.body')}
      />
      <Notice isStatic icon={LockOpen} message={translate('userData.export.healthData')} />
      <FactCard title={translate('userData.export.included')}>
        <FactRow icon={HeartPulse} text={translate('userData.export.health')} />
        <FactRow icon={MessagesSquare} text={translate('userData.export.practice')} />
        <FactRow icon={PawPrint} text={translate('userData.export.preferences')} />
      </FactCard>
      <FactCard title={translate('userData.export.excluded')}>
        <FactRow icon={ImageOff} tone="accent" text={translate('userData.export.photos')} />
        <FactRow icon={Users} tone="accent" text={translate('userData.export.friends')} />
      </FactCard>
    </Screen>
  );
}

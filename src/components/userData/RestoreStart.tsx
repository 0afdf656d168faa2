import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useUserDataStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Refusal } from '../../repositories/exportFile';
import type { RestorePreview } from '../../stores/userDataStore';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { DataIntro } from './DataIntro';
import { formatRefusal } from './formatRestore';
import { TransferProgress } from './TransferProgress';

interface RestoreStartProps {
  isFirstRun: boolean;
  onPicked(preview: RestorePreview): void;
}

/** Opens the file picker, and shows the cause when the file is rejected. */
export function RestoreStart({ isFirstRun, onPicked }: RestoreStartProps): ReactElement {
  const pickExportFile = useUserDataStore((state) => state.pickExportFile);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const pick = useAction(async () => {
    setRefusal(null);
    const result = await pickExportFile({ isFirstRun });
    if (result && 'reviews' in result) onPicked(result);
    else setRefusal(result);
  });

  return (
    <Screen
      footer={
        <>
          {refusal && <Notice tone="crisis" message={formatRefusal(refusal)} />}
          {pick.error && (
            <Notice tone="crisis" message={translate('common.readProblem.read_failed')} />
          )}
          {pick.isPending && <TransferProgress label={translate('userData.restore.reading')} />}
          <Button
            label={translate(`userData.restore.${pick.isPending ? 'reading' : 'pick'}`)}
            isDisabled={pick.isPending}
            onPress={pick.runAction}
          />
        </>
      }
    >
      <DataIntro
        icon={Download}
        heading={translate('userData.restore.heading')}
        body={translate('userData.restore.body')}
      />
      <FactCard title={translate('userData.restore.beforeStart')}>
        <FactRow icon={Smartphone} text={translate('userData.restore.source')} />
        <FactRow icon={FileText} text={translate('userData.restore.fileName')} />
        <FactRow icon={ShieldCheck} text={translate('userData.restore.keepsData')} />
        <FactRow icon={ImageOff} tone="accent" text={translate('userData.restore.excluded')} />
      </FactCard>
    </Screen>
  );
}

import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';

import type { RefusalCause } from '../../domain/userData/exportFile';
import { useAction } from '../../hooks/useAction';
import { useUserDataStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { EXPORT_MAX_SIZE_MB } from '../../schemas/exportFile';
import type { RestorePreview } from '../../stores/transferActions';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { DataIntro } from './DataIntro';

function formatRefusal(refusalCause: RefusalCause): string {
  const cause = translate(`userData.restore.refusal.${refusalCause}`, {
    maxSizeMb: EXPORT_MAX_SIZE_MB,
  });
  return translate('userData.restore.refused', { cause });
}

/** Asks for a file, and says why one is refused. */
export function RestoreStart({
  onPicked,
}: {
  onPicked(preview: RestorePreview): void;
}): ReactElement {
  const pickExportFile = useUserDataStore((state) => state.pickExportFile);
  const [refusalCause, setRefusalCause] = useState<RefusalCause | null>(null);
  const pick = useAction(async () => {
    setRefusalCause(null);
    const result = await pickExportFile();
    if (result && 'file' in result) onPicked(result);
    else if (result) setRefusalCause(result.refusalCause);
  });

  return (
    <Screen
      footer={
        <>
          {refusalCause && <Notice tone="crisis" message={formatRefusal(refusalCause)} />}
          {pick.error && (
            <Notice tone="crisis" message={translate('common.readProblem.read_failed')} />
          )}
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

import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useSessionStore, useUserDataStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { StorageError } from '../../repositories/storageError';
import type { RestorePreview } from '../../stores/transferActions';
import { Screen } from '../layout/Screen';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Button } from '../ui/Button';
import { FactCard } from '../ui/FactCard';
import { FactRow } from '../ui/FactRow';
import { Notice } from '../ui/Notice';
import { FileContentsCard } from './FileContentsCard';

interface RestoreReviewProps {
  preview: RestorePreview;
  isFirstRun: boolean;
  onCancel(): void;
  onRestored(): void;
}

function RestoreErrorNotice({ error }: { error: Error | null }): ReactElement {
  if (!(error instanceof StorageError) || error.code !== 'write_failed') {
    return <SaveErrorNotice error={error} />;
  }
  return <Notice tone="crisis" message={translate('userData.restore.failed')} />;
}

/** Shows what a valid file holds and what restoring it changes, then restores it on request. */
export function RestoreReview({
  preview,
  isFirstRun,
  onCancel,
  onRestored,
}: RestoreReviewProps): ReactElement {
  const { file, isCompanionReplaceable, isReminderBlocked } = preview;
  const { name } = file.data.companion;
  const restoreData = useUserDataStore((state) => state.restoreData);
  const reloadSession = useSessionStore((state) => state.reloadSession);
  const restore = useAction(async () => {
    await restoreData(preview, { isFirstRun }).finally(reloadSession);
    onRestored();
  });
  useBackInterceptor(true, () => !restore.isPending && onCancel());

  return (
    <Screen
      footer={
        <>
          <RestoreErrorNotice error={restore.error} />
          <Button
            label={translate(`userData.restore.${restore.isPending ? 'pending' : 'start'}`)}
            isDisabled={restore.isPending}
            onPress={restore.runAction}
          />
        </>
      }
    >
      {!file.isComplete && <Notice message={translate('userData.restore.incomplete')} />}
      <FileContentsCard file={file} />
      <FactCard title={translate('userData.restore.effects')}>
        {isFirstRun ? (
          <FactRow icon={House} text={translate('userData.restore.opensHome')} />
        ) : (
          <>
            <FactRow icon={Layers} text={translate('userData.restore.joinsRecords')} />
            <FactRow icon={Settings} text={translate('userData.restore.fillsUnset')} />
            {name && (
              <FactRow
                icon={PawPrint}
                text={translate(
                  `userData.restore.${isCompanionReplaceable ? 'replacesCompanion' : 'keepsCompanion'}`,
                  { name },
                )}
              />
            )}
          </>
        )}
        {isReminderBlocked && (
          <FactRow icon={Bell} tone="accent" text={translate('userData.restore.reminderBlocked')} />
        )}
      </FactCard>
      <Button
        variant="plain"
        label={translate('userData.restore.pickAnother')}
        isDisabled={restore.isPending}
        onPress={onCancel}
      />
    </Screen>
  );
}

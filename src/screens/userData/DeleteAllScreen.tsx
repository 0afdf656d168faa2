import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ImageIcon from 'lucide-react-native/icons/image';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ConfirmedAction } from '../../components/ui/ConfirmedAction';
import { FactCard } from '../../components/ui/FactCard';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { DataIntro } from '../../components/userData/DataIntro';
import { useDeletionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

function DeleteAllActions(): ReactElement {
  const navigation = useNavigation();
  const deleteAll = useDeletionStore((state) => state.deleteAll);

  function renderButtons(showQuestion: () => void, isPending: boolean): ReactElement {
    if (isPending)
      return <Notice tone="primary" message={translate('userData.deleteAll.pending')} />;

    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={translate('userData.deleteAll.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
        <Button
          variant="destructive"
          label={translate('userData.deleteAll.title')}
          onPress={showQuestion}
        />
      </ButtonRow>
    );
  }

  return (
    <ConfirmedAction
      isClosedOnConfirm
      question={translate('userData.deleteAll.confirmation')}
      confirmLabel={translate('userData.deleteAll.confirm')}
      onConfirm={deleteAll}
      renderTrigger={renderButtons}
    />
  );
}

export function DeleteAllScreen(): ReactElement {
  const hasFailed = useDeletionStore((state) => state.status === 'localFailed');
  return (
    <Screen footer={<DeleteAllActions />}>
      {hasFailed && (
        <Notice tone="crisis" message={translate('userData.deletionStatus.localFailed')} />
      )}
      <DataIntro
        icon={Trash}
        tone="crisis"
        heading={translate('userData.deleteAll.heading')}
        body={translate('userData.deleteAll.body')}
      />
      <FactCard title={translate('userData.deleteAll.erased')}>
        <FactRow icon={HeartPulse} tone="crisis" text={translate('userData.deleteAll.records')} />
        <FactRow icon={PawPrint} tone="crisis" text={translate('userData.deleteAll.preferences')} />
        <FactRow icon={ImageIcon} tone="crisis" text={translate('userData.deleteAll.photos')} />
        <FactRow icon={Cloud} tone="crisis" text={translate('userData.deleteAll.server')} />
      </FactCard>
      <FactCard title={translate('userData.deleteAll.kept')}>
        <FactRow icon={FileText} text={translate('userData.deleteAll.exportedFiles')} />
        <FactRow icon={ImageIcon} text={translate('userData.deleteAll.originalPhotos')} />
      </FactCard>
      <Notice isStatic icon={CloudOff} message={translate('userData.deleteAll.offline')} />
    </Screen>
  );
}

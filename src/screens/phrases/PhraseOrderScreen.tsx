import type { ReactElement } from 'react';

import { ListScreen } from '../../components/layout/ListScreen';
import { PhraseOrderRow } from '../../components/phrases/PhraseOrderRow';
import { LoadGate } from '../../components/storage/LoadGate';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useAction } from '../../hooks/useAction';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useRouteActions } from '../../hooks/useRouteActions';
import { usePhraseStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** Each move is written at once. */
export function PhraseOrderScreen(): ReactElement {
  const { closeScreen } = useRouteActions();
  const { phrases, loadPhrases, movePhrase } = usePhraseStore((state) => state);
  const loadStatus = useLoadOnFocus(loadPhrases);
  const move = useAction(movePhrase);

  return (
    <ListScreen
      isGrouped
      items={loadStatus === 'ready' ? phrases : []}
      getKey={({ id }) => id}
      renderItem={(phrase) => (
        <PhraseOrderRow
          key={phrase.id}
          phrase={phrase}
          index={phrases.indexOf(phrase)}
          itemCount={phrases.length}
          onMove={move.runAction}
        />
      )}
      actions={
        <>
          <SaveErrorNotice error={move.error} />
          <Button label={translate('phrases.order.finish')} onPress={closeScreen} />
        </>
      }
    >
      <LoadGate status={loadStatus}>
        <AppText color="textMuted">{translate('phrases.order.introduction')}</AppText>
      </LoadGate>
    </ListScreen>
  );
}

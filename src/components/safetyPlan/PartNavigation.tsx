import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface PartNavigationProps {
  previousPartId: PlanPartId | undefined;
  nextLabel: string;
  onOpenPart(partId: PlanPartId): void;
  onNext(): void;
}

/** "Anterior" stays, disabled, on the first part, so that neither button changes position. */
export function PartNavigation({
  previousPartId,
  nextLabel,
  onOpenPart,
  onNext,
}: PartNavigationProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={translate('safetyPlan.use.previous')}
        isDisabled={!previousPartId}
        onPress={() => previousPartId && onOpenPart(previousPartId)}
      />
      <Button label={nextLabel} className="min-w-40" onPress={onNext} />
    </ButtonRow>
  );
}

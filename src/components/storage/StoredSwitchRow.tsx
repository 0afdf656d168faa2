import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { SwitchRow } from '../ui/SwitchRow';
import { SaveErrorNotice } from './SaveErrorNotice';

interface StoredSwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onSave(isOn: boolean): Promise<void>;
}

/** A row of a `RowGroup` whose change is written at once. A failed write is shown below it. */
export function StoredSwitchRow({ onSave, ...rowProps }: StoredSwitchRowProps): ReactElement {
  const save = useAction(onSave);
  return (
    <>
      <SwitchRow {...rowProps} onChange={save.runAction} />
      {save.error && (
        <View className="px-3 pb-3">
          <SaveErrorNotice error={save.error} />
        </View>
      )}
    </>
  );
}

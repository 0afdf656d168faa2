import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Notice } from '../ui/Notice';
import { SaveErrorNotice } from './SaveErrorNotice';

interface StoredCheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  /** While it is set, checking the row shows this message and writes nothing. */
  limitMessage?: string;
  onSave(isChecked: boolean): Promise<void>;
}

/**
 * Renders a checkbox that calls `onSave` on each change, with `limitMessage` or the error below it.
 */
export function StoredCheckboxRow({
  limitMessage,
  onSave,
  ...rowProps
}: StoredCheckboxRowProps): ReactElement {
  const save = useAction(onSave);
  const [refusalCount, setRefusalCount] = useState(0);
  if (refusalCount > 0 && !limitMessage) setRefusalCount(0);
  const refusal = refusalCount > 0 && limitMessage;

  function changeValue(isChecked: boolean): void {
    if (isChecked && limitMessage) setRefusalCount(refusalCount + 1);
    else void save.runAction(isChecked);
  }

  return (
    <>
      <CheckboxRow {...rowProps} onChange={changeValue} />
      {(refusal || save.error) && (
        <View className="px-3 pb-3">
          {refusal ? (
            <Notice key={refusalCount} message={refusal} />
          ) : (
            <SaveErrorNotice error={save.error} />
          )}
        </View>
      )}
    </>
  );
}

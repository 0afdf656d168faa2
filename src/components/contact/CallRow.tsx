import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useCall } from '../../hooks/useCall';
import { ListRow } from '../ui/ListRow';
import { CallFailureNotice } from './CallFailureNotice';

interface CallRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'tone' | 'title' | 'subtitle'
> {
  phone: string;
}

/** Renders a `RowGroup` row that calls `phone`, and shows a failure below it. */
export function CallRow({ phone, ...rowProps }: CallRowProps): ReactElement {
  const call = useCall(phone);
  return (
    <>
      <ListRow {...rowProps} variant="grouped" isCompact onPress={call.startCall} />
      {call.hasFailed && (
        <View className="px-3 pb-3">
          <CallFailureNotice phone={phone} />
        </View>
      )}
    </>
  );
}

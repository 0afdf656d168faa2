import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { translate } from '../../i18n/translate';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface TextListRowProps extends PropsWithChildren {
  text: string;
  /** A second text, below `text`. */
  detail?: string;
  onEdit(): void;
  onRemove(): void;
}

/** Renders an item of a `ListEditor`. With `children`, the controls move below the text. */
export function TextListRow({
  text,
  detail,
  onEdit,
  onRemove,
  children,
}: TextListRowProps): ReactElement {
  const isStacked = useAppearance().isLargeText || Boolean(children) || Boolean(detail);
  return (
    <View className={`pl-4 pr-1 ${isStacked ? 'flex-col' : 'flex-row items-center'}`}>
      <AppText className={isStacked ? 'pr-3 pt-3' : 'flex-1 py-3'}>{text}</AppText>
      {detail && (
        <AppText variant="emphasis" color="primary" className="pr-3 pt-1">
          {detail}
        </AppText>
      )}
      <View className="flex-row justify-end">
        {children}
        <IconButton icon={Pencil} label={translate('forms.list.edit', { text })} onPress={onEdit} />
        <IconButton icon={X} label={translate('forms.list.remove', { text })} onPress={onRemove} />
      </View>
    </View>
  );
}

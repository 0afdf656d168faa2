import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import { useExternalApp } from '../../hooks/useExternalApp';
import { useAppearance } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import type { FavoritePerson } from '../../schemas/favoritePerson';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

interface ContactCardProps {
  person: FavoritePerson;
  photoUri: string | null;
}

/** The number is always visible as text, because a missing SIM cannot be detected. */
export function ContactCard({ person: { name, phone }, photoUri }: ContactCardProps): ReactElement {
  const { dialer } = useServices();
  const { isLargeText } = useAppearance();
  const call = useExternalApp(() => dialer.openCall(phone));
  const number = formatPhoneNumber(phone);

  return (
    <Card className="gap-3">
      <View className="items-center gap-1">
        <View className="p-1">
          <Avatar name={name} photoUri={photoUri} size={isLargeText ? 64 : 112} />
        </View>
        <AppText role="heading" variant="title" className="text-center">
          {name}
        </AppText>
        <AppText
          selectable
          variant={isLargeText ? 'label' : 'scene'}
          color="textMuted"
          className="text-center"
        >
          {number}
        </AppText>
      </View>
      <Button
        icon={Phone}
        label={translate('favoritePerson.call')}
        accessibleName={translate('favoritePerson.callLabel', { name })}
        onPress={call.openApp}
      />
      {call.hasFailed && <Notice message={translate('favoritePerson.callFailed', { number })} />}
    </Card>
  );
}

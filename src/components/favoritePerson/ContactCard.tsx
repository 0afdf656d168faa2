import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import { useAppearance } from '../../hooks/useAppearance';
import { useCall } from '../../hooks/useCall';
import { translate } from '../../i18n/translate';
import type { FavoritePerson } from '../../schemas/favoritePerson';
import { CallFailureNotice } from '../contact/CallFailureNotice';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface ContactCardProps {
  person: FavoritePerson;
  photoUri: string | null;
}

/** The number is always visible as text, because a missing SIM cannot be detected. */
export function ContactCard({
  person: { name, phone, note },
  photoUri,
}: ContactCardProps): ReactElement {
  const { isLargeText } = useAppearance();
  const call = useCall(phone);
  const number = formatPhoneNumber(phone);

  return (
    <Card className="gap-3">
      <View className="items-center gap-1">
        <View className="p-1">
          <Avatar name={name} photoUri={photoUri} size={isLargeText ? 64 : 112} />
        </View>
        <AppText role="heading" variant="title" hasLongWords className="text-center">
          {name}
        </AppText>
        <AppText selectable variant="scene" hasLongWords color="textMuted" className="text-center">
          {number}
        </AppText>
        {note && <AppText className="text-center">{note}</AppText>}
      </View>
      <Button
        icon={Phone}
        label={translate('contact.call')}
        accessibleName={translate('contact.callLabel', { name })}
        onPress={call.startCall}
      />
      {call.hasFailed && <CallFailureNotice phone={phone} />}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { completeCompanion } from '../../domain/companion/companion';
import { getLocalDate } from '../../domain/common/dates';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { RECORD_SECTIONS, type ExportFile, type UserData } from '../../schemas/exportFile';
import { CompanionPortrait } from '../companion/artwork/CompanionPortrait';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/joinLabels';
import { RowGroup } from '../ui/RowGroup';

/** Returns a label and a value for each part of `data` that is not empty. */
function listContents(data: UserData): [label: string, value: string][] {
  const contents: [string, string | undefined][] = [
    [translate('userData.restore.nickname'), data.settings.nickname],
    [translate('userData.restore.companion'), data.companion.name],
    [translate('userData.restore.favoritePerson'), data.favoritePerson?.name],
    ...RECORD_SECTIONS.filter((section) => data[section].length > 0).map(
      (section): [string, string] => [
        translate(`userData.sections.${section}`),
        data[section].length.toLocaleString('pt-BR'),
      ],
    ),
  ];
  return contents.filter((content): content is [string, string] => Boolean(content[1]));
}

export function FileContentsCard({
  file: { data, exportedAt },
}: {
  file: ExportFile;
}): ReactElement {
  const { isLargeText } = useAppearance();
  const title = translate('userData.restore.found');
  const date = formatLongDate(getLocalDate(new Date(exportedAt)));
  useAnnouncement(title);

  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 p-4">
        {!isLargeText && (
          <CompanionPortrait appearance={completeCompanion(data.companion)} size={56} />
        )}
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {translate('userData.restore.exportedAt', { date })}
          </AppText>
        </View>
      </View>
      {listContents(data).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={joinLabels(label, value)}
          className={`px-4 py-2.5 ${isLargeText ? 'flex-col' : 'flex-row gap-4'}`}
        >
          <AppText variant="caption">{label}</AppText>
          <AppText variant="label" className={isLargeText ? 'text-left' : 'flex-1 text-right'}>
            {value}
          </AppText>
        </View>
      ))}
      {RECORD_SECTIONS.every((section) => data[section].length === 0) && (
        <AppText variant="caption" color="textMuted" className="px-4 py-3">
          {translate('userData.restore.noRecords')}
        </AppText>
      )}
    </RowGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listChosenNotes } from '../../domain/report/report';
import { getAboutMeContent } from '../../i18n/formatAboutMe';
import { translate } from '../../i18n/translate';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { TextLink } from '../ui/TextLink';
import { ReportSwitch } from './ReportSwitch';
import type { Report } from './useReport';

/** Lists the report parts that are off by default, with links to their editors. */
export function OptionalParts({ data, options }: Report): ReactElement {
  const navigation = useNavigation();
  const hasAboutMe = getAboutMeContent(data.aboutMe) !== null;

  return (
    <RowGroup>
      <View>
        <ReportSwitch
          name="agenda"
          subtitle={translate('report.agenda.detail', { count: data.agenda.length })}
        />
        <TextLink
          icon={Pencil}
          label={translate('report.agenda.edit')}
          onPress={() => navigation.navigate('Agenda')}
          className="px-4"
        />
      </View>
      <View>
        <ReportSwitch
          name="aboutMe"
          subtitle={translate(hasAboutMe ? 'report.aboutMeDetail' : 'report.aboutMeEmpty')}
        />
        <TextLink
          icon={Pencil}
          label={translate('aboutMe.card.edit')}
          onPress={() => navigation.navigate('AboutMe')}
          className="px-4"
        />
      </View>
      <ReportSwitch
        name="review"
        subtitle={translate('report.reviewDetail', { count: data.reviewIds.length })}
      />
      <ReportSwitch
        name="patterns"
        subtitle={
          options.patterns
            ? translate('report.patternCount', { count: data.patterns.length })
            : translate('report.patternsDetail')
        }
      />
      <ListRow
        variant="grouped"
        title={translate('report.sections.notes')}
        subtitle={translate('report.notes.detail', {
          count: listChosenNotes(data, options).length,
        })}
        onPress={() => navigation.navigate('ReportNotes')}
      />
    </RowGroup>
  );
}

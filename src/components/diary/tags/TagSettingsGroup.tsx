import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { TagGroup } from '../../../constants/diaryTags';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { translate } from '../../../i18n/translate';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { TextLink } from '../../ui/TextLink';
import { TagNameForm } from './TagNameForm';
import { TagSettingsRow } from './TagSettingsRow';

/** Lists the tags of `group`: the user's tags, newest first, then the built-in ones. */
export function TagSettingsGroup({ group }: { group: TagGroup }): ReactElement {
  const tags = useDiaryTagStore((state) => state.tags).filter((tag) => tag.group === group);
  const ownTags = tags.filter(({ name }) => name !== null).reverse();
  const [isCreating, setIsCreating] = useState(false);
  const title = translate(`diary.tags.groups.${group}`);
  const createLabel = translate('diary.tags.create');
  return (
    <>
      <SectionHeading title={title} />
      {isCreating ? (
        <TagNameForm group={group} onClose={() => setIsCreating(false)} />
      ) : (
        <TextLink
          icon={Plus}
          label={createLabel}
          accessibleName={`${createLabel}: ${title}`}
          onPress={() => setIsCreating(true)}
          className="-my-2"
        />
      )}
      <RowGroup>
        {[...ownTags, ...tags.filter(({ name }) => name === null)].map((tag) => (
          <TagSettingsRow key={tag.id} tag={tag} />
        ))}
      </RowGroup>
    </>
  );
}

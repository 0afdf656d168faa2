import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TagIcon from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';

import { findTags, toggleTagId } from '../../../domain/diary/tags';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { getListedTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import { Chip, ChipGroup } from '../../ui/Chip';
import { getTagIcon } from './tagIcons';

interface TagFilterProps {
  selectedIds: readonly string[];
  onChange(tagIds: string[]): void;
}

/** Shows the selected tags. Its full list closes after a choice, so that the results are in view. */
export function TagFilter({ selectedIds, onChange }: TagFilterProps): ReactElement {
  const tags = useDiaryTagStore((state) => state.tags);
  const [isOpen, setIsOpen] = useState(false);

  function toggleTag(tagId: string): void {
    setIsOpen(false);
    onChange(toggleTagId(selectedIds, tagId));
  }

  return (
    <ChipGroup label={translate('diary.tags.title')}>
      <Chip
        icon={isOpen ? ChevronUp : TagIcon}
        label={translate(isOpen ? 'diary.search.closeFilter' : 'diary.search.filter')}
        onPress={() => setIsOpen(!isOpen)}
      />
      {(isOpen ? tags : findTags(tags, selectedIds)).map((tag) => (
        <Chip
          key={tag.id}
          icon={getTagIcon(tag.id)}
          label={getListedTagName(tag)}
          isSelected={selectedIds.includes(tag.id)}
          onPress={() => toggleTag(tag.id)}
        />
      ))}
    </ChipGroup>
  );
}

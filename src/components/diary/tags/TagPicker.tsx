import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import type { TagGroup } from '../../../constants/diaryTags';
import { toggleTagId } from '../../../domain/diary/tags';
import { useDiaryTagStore } from '../../../hooks/useStores';
import { getTagName } from '../../../i18n/formatDiary';
import { translate } from '../../../i18n/translate';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SectionHeading } from '../../ui/SectionHeading';
import { getTagIcon } from './tagIcons';
import { TagNameForm } from './TagNameForm';

/** The number of built-in tags that are shown before "Ver todas". */
const COLLAPSED_COUNTS: Record<TagGroup, number> = { event: 8, body: 4 };

interface TagPickerProps {
  group: TagGroup;
  selectedIds: readonly string[];
  onChange(tagIds: string[]): void;
}

/** The tags of one group. A selected tag is always shown, even if the user has hidden it since. */
export function TagPicker({ group, selectedIds, onChange }: TagPickerProps): ReactElement {
  const groupTags = useDiaryTagStore((state) => state.tags).filter((tag) => tag.group === group);
  const [initialIds] = useState(selectedIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const title = translate(`diary.tags.groups.${group}`);
  const showAllLabel = translate('diary.tags.showAll');

  const availableTags = groupTags.filter(
    ({ id, isHidden }) => !isHidden || initialIds.includes(id) || selectedIds.includes(id),
  );
  const shownTags = availableTags.filter(
    ({ id, name }, index) =>
      isExpanded ||
      index < COLLAPSED_COUNTS[group] ||
      name !== null ||
      initialIds.includes(id) ||
      selectedIds.includes(id),
  );

  function closeForm(tagId?: string): void {
    setIsCreating(false);
    if (tagId && !selectedIds.includes(tagId)) onChange([...selectedIds, tagId]);
  }

  return (
    <>
      <SectionHeading title={title} />
      <ChipGroup label={title} onAddOther={isCreating ? undefined : () => setIsCreating(true)}>
        {shownTags.map((tag) => (
          <Chip
            key={tag.id}
            icon={getTagIcon(tag.id)}
            label={getTagName(tag)}
            isSelected={selectedIds.includes(tag.id)}
            onPress={() => onChange(toggleTagId(selectedIds, tag.id))}
          />
        ))}
        {shownTags.length < availableTags.length && (
          <Chip
            icon={ChevronDown}
            label={showAllLabel}
            accessibleName={`${showAllLabel}: ${title}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {isCreating && <TagNameForm group={group} onClose={closeForm} />}
    </>
  );
}

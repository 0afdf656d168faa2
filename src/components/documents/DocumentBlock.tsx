import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Block, ProfileRow, TableRow } from '../../documents/documentModel';
import { MoodPlots } from '../diary/charts/MoodChart';
import { AppText } from '../ui/AppText';

const PARAGRAPH_STYLES = {
  regular: { variant: 'body', color: 'text' },
  strong: { variant: 'emphasis', color: 'text' },
  muted: { variant: 'caption', color: 'textMuted' },
  flag: { variant: 'emphasis', color: 'crisis' },
} as const;

function BulletList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <View className="gap-1">
      {items.map((item, index) => (
        <View key={index} className="flex-row gap-2">
          <AppText aria-hidden color="textMuted">
            •
          </AppText>
          <AppText hasLongWords className="flex-1">
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Renders a table row as lines of text, because five columns do not fit the window's width. */
function StackedRow({ cells, flag }: TableRow): ReactElement {
  return (
    <View className="border-t border-border py-2">
      <AppText variant="label">{cells.slice(0, 2).join(' · ')}</AppText>
      <AppText hasLongWords>{cells.slice(2).join(' · ')}</AppText>
      {flag !== '' && <AppText {...PARAGRAPH_STYLES.flag}>{flag}</AppText>}
    </View>
  );
}

function ProfileSection({ label, items, style }: ProfileRow): ReactElement {
  const isCritical = style === 'critical';
  return (
    <View className="gap-1 border-t border-border pt-2">
      <AppText role="heading" variant="label" color={isCritical ? 'crisis' : 'primary'}>
        {label}
      </AppText>
      {style === 'statements' ? (
        <BulletList items={items} />
      ) : (
        <AppText {...PARAGRAPH_STYLES[isCritical ? 'flag' : 'regular']}>{items.join('\n')}</AppText>
      )}
    </View>
  );
}

/** Renders on screen the same `block` that `renderDocumentHtml` prints. */
export function DocumentBlock({ block }: { block: Block }): ReactElement {
  switch (block.type) {
    case 'heading':
    case 'subheading':
      return (
        <AppText
          hasLongWords
          role="heading"
          variant={block.type === 'heading' ? 'heading' : 'label'}
          className="mt-2"
        >
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <AppText {...PARAGRAPH_STYLES[block.style ?? 'regular']}>{block.text}</AppText>;
    case 'alert':
      return (
        <View className="gap-1 rounded-button bg-crisisTint p-3">
          <AppText {...PARAGRAPH_STYLES.flag}>{block.title}</AppText>
          <AppText variant="caption">{block.text}</AppText>
        </View>
      );
    case 'list':
      return <BulletList items={block.items} />;
    case 'lines':
      return (
        <View className="border-l-2 border-border pl-3">
          <AppText>{block.items.join('\n')}</AppText>
        </View>
      );
    case 'table':
      return (
        <View>
          {block.items.map((row, index) => (
            <StackedRow key={index} {...row} />
          ))}
        </View>
      );
    case 'moodChart':
      return <MoodPlots history={block.history} />;
    case 'profile':
      return (
        <View className="gap-2">
          <AppText hasLongWords variant="scene">
            {block.lead}
          </AppText>
          {block.rows.map((row) => (
            <ProfileSection key={row.label} {...row} />
          ))}
        </View>
      );
  }
}

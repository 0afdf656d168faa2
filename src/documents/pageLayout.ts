import type { Block, ProfileRow } from './documentModel';
import { BODY_WIDTH } from './page';
import { estimateLineCount } from './textMetrics';

// All sizes are CSS pixels of an A4 page in WebKit, whose page is smaller than Android's. They
// follow the rules in page.ts and blockStyles.ts.

/** The height between the header with two fields and the longest footer. */
const BODY_HEIGHT = 820;
const FONT_SIZE = 13;
const LINE_HEIGHT = 18;
const TEXT_GAP = 4;
const LIST_INDENT = 18;
const TABLE_ROW_HEIGHT = 25;
/** A list or table is not split within its first items, so that a short one stays on one page. */
const UNSPLIT_ITEM_COUNT = 4;
const FIXED_HEIGHTS = { heading: 44, subheading: 30, moodChart: 218, table: 33, alertFrame: 31 };

/** The height between the header without fields and a footer of one line. */
const PROFILE_HEIGHT = 900;
export const PROFILE_LABEL_WIDTH = 150;
const PROFILE_ROW_PADDING = 11;
const PROFILE_LEAD_HEIGHT = 44;
const PROFILE_FONT_SIZES = [17, 16, 15, 14, 13, 12, 11];
const PROFILE_MIN_FONT_SIZE = 10;
export const PROFILE_LINE_HEIGHT_RATIO = 1.3;
/** Bold text is at most this much wider than regular text. */
const BOLD_WIDTH_RATIO = 1.1;

function estimateTextHeight(text: string, width = BODY_WIDTH): number {
  return estimateLineCount(text, width / FONT_SIZE) * LINE_HEIGHT + TEXT_GAP;
}

/** Returns the height that each part of `block` repeats, and the heights at which it can be split. */
function measureBlock(block: Block): { baseHeight: number; itemHeights: number[] } {
  switch (block.type) {
    case 'list':
    case 'lines': {
      const width = BODY_WIDTH - LIST_INDENT;
      const itemHeights = block.items.map((item) => estimateTextHeight(item, width));
      return { baseHeight: TEXT_GAP, itemHeights };
    }
    case 'table':
      return {
        baseHeight: FIXED_HEIGHTS.table,
        itemHeights: block.items.map(() => TABLE_ROW_HEIGHT),
      };
    case 'paragraph':
      return { baseHeight: estimateTextHeight(block.text), itemHeights: [] };
    case 'alert': {
      const textHeight = estimateTextHeight(block.text, BODY_WIDTH - 2 * LIST_INDENT);
      return { baseHeight: FIXED_HEIGHTS.alertFrame + LINE_HEIGHT + textHeight, itemHeights: [] };
    }
    case 'profile':
      return { baseHeight: BODY_HEIGHT, itemHeights: [] };
    default:
      return { baseHeight: FIXED_HEIGHTS[block.type], itemHeights: [] };
  }
}

function sumHeights(heights: readonly number[]): number {
  return heights.reduce((sum, height) => sum + height, 0);
}

/** Returns the height that must be free for `blocks[index]` to start on the current page. */
function getStartHeight(blocks: readonly Block[], index: number): number {
  const block = blocks[index];
  if (!block) return 0;
  const { baseHeight, itemHeights } = measureBlock(block);
  const isKeptWithNext =
    block.type === 'heading' ||
    block.type === 'subheading' ||
    blocks[index + 1]?.type === 'moodChart';
  const nextHeight = isKeptWithNext ? getStartHeight(blocks, index + 1) : 0;
  const keptCount = block.type === 'lines' ? 1 : UNSPLIT_ITEM_COUNT;
  return baseHeight + sumHeights(itemHeights.slice(0, keptCount)) + nextHeight;
}

function sliceItems<Split extends { items: readonly unknown[] }>(
  block: Split,
  startIndex: number,
  endIndex?: number,
): Split {
  return { ...block, items: block.items.slice(startIndex, endIndex) };
}

/** Distributes `blocks` over A4 pages. It returns at least one page. */
export function paginateBlocks(blocks: readonly Block[]): Block[][] {
  const fullPages: Block[][] = [];
  let page: Block[] = [];
  let freeHeight = BODY_HEIGHT;

  function startPage(): void {
    fullPages.push(page);
    page = [];
    freeHeight = BODY_HEIGHT;
  }

  blocks.forEach((block, blockIndex) => {
    if (page.length > 0 && getStartHeight(blocks, blockIndex) > freeHeight) startPage();
    const { baseHeight, itemHeights } = measureBlock(block);
    freeHeight -= baseHeight;
    if (!('items' in block)) {
      page.push(block);
      return;
    }
    let startIndex = 0;
    itemHeights.forEach((itemHeight, itemIndex) => {
      if (itemHeight > freeHeight && itemIndex > startIndex) {
        page.push(sliceItems(block, startIndex, itemIndex));
        startPage();
        freeHeight -= baseHeight;
        startIndex = itemIndex;
      }
      freeHeight -= itemHeight;
    });
    page.push(sliceItems(block, startIndex));
  });
  return [...fullPages, page];
}

function estimateProfileRowHeight({ label, items, style }: ProfileRow, fontSize: number): number {
  const columnEms = (BODY_WIDTH - PROFILE_LABEL_WIDTH - LIST_INDENT) / fontSize;
  const itemEms = style === 'critical' ? columnEms / BOLD_WIDTH_RATIO : columnEms;
  const labelEms = (PROFILE_LABEL_WIDTH - LIST_INDENT) / fontSize / BOLD_WIDTH_RATIO;
  const lineCount = Math.max(
    estimateLineCount(label, labelEms),
    items.reduce((count, item) => count + estimateLineCount(item, itemEms), 0),
  );
  return lineCount * fontSize * PROFILE_LINE_HEIGHT_RATIO + PROFILE_ROW_PADDING;
}

/** Returns the largest font size at which `rows` fit one page. */
export function getProfileFontSize(rows: readonly ProfileRow[]): number {
  const fittingSize = PROFILE_FONT_SIZES.find(
    (fontSize) =>
      sumHeights(rows.map((row) => estimateProfileRowHeight(row, fontSize))) <=
      PROFILE_HEIGHT - PROFILE_LEAD_HEIGHT,
  );
  return fittingSize ?? PROFILE_MIN_FONT_SIZE;
}

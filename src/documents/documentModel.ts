import type { MoodHistory } from '../domain/diary/moodHistory';

export interface LabeledValue {
  label: string;
  value: string;
}

export interface TableRow {
  cells: readonly string[];
  /** The emphasized last cell, or an empty string. */
  flag: string;
}

export interface ProfileRow {
  label: string;
  items: readonly string[];
  /** `statements` has bullets, and `critical` is emphasized. */
  style: 'statements' | 'plain' | 'critical';
}

/** A block with `items` can continue on the next page. Every string is plain text. */
export type Block =
  | { type: 'heading' | 'subheading'; text: string }
  | { type: 'paragraph'; text: string; style?: 'strong' | 'muted' | 'flag' }
  | { type: 'alert'; title: string; text: string }
  | { type: 'list' | 'lines'; items: readonly string[] }
  | { type: 'table'; headings: readonly string[]; items: readonly TableRow[] }
  | { type: 'moodChart'; history: MoodHistory }
  | { type: 'profile'; lead: string; rows: readonly ProfileRow[] };

export interface DocumentPage {
  title: string;
  /** An empty `value` prints as a line to fill in by hand. */
  fields: readonly LabeledValue[];
  blocks: readonly Block[];
  footer: readonly string[];
}

/**
 * Holds the content of a PDF. `renderDocumentHtml` and `DocumentPreview` both render it unchanged.
 */
export interface DocumentModel {
  title: string;
  fileName: string;
  pages: readonly DocumentPage[];
}

import { BLOCK_CSS } from './blockStyles';
import type { Block, DocumentModel, DocumentPage, ProfileRow, TableRow } from './documentModel';
import { escapeHtml } from './markup';
import { buildDocument } from './page';
import { getProfileFontSize } from './pageLayout';
import { renderMoodChart } from './renderMoodChart';

const BLANK_LINE = '_'.repeat(48);

/** Every text of a document passes through here, so none is ever parsed as markup. */
function renderElement(tag: string, text: string, className?: string): string {
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tag}>`;
}

function renderElements(tag: string, texts: readonly string[]): string {
  return texts.map((text) => renderElement(tag, text)).join('');
}

function renderTableRow({ cells, flag }: TableRow): string {
  return `<tr>${renderElements('td', cells)}${renderElement('td', flag, 'flag')}</tr>`;
}

function renderProfileRow({ label, items, style }: ProfileRow): string {
  return `<tr class="${style}">${renderElement('th', label)}<td><ul>${renderElements('li', items)}</ul></td></tr>`;
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case 'heading':
      return renderElement('h2', block.text);
    case 'subheading':
      return renderElement('h3', block.text);
    case 'paragraph':
      return renderElement('p', block.text, block.style);
    case 'alert':
      return `<p class="alert">${renderElement('span', block.title, 'flag')}<br>${escapeHtml(block.text)}</p>`;
    case 'list':
      return `<ul>${renderElements('li', block.items)}</ul>`;
    case 'lines':
      return `<div class="lines">${renderElements('p', block.items)}</div>`;
    case 'table':
      return `<table><tr>${renderElements('th', block.headings)}</tr>${block.items.map(renderTableRow).join('')}</table>`;
    case 'moodChart':
      return renderMoodChart(block.history);
    case 'profile':
      return `${renderElement('p', block.lead, 'lead')}<table class="profile" style="font-size:${getProfileFontSize(block.rows)}px">${block.rows.map(renderProfileRow).join('')}</table>`;
  }
}

function renderPage({ title, fields, blocks, footer }: DocumentPage): string {
  const fieldLines = fields.map(
    ({ label, value }) =>
      `<p>${renderElement('strong', `${label}:`)} ${escapeHtml(value || BLANK_LINE)}</p>`,
  );
  return [
    `<header>${renderElement('h1', title)}${fieldLines.join('')}</header>`,
    ...blocks.map(renderBlock),
    `<footer>${renderElements('p', footer)}</footer>`,
  ].join('\n');
}

/** Returns the HTML that `Files.sharePdf` prints. */
export function renderDocumentHtml({ title, pages }: DocumentModel): string {
  return buildDocument({ title, css: BLOCK_CSS, pages: pages.map(renderPage) });
}

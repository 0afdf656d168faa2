import { designTokens } from '../constants/designTokens';
import { escapeHtml } from './markup';

/** The width inside the padding of an A4 page in WebKit, in CSS pixels. Android's page is wider. */
export const BODY_WIDTH = 648;

export const PRINT_COLORS = designTokens.light;

const { text, textMuted, primary } = PRINT_COLORS;

/**
 * iOS ignores `@page` margins, so each page is a padded `section` with an explicit break. Nothing
 * depends on a background colour, which printers may drop. Line heights are fixed, so a count of
 * lines gives the same height with any system font.
 */
const PAGE_CSS = `
@page{margin:0}
body{margin:0;color:${text};font:13px/18px Roboto,Helvetica,Arial,sans-serif;-webkit-text-size-adjust:100%}
section{padding:44px 48px 0}
section+section{page-break-before:always}
header{padding-bottom:10px;border-bottom:2px solid ${primary}}
h1{margin:0 0 4px;font-size:24px;line-height:30px;color:${primary}}
h2{margin:18px 0 4px;font-size:16px;line-height:22px}
p{margin:4px 0}
footer{margin-top:16px;font-size:11px;line-height:15px}
footer,.muted{color:${textMuted}}`;

interface DocumentParts {
  /** Plain text. */
  title: string;
  /** Rules that follow the shared ones. */
  css: string;
  /** The HTML of each A4 page. */
  pages: readonly string[];
}

/** Returns a self-contained document for `Files.sharePdf`. It loads no resource. */
export function buildDocument({ title, css, pages }: DocumentParts): string {
  return `<!DOCTYPE html>
<html lang="pt-BR"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title><style>${PAGE_CSS}${css}</style></head>
<body>${pages.map((page) => `<section>\n${page}</section>`).join('')}</body></html>`;
}

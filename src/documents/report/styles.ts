import { designTokens } from '../../constants/designTokens';

export const PRINT_COLORS = designTokens.light;

const { text, textMuted, primary, border, outline, crisis } = PRINT_COLORS;

/**
 * iOS ignores `@page` margins, so each page is a padded block with an explicit break. Nothing
 * depends on a background colour, which printers may drop. Line heights are fixed, so the row
 * counts of `layOutResults` hold with any system font.
 */
export const REPORT_CSS = `
@page{margin:0}
body{margin:0;color:${text};font:13px/18px Roboto,Helvetica,Arial,sans-serif;-webkit-text-size-adjust:100%}
section{padding:44px 48px 0}
section+section{page-break-before:always}
header{padding-bottom:10px;border-bottom:2px solid ${primary}}
h1{margin:0 0 4px;font-size:24px;line-height:30px;color:${primary}}
h2{margin:18px 0 4px;font-size:16px;line-height:22px}
p{margin:4px 0}
svg{vertical-align:middle}
table{width:100%;margin-top:8px;border-collapse:collapse}
th,td{padding:3px 12px 3px 0;text-align:left;white-space:nowrap;border-bottom:1px solid ${border}}
th{border-color:${outline}}
footer{margin-top:16px;font-size:11px;line-height:15px}
footer,.muted{color:${textMuted}}
.chart{display:block;width:100%;max-width:648px;margin:6px auto}
.flag{color:${crisis};font-weight:bold}
.alert{margin:8px 0;padding:6px 10px;border:1.5px solid ${crisis};border-radius:8px}`;

import { PRINT_COLORS } from './page';
import { PROFILE_LABEL_WIDTH, PROFILE_LINE_HEIGHT_RATIO } from './pageLayout';

const { border, outline, crisis, primary } = PRINT_COLORS;

/** The rules for the blocks of a `DocumentModel`. pageLayout.ts depends on their sizes. */
export const BLOCK_CSS = `
body{overflow-wrap:anywhere}
h3{margin:8px 0 4px;font-size:13px;line-height:18px}
ul{margin:4px 0;padding-left:18px}
li{margin:4px 0}
table{width:100%;margin-top:8px;border-collapse:collapse}
th,td{padding:3px 12px 3px 0;text-align:left;white-space:nowrap;border-bottom:1px solid ${border}}
th{border-color:${outline}}
.chart{display:block;width:100%;max-width:648px;margin:6px auto}
.strong{font-weight:bold}
.flag,.critical{color:${crisis};font-weight:bold}
.alert{margin:8px 0;padding:6px 10px;border:1.5px solid ${crisis};border-radius:8px}
.lines{padding-left:12px;border-left:2px solid ${border}}
.lead{margin:12px 0 8px;font-size:18px;line-height:24px;font-weight:bold}
.profile{margin:0;table-layout:fixed;line-height:${PROFILE_LINE_HEIGHT_RATIO}}
.profile th,.profile td{padding:5px 0;white-space:normal;vertical-align:top;border-color:${border}}
.profile th{box-sizing:border-box;width:${PROFILE_LABEL_WIDTH}px;padding-right:18px;color:${primary}}
.profile .critical th{color:${crisis}}
.profile ul,.profile li{margin:0}
.plain ul,.critical ul{list-style:none}`;

import { PRINT_COLORS } from '../page';

const { border, outline, crisis } = PRINT_COLORS;

export const REPORT_CSS = `
svg{vertical-align:middle}
table{width:100%;margin-top:8px;border-collapse:collapse}
th,td{padding:3px 12px 3px 0;text-align:left;white-space:nowrap;border-bottom:1px solid ${border}}
th{border-color:${outline}}
.chart{display:block;width:100%;max-width:648px;margin:6px auto}
.flag{color:${crisis};font-weight:bold}
.alert{margin:8px 0;padding:6px 10px;border:1.5px solid ${crisis};border-radius:8px}`;

import {
  getStepNumber,
  listShownParts,
  type PlanContent,
} from '../../domain/safetyPlan/safetyPlan';
import { formatContact, getPartTitle, listGeneralItems } from '../../i18n/formatSafetyPlan';
import { translate } from '../../i18n/translate';
import type { PlanPartId } from '../../schemas/safetyPlan';
import { escapeHtml, translateToHtml } from '../markup';
import { buildDocument, PRINT_COLORS } from '../page';
import { BULLET_WIDTH, fitFontSize, LINE_HEIGHT_RATIO, TITLE_WIDTH } from './fitFontSize';

const { border, crisis, primary } = PRINT_COLORS;

const PLAN_CSS = `
.lines{margin:8px 0 2px;color:${crisis};font-weight:bold}
article{display:flex;padding:${LINE_HEIGHT_RATIO / 2}em 0;line-height:${LINE_HEIGHT_RATIO};border-bottom:1px solid ${border}}
article h2{display:flex;flex:none;width:${TITLE_WIDTH}em;margin:0;font-size:1em;line-height:inherit;color:${primary}}
article h2 span{flex:none;width:1.3em}
ul{flex:1;min-width:0;margin:0;padding-left:${BULLET_WIDTH}em;overflow-wrap:anywhere}
footer{margin-top:10px}`;

function listPartTexts(content: PlanContent, partId: PlanPartId): string[] {
  const generalItems = listGeneralItems(content, partId);
  if (generalItems.length > 0) {
    return [translate('safetyPlan.pdf.generalIdeas', { ideas: generalItems.join('; ') })];
  }
  const texts = [
    ...content.contacts.filter(({ stepId }) => stepId === partId).map(formatContact),
    ...content.plan[partId],
  ];
  return texts.length > 0 ? texts : [translate('crisis.inPerson.alwaysOpen')];
}

function buildPart(partId: PlanPartId, texts: string[]): string {
  const items = texts.map((text) => `<li>${escapeHtml(text)}</li>`).join('');
  const title = escapeHtml(getPartTitle(partId));
  return `<article><h2><span>${getStepNumber(partId) ?? ''}</span>${title}</h2><ul>${items}</ul></article>`;
}

/** Returns the plan as one A4 page. Its text gets smaller as the plan gets longer. */
export function buildSafetyPlanHtml(content: PlanContent): string {
  const parts = listShownParts(content.plan).map((partId) => ({
    partId,
    texts: listPartTexts(content, partId),
  }));
  const fontSize = fitFontSize(parts.map(({ texts }) => texts));
  const page = `<header><h1>${translateToHtml('safetyPlan.title')}</h1>
<p>${translateToHtml('safetyPlan.pdf.instruction')}</p>
<p class="lines">${translateToHtml('safetyPlan.pdf.lines')}</p></header>
<main style="font-size:${fontSize}px">${parts.map(({ partId, texts }) => buildPart(partId, texts)).join('')}</main>
<footer>${translateToHtml('safetyPlan.credit')}<br>${translateToHtml('safetyPlan.pdf.origin')}</footer>`;
  return buildDocument({ title: translate('safetyPlan.title'), css: PLAN_CSS, pages: [page] });
}

import type { SituationOption } from '../../schemas/content';
import type { BlankValues, Conversation, Exchange, Script } from '../../schemas/conversation';
import type { ConversationTemplate } from '../../schemas/conversationTemplate';
import { getResponseWords } from '../practice/phrases';
import { fillBlanks } from './blanks';

export const EMPTY_SCRIPT: Script = {
  openingLines: [],
  details: [],
  exchanges: [],
  closingLines: [],
  message: null,
};

export type Turn =
  { type: 'opening' | 'closing'; lines: string[] } | ({ type: 'exchange' } & Exchange);

export function createTemplateScript(template: ConversationTemplate, values: BlankValues): Script {
  const fillPattern = (pattern: string): string => fillBlanks(pattern, values);
  return {
    openingLines: [fillPattern(template.opening)],
    details: template.details.map(fillPattern),
    exchanges: template.exchanges.map(({ prompt, reply }) => ({
      prompt,
      reply: fillPattern(reply),
    })),
    closingLines: [fillPattern(template.closing)],
    message: fillPattern(template.message),
  };
}

export function createResponseScript({ text, followUp }: SituationOption): Script {
  return {
    ...EMPTY_SCRIPT,
    openingLines: [...new Set(getResponseWords(text).parts)],
    exchanges: followUp ? [followUp] : [],
  };
}

/** Applies `values` to the lines that still have the wording of `template`. Rewritten lines stay. */
export function refillScript(
  conversation: Conversation,
  template: ConversationTemplate,
  values: BlankValues,
): Script {
  const { opening, details, exchanges, closing, message } = template;
  const patterns = [opening, ...details, ...exchanges.map(({ reply }) => reply), closing, message];
  const patternsByText = new Map(
    patterns.map((pattern) => [fillBlanks(pattern, conversation.blankValues), pattern]),
  );

  function refillText(text: string): string {
    const pattern = patternsByText.get(text);
    return pattern ? fillBlanks(pattern, values) : text;
  }
  const refillLines = (lines: string[]): string[] => [...new Set(lines.map(refillText))];

  return {
    openingLines: refillLines(conversation.openingLines),
    details: refillLines(conversation.details),
    exchanges: conversation.exchanges.map(({ prompt, reply }) => ({
      prompt,
      reply: refillText(reply),
    })),
    closingLines: refillLines(conversation.closingLines),
    message: conversation.message && refillText(conversation.message),
  };
}

export function getMessageText({ message, openingLines }: Script): string {
  return message ?? openingLines.join('\n');
}

/** Returns every text of `script`, for search and for the restore review. */
export function getScriptTexts(script: Script): string[] {
  return [
    ...script.openingLines,
    ...script.details,
    ...script.exchanges.flatMap(({ prompt, reply }) => [prompt, reply]),
    ...script.closingLines,
    ...(script.message ? [script.message] : []),
  ];
}

/** Returns the steps of a rehearsal, without the empty parts of the script. */
export function getTurns({ openingLines, exchanges, closingLines }: Script): Turn[] {
  const turns: Turn[] = [
    { type: 'opening', lines: openingLines },
    ...exchanges.map((exchange) => ({ type: 'exchange' as const, ...exchange })),
    { type: 'closing', lines: closingLines },
  ];
  return turns.filter((turn) => turn.type === 'exchange' || turn.lines.length > 0);
}

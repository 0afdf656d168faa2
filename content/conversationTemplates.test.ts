import { BLANK_MAX_LENGTH } from '../src/constants/conversationLimits';
import { getConversationTemplates } from '../src/content/bundledContent';
import { createInitialConversation } from '../src/content/conversationContent';
import { createTemplateScript, getScriptTexts } from '../src/domain/conversations/script';
import { detectCrisisText } from '../src/domain/crisis/crisisText';
import { conversationSchema } from '../src/schemas/conversation';
import { CONVERSATION_AREAS } from '../src/schemas/conversationTemplate';

/** Matches markup, stray spaces and punctuation, and a preposition that lost its complement. */
const DEFECT_PATTERN =
  /[[\]{}|]|^\s|\s$|\s\s|\s[.,?:]|[.,?:][.,?:]|:$|\s(a|até|com|de|desde|em|para|por|sobre)[.,?]/;
const LOWER_CASE_SENTENCE_PATTERN = /(^|[.?] )\p{Ll}/u;

const templates = getConversationTemplates();

/** Returns every combination of filled and empty blanks, with the example as the value. */
function listValueCombinations({ blanks }) {
  return blanks.reduce(
    (combinations, { name, example = 'Nome' }) =>
      combinations.flatMap((values) => [values, { ...values, [name]: example }]),
    [{}],
  );
}

function countWords(text) {
  return text.split(' ').length;
}

it('has at least 36 templates', () => {
  expect(templates.length).toBeGreaterThanOrEqual(36);
});

it.each(CONVERSATION_AREAS)('has at least 6 templates for the area %s', (expectedArea) => {
  expect(templates.filter(({ area }) => area === expectedArea).length).toBeGreaterThanOrEqual(6);
});

it('covers the conversations that the situations lack', () => {
  expect(templates.map(({ id }) => id)).toEqual(
    expect.arrayContaining([
      'health-book-appointment',
      'health-reschedule-appointment',
      'health-cancel-appointment',
      'health-video-consultation',
      'work-written-instructions',
      'work-remote-days',
      'work-being-interrupted',
      'relationships-in-laws-visits',
      'relationships-child-meltdown',
    ]),
  );
});

it.each(['id', 'title', 'overview', 'opening', 'closing', 'message'])('repeats no %s', (field) => {
  expect(new Set(templates.map((template) => template[field])).size).toBe(templates.length);
});

it('repeats no reply', () => {
  const replies = templates.flatMap(({ exchanges }) => exchanges.map(({ reply }) => reply));

  expect(new Set(replies).size).toBe(replies.length);
});

describe.each(templates)('$id', (template) => {
  it('has a title of at most 45 characters and an overview of 15 to 50 words', () => {
    expect(template.title.length).toBeLessThanOrEqual(45);
    expect(countWords(template.overview)).toBeGreaterThanOrEqual(15);
    expect(countWords(template.overview)).toBeLessThanOrEqual(50);
  });

  it('keeps each prompt and reply within 25 words', () => {
    const lines = createTemplateScript(template, {}).exchanges.flatMap(Object.values);

    expect(lines.filter((line) => countWords(line) > 25)).toEqual([]);
  });

  it('uses exactly the blanks that it declares', () => {
    const usedNames = JSON.stringify(template).match(/(?<=\{)[a-z]+(?=\})/g);

    expect([...new Set(usedNames)].sort()).toEqual(template.blanks.map(({ name }) => name).sort());
  });

  it('has well-formed sentences for every combination of empty blanks', () => {
    const texts = listValueCombinations(template).flatMap((values) =>
      getScriptTexts(createTemplateScript(template, values)),
    );

    expect(
      texts.filter((text) => DEFECT_PATTERN.test(text) || LOWER_CASE_SENTENCE_PATTERN.test(text)),
    ).toEqual([]);
  });

  it('fits the stored limits with every blank at its maximum length', () => {
    const blankValues = Object.fromEntries(
      template.blanks.map(({ name }) => [name, 'x'.repeat(BLANK_MAX_LENGTH)]),
    );
    const conversation = {
      ...createInitialConversation({ templateId: template.id }),
      ...createTemplateScript(template, blankValues),
      blankValues,
    };

    expect(conversationSchema.safeParse(conversation).error).toBeUndefined();
  });

  it('has no line that opens Crisis when the user rewrites it', () => {
    const texts = getScriptTexts(createTemplateScript(template, {}));

    expect(texts.filter((text) => detectCrisisText(text) === 'statement')).toEqual([]);
  });
});

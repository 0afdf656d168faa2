import { defineTextDraft } from '../../hooks/useTextForm';

/** The rewritten text of a phrase. Its draft id is the phrase's id. */
export const PHRASE_DRAFT = defineTextDraft();

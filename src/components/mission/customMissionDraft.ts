import { defineTextDraft } from '../../hooks/useTextForm';

/** The form edits this draft, and undoing a completed custom mission refills it. */
export const CUSTOM_MISSION_DRAFT = defineTextDraft();

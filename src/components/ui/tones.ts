/** A colour token that has a tint to go behind it. */
export type Tone = 'primary' | 'accent' | 'crisis';

export const TINT_CLASSES: Record<Tone, string> = {
  primary: 'bg-primaryTint',
  accent: 'bg-accentTint',
  crisis: 'bg-crisisTint',
};

export const breathing = {
  title: 'Respirar',
  instruction: 'Inspire por 4 segundos e solte o ar por 6 segundos.',
  phase: { inhale: 'Inspire', exhale: 'Solte o ar' },
  stop: 'Parar',
};

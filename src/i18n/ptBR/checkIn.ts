export const checkIn = {
  title: 'Como você está agora?',
  mood: {
    name: 'Humor',
    values: { 1: 'muito ruim', 2: 'ruim', 3: 'mais ou menos', 4: 'bom', 5: 'muito bom' },
    missing: 'Para salvar, escolha também o humor.',
  },
  energy: {
    name: 'Energia',
    values: { 1: 'muito baixa', 2: 'baixa', 3: 'média', 4: 'alta', 5: 'muito alta' },
    missing: 'Para salvar, escolha também a energia.',
  },
  saved: 'Salvo às %{time}',
  corrected: 'Registro das %{time} alterado',
  undone: 'Registro desfeito',
  removalFailed: 'Não foi possível apagar. O registro continua guardado.',
  support: 'Se quiser:',
  supportAnnouncement: 'Se quiser, você pode respirar ou falar com o CVV. Os botões estão abaixo.',
  breathe: 'Respirar',
  crisisLine: 'Ver apoio do CVV',
};

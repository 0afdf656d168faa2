export const home = {
  greeting: 'Olá.',
  greetingWithNickname: 'Olá, %{nickname}.',
  companionLine: '%{name} está aqui com você.',
  editCompanion: 'Editar %{name}',
  cards: 'Não consigo falar',
  settings: 'Ajustes',
};

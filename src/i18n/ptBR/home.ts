export const home = {
  greeting: 'Olá.',
  greetingWithNickname: 'Olá, %{nickname}.',
  companionLine: '%{name} está aqui com você.',
  editCompanion: 'Editar %{name}',
  settings: 'Ajustes',
  themeCount: '%{count} temas',
};

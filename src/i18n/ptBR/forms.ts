export const forms = {
  draft: {
    unsaved: 'Há alterações que ainda não foram salvas.',
    discard: 'Descartar alterações',
  },
  crisis: {
    offer: 'Se este é um momento difícil, existe apoio agora, com ou sem falar.',
    open: 'Ver opções de apoio',
    opened:
      'A tela de apoio abriu por causa de palavras do texto. Ele continua aqui e ainda não foi salvo.',
    save: 'Salvar o texto assim',
  },
  other: 'Outro',
  reorder: { up: 'Mover para cima: %{name}', down: 'Mover para baixo: %{name}' },
  moved: '%{name}: posição %{position} de %{total}',
  list: {
    addSuggestion: 'Adicionar: %{text}',
    write: 'Escrever outro',
    writeName: 'Escrever outro: %{label}',
    field: 'Com as suas palavras',
    add: 'Adicionar',
    replace: 'Trocar o texto',
    edit: 'Reescrever: %{text}',
    remove: 'Tirar da lista: %{text}',
    removed: 'Saiu da lista: %{text}',
    duplicate: 'Este texto já está na lista.',
    full: 'O limite desta lista é de %{maxCount} itens. Tire um para adicionar outro.',
  },
};

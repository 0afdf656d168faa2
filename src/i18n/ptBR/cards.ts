export const cards = {
  title: 'Não consigo falar agora',
  hint: 'Toque em um cartão e mostre a tela.',
  builtIn: {
    noTouch: {
      label: 'Não me toque',
      text: 'Não consigo falar agora. Por favor, não toque em mim.',
    },
    time: {
      label: 'Espere',
      text: 'Não consigo falar agora. Preciso de alguns minutos. Por favor, espere.',
    },
    quiet: {
      label: 'Silêncio',
      text: 'Preciso de um lugar sem barulho. Pode me mostrar onde tem um?',
    },
    leave: {
      label: 'Sair daqui',
      text: 'Preciso sair daqui. Por favor, me mostre a saída.',
    },
    write: {
      label: 'Escreva',
      text: 'Não consigo falar agora. Por favor, escreva. Eu respondo por escrito.',
    },
    yesOrNo: {
      label: 'Sim ou não',
      text: 'Faça perguntas de sim ou não. Eu respondo com a cabeça.',
    },
    help: {
      label: 'Ajuda',
      text: 'Preciso de ajuda. Por favor, fique por perto e fale baixo.',
    },
    autistic: {
      label: 'Sou autista',
      text: 'Sou autista. Não consigo falar agora. Preciso de tempo e de espaço.',
    },
    reaching: {
      label: 'Vou pegar o documento',
      text: 'Vou pegar meu documento ou meu celular, devagar. Não consigo falar agora.',
    },
    suicide: {
      label: 'Estou pensando em suicídio e não consigo falar',
      text: 'Estou pensando em suicídio e não consigo falar. Por favor, fique comigo.',
    },
  },
  own: {
    heading: 'Seus cartões',
    empty: 'Você pode escrever os seus em um momento calmo. Eles aparecem aqui.',
    add: 'Escrever um cartão',
    edit: 'Editar',
    editLabel: 'Editar: %{text}',
  },
  editor: {
    newTitle: 'Novo cartão',
    editTitle: 'Editar cartão',
    label: 'Texto do cartão',
    hint: 'Quem lê pode não conhecer você. Diga o que está acontecendo e o que a pessoa pode fazer. Quanto mais curto o texto, maior a letra.',
    discard: 'Descartar o que não foi salvo',
    saved: 'Cartão salvo.',
    remove: 'Apagar este cartão',
    removeQuestion: 'Apagar este cartão? Não é possível desfazer.',
    removeConfirm: 'Apagar',
    removeFailed: 'Não foi possível apagar. O cartão continua guardado.',
  },
};

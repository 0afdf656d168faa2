export const common = {
  appName: 'Ao Lado',
  back: 'Voltar',
  cancel: 'Cancelar',
  continue: 'Continuar',
  save: 'Salvar',
  undo: 'Desfazer',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  switchOn: 'Ligado',
  switchOff: 'Desligado',
  characterCount: '%{length} de %{maxLength} caracteres',
  textProblem: {
    blank: 'Este campo está vazio. Escreva algo para continuar.',
    tooLong: 'O limite é de %{maxLength} caracteres. Apague uma parte para continuar.',
  },
  sharing: {
    copy: 'Copiar',
    copied: 'Copiado.',
    share: 'Enviar',
    failed: 'Não foi possível copiar ou enviar. O texto continua na tela.',
  },
  discardAnswers: {
    open: 'Apagar respostas e recomeçar',
    question: 'Apagar as respostas que você já deu? Não é possível desfazer.',
    confirm: 'Apagar',
  },
  tabs: { Home: 'Início', Practice: 'Praticar', Sos: 'SOS', Diary: 'Diário', Friends: 'Amigos' },
  saveError: {
    write_failed:
      'Não foi possível salvar. O celular pode estar sem espaço. O que já estava salvo continua guardado.',
    read_failed:
      'Não foi possível salvar, porque o app não conseguiu ler os dados. O que já estava salvo continua guardado.',
    newer_format:
      'Não foi possível salvar. Estes dados são de uma versão mais nova do Ao Lado. Atualize o app.',
    limit_reached:
      'Não foi salvo, porque esta lista chegou ao limite. Apague um item e tente de novo.',
    closed: 'Não foi salvo, porque os dados estão sendo apagados.',
  },
  concealed: {
    card: 'Cartão pessoal',
    conversation: 'Conversa pessoal',
    phrase: 'Frase pessoal',
    tag: 'Etiqueta pessoal',
  },
  readProblem: {
    read_failed: 'O app não conseguiu ler uma parte dos seus dados. Nada foi apagado.',
    damaged:
      'Uma parte dos seus dados está danificada e não aparece. Ela não foi apagada, e o restante funciona.',
    newer_format:
      'Uma parte dos seus dados é de uma versão mais nova do Ao Lado. Nada foi apagado. Atualize o app para ver tudo.',
  },
  list: '%{others} e %{last}',
  dismissNotice: 'Fechar aviso',
  errorScreen: {
    title: 'Esta tela não abriu.',
    body: 'O erro é do app. Seus dados continuam guardados.',
    crisisLine: 'Se você precisa de apoio agora, ligue 188 (CVV).',
  },
};

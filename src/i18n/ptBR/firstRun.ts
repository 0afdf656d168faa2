export const firstRun = {
  step: 'Passo %{step} de 3',
  welcome: {
    title: 'Um app para pessoas autistas adultas.',
    body: 'Você pode praticar situações do dia a dia, registrar como está e se acalmar. Não precisa de diagnóstico nem de cadastro.',
    notice: 'Este app não substitui atendimento profissional.',
    crisisButton: 'O botão CVV 188, no alto, só abre uma tela de apoio. Ele não liga sozinho.',
    sos: 'A aba SOS serve para se acalmar. Ela não liga para ninguém sozinha.',
    start: 'Começar',
    restore: 'Restaurar dados de outro celular',
  },
  nickname: {
    title: 'Como o app pode chamar você?',
    body: 'Você pode mudar depois. Se usar a aba Amigos, seus amigos veem o apelido.',
    label: 'Apelido (opcional)',
  },
  species: {
    title: 'Escolha seu companheiro.',
    body: 'Ele fica com você no app e não pede nada. O nome, a cor e o acessório podem ser mudados depois.',
    finish: 'Ir para o Início',
    finishUnsaved: 'Continuar sem salvar',
  },
};

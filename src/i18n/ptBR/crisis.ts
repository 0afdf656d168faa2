export const crisis = {
  headerButton: 'CVV 188',
  headerButtonLabel: 'Linha de apoio em crise, CVV 188',
  title: 'Você pode pedir ajuda agora.',
  body: 'Por telefone, o CVV atende de graça no Brasil, 24 horas por dia. Você não precisa dizer seu nome.',
  reason: {
    answer: 'Esta tela abriu por causa de uma resposta do questionário. Ninguém foi avisado.',
    total: 'Esta tela abriu por causa do total das suas respostas. Ninguém foi avisado.',
    text: 'Esta tela abriu por causa do que você escreveu. Ninguém foi avisado.',
    unsavedText:
      'Esta tela abriu por causa do que você escreveu. O texto não foi salvo, e ninguém foi avisado.',
  },
  call: 'Ligar para %{number}',
  callHint: 'CVV: de graça, 24 horas.\nSe a ligação não começar, disque %{number}.',
  withoutSpeech: 'Sem precisar falar',
  card: 'Mostrar um cartão',
  cardDetail: 'Para quem está perto',
  firstSentenceLabel: 'Você pode começar assim',
  firstSentence: '“Não estou bem e preciso conversar. Posso demorar para responder.”',
  chat: 'Chat do CVV',
  chatDetail: 'Só atende em alguns horários',
  chatFailed: 'O chat não abriu. Ele usa internet. No navegador, digite cvv.org.br/chat.',
  chatReturn:
    'Se o chat estava fechado, escreva para alguém ou mostre um cartão a quem está perto. Uma UPA atende 24 horas.',
  chatClosed: {
    title: 'Se o chat estiver fechado',
    write:
      'Você não precisa esperar. Envie a mensagem pronta a alguém, mesmo de madrugada, ou mostre um cartão a quem está perto.',
    call: 'O 188 atende a qualquer hora. Se você não consegue falar, peça que outra pessoa ligue com você.',
  },
  inPerson: {
    title: 'Para ir pessoalmente',
    alwaysOpen:
      'Uma UPA ou um pronto-socorro atende 24 horas, também em uma emergência de saúde mental.',
    caps: 'Você pode ir direto a um CAPS, sem pedido médico. A maioria fecha à noite.',
    company: 'Se puder, vá com alguém. Na recepção, você pode mostrar um cartão em vez de falar.',
  },
  emergency: 'Ligar para 192 (SAMU)',
  emergencyDetail: 'Se há risco de vida agora',
  breathe: 'Respirar',
  notNow: 'Agora não',
};

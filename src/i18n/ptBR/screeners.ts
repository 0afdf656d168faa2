export const screeners = {
  title: 'Questionários',
  heading: 'Sobre as últimas 2 semanas',
  body: 'Estes dois questionários são usados em serviços de saúde. São opcionais e servem para triagem, não para diagnóstico.',
  name: { PHQ9: 'PHQ-9', GAD7: 'GAD-7' },
  subject: { PHQ9: 'Sintomas de depressão', GAD7: 'Sintomas de ansiedade' },
  summary: '%{name} · %{itemCount} perguntas',
  introduction: {
    lead: 'Responder é opcional. Você pode parar em qualquer pergunta.',
    length:
      'São %{itemCount} perguntas sobre as últimas 2 semanas, uma por tela, sem limite de tempo.',
    screening: 'É uma triagem, não um diagnóstico. Só um profissional pode fazer um diagnóstico.',
    privacy:
      'As respostas ficam neste celular. Ninguém lê o que você responde, e ninguém é avisado.',
    crisis: {
      PHQ9: 'Algumas respostas abrem a tela do CVV, a linha de apoio em crise. O app não liga sozinho.',
      GAD7: 'Nenhuma resposta abre a tela do CVV. Se quiser apoio, toque em CVV 188.',
    },
    start: 'Começar',
    unfinished:
      'Você respondeu %{answerCount} de %{itemCount}. As respostas ficam aqui até o app fechar.',
    stale:
      'Você respondeu %{answerCount} de %{itemCount} em %{date}. As perguntas são sobre as últimas 2 semanas, e as respostas podem ter mudado.',
    restart: 'Apagar e começar de novo',
    resumeStale: 'Continuar com essas respostas',
  },
  item: {
    position: 'Pergunta %{number} de %{itemCount}',
    options: 'Frequência nas últimas 2 semanas',
    explain: 'O que isso quer dizer',
    explanationNote: 'Explicação do Ao Lado. Não faz parte do questionário.',
    selfHarmNote: 'Se pensou nisso, mesmo que uma vez só, pode falar com o CVV (188).',
    stop: 'Parar',
    next: 'Próxima',
    finish: 'Ver resultado',
    correctionNote:
      'A correção só vale depois de “Ver resultado”. “Parar” mantém o resultado como estava.',
  },
  /** Keyed by item number. An item that is already literal has no entry. */
  explanations: {
    PHQ9: {
      1: 'Ter menos vontade de fazer as coisas de que você costuma gostar, ou gostar menos delas. Isso inclui seus interesses favoritos.',
      2: '“Para baixo” quer dizer triste ou sem ânimo. “Sem perspectiva” quer dizer achar que as coisas não vão melhorar.',
      3: '“Pegar no sono” quer dizer começar a dormir. Basta um dos três problemas para contar.',
      5: 'Ter menos vontade de comer, ou comer mais, do que é comum para você. Basta um dos dois para contar.',
      6: 'Pensar coisas ruins sobre você, como achar que não tem valor ou que falhou com alguém. Basta uma parte da frase para contar.',
      7: 'Jornal e televisão são só exemplos. Vale qualquer atividade que precise de atenção, como estudar, jogar ou conversar.',
      8: 'São duas situações: você se move ou fala bem mais devagar, ou se mexe muito mais do que é comum para você. Basta uma para contar, mesmo que ninguém tenha comentado.',
      9: 'Pensar em machucar seu corpo de propósito, ou pensar que seria melhor morrer. Conta mesmo que você não pretenda fazer nada.',
    },
    GAD7: {
      1: 'Sentir medo ou alerta, nos pensamentos ou no corpo. Músculos contraídos e coração acelerado são exemplos.',
      2: 'Tentar parar de pensar em algo que preocupa você e não conseguir.',
      3: '“Diversas coisas” quer dizer mais de um assunto, como dinheiro, saúde e trabalho.',
      4: 'Não conseguir descansar o corpo ou os pensamentos, mesmo quando há tempo para isso.',
      5: 'Sentir tanta inquietação que você precisa se levantar ou andar, mesmo querendo continuar onde está.',
      7: 'Sentir medo de que algo muito ruim aconteça, mesmo sem saber o que seria.',
    },
  },
  openCrisis: 'Ver como falar com o CVV',
  result: {
    title: 'Resultado',
    caption: '%{name} · %{date}',
    total: 'Total: %{total} de %{maxTotal}',
    band: 'Faixa: %{band}',
    screening: 'Este resultado é uma triagem, não um diagnóstico.',
    banner: {
      answer:
        'Você respondeu que pensou em se ferir ou em morrer. Isso merece atenção, qualquer que seja o total. O CVV atende de graça no 188, 24 horas por dia.',
      total: 'O total das suas respostas é alto. O CVV atende de graça no 188, 24 horas por dia.',
    },
    flag: {
      answer: 'Inclui pensamentos de se ferir ou morrer. Procure apoio, qualquer que seja o total.',
      total: 'O total é alto. Procure apoio.',
    },
    guidanceHint: 'Abra para ler a orientação.',
    nextStepHeading: 'O que você pode fazer',
    nextStep: {
      minimal:
        'Um total baixo não mostra tudo. Se algo está difícil, você pode falar com um profissional de saúde, em uma UBS ou em um CAPS.',
      mild: 'Se os sintomas continuarem ou atrapalharem seu dia, fale com um profissional de saúde, em uma UBS ou em um CAPS.',
      moderate:
        'Marque uma conversa com um profissional de saúde e mostre este resultado. Você pode ir a uma UBS ou a um CAPS.',
      moderatelySevere:
        'Procure um profissional de saúde nos próximos dias e mostre este resultado. Você pode ir a uma UBS ou a um CAPS.',
      severe:
        'Procure um profissional de saúde assim que puder e mostre este resultado. Você pode ir a uma UBS ou a um CAPS.',
      flagged:
        'Procure um profissional de saúde hoje, se puder, em uma UBS ou em um CAPS. Se há risco de vida agora, ligue 192 (SAMU).',
    },
    services:
      'UBS é o posto de saúde. CAPS é o serviço de saúde mental do SUS e não exige encaminhamento. Os dois são gratuitos.',
    showAnswers: 'Ver minhas respostas',
    saving: 'Salvando',
    saved: 'Salvo neste celular',
    correct: 'Corrigir',
    correctLabel: 'Corrigir uma resposta',
    close: 'Concluir',
    remove: 'Apagar este resultado',
    removeQuestion: 'Apagar este resultado e as respostas dele? Não é possível desfazer.',
    removeConfirm: 'Apagar',
    removeFailed: 'Não foi possível apagar. O resultado continua guardado.',
  },
  history: {
    title: 'Resultados',
    open: 'Resultados anteriores',
    openDetail: 'Ficam só neste celular.',
    note: 'São triagens, não diagnósticos. Toque em um resultado para ver ou apagar.',
    emptyTitle: 'Nenhum resultado salvo',
    showOlder: 'Ver resultados mais antigos',
    emptyAction: 'Voltar à lista',
    emptyBody: 'Quando você termina um questionário, o resultado aparece aqui.',
  },
};

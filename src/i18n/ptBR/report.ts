export const report = {
  screenTitle: 'Resumo',
  title: 'Resumo para consulta',
  introduction: 'Um PDF para levar a uma consulta. Você escolhe o que entra e lê antes de enviar.',
  contentsHeading: 'O que entra',
  optionalHeading: 'Só entra se você escolher',
  optionsSection: 'Escolhas do resumo para consulta',
  sections: {
    mood: 'Humor e energia',
    PHQ9: 'PHQ-9',
    GAD7: 'GAD-7',
    itemNine: 'Pergunta 9 do PHQ-9',
    nickname: 'Seu apelido',
    agenda: 'Quero falar sobre',
    aboutMe: 'Sobre mim',
    review: 'Para rever',
    patterns: 'Padrões',
    notes: 'Notas do Diário',
  },
  noEntries: 'Nenhum registro neste período.',
  moodDetail: 'Gráfico e médias de %{entryCount}.',
  resultDetail: {
    zero: 'Nenhum resultado neste período.',
    one: 'Data, total e faixa de 1 resultado.',
    other: 'Data, total e faixa de %{count} resultados.',
  },
  aboutMeDetail: 'Uma página a mais, no fim do PDF.',
  aboutMeEmpty: 'Ainda não foi preenchido.',
  reviewDetail: {
    zero: 'Nenhuma situação marcada em Praticar.',
    one: 'Só o título de 1 situação marcada.',
    other: 'Só os títulos de %{count} situações marcadas.',
  },
  patternsDetail: 'As contagens de Padrões neste período.',
  patternCount: {
    zero: 'Nenhum padrão neste período.',
    one: '1 padrão neste período.',
    other: '%{count} padrões neste período.',
  },
  agenda: {
    title: 'Assuntos',
    edit: 'Anotar assuntos',
    introduction:
      'Anote até %{maxCount} assuntos quando lembrar deles. A lista fica salva, e só entra no resumo se você escolher.',
    detail: {
      zero: 'Nenhum assunto anotado.',
      one: '1 assunto, no começo do PDF.',
      other: '%{count} assuntos, no começo do PDF.',
    },
    suggestions: {
      sleep: 'Meu sono',
      exhaustion: 'Cansaço que não passa',
      medication: 'Efeitos de um remédio',
      anxiety: 'Ansiedade',
      eating: 'Alimentação',
      pain: 'Uma dor',
      document: 'Receita ou laudo',
    },
  },
  notes: {
    title: 'Notas',
    detail: {
      zero: 'Nenhuma entra. Você escolhe uma por uma.',
      one: '1 nota escolhida.',
      other: '%{count} notas escolhidas.',
    },
    introduction: 'Marque até %{maxCount} notas deste período. Cada uma entra inteira, com a data.',
    full: 'O limite é de %{maxCount} notas. Desmarque uma para marcar outra.',
    concealed: 'O texto desta nota não aparece em listas. Se você marcar, ele aparece no resumo.',
    emptyTitle: 'Nenhuma nota neste período',
    emptyBody: 'As notas que você escreve no Diário aparecem aqui.',
    changePeriod: 'Escolher outro período',
  },
  preview: {
    title: 'Antes de enviar',
    open: 'Ver o resumo',
    introduction: {
      one: 'O PDF tem 1 página, com o texto abaixo. Ele só sai deste celular se você escolher um destino.',
      other:
        'O PDF tem %{count} páginas, com o texto abaixo. Ele só sai deste celular se você escolher um destino.',
    },
    blankField: 'linha para escrever à mão',
  },
  itemNineIncluded:
    'É a pergunta sobre morrer ou se ferir. Sua resposta aparece ao lado do total, porque o total sozinho não mostra isso.',
  itemNineExcluded:
    'Sua resposta não aparece. Ao lado do total, fica apenas “Conversar sobre este resultado”.',
  nicknameIncluded: 'O PDF mostra “%{nickname}”.',
  nicknameExcluded: 'O PDF tem uma linha para você escrever seu nome à mão.',
  overflow:
    'Há mais resultados do que cabe na tabela. Os que pedem atenção e os mais recentes entram. Os outros são contados em uma nota.',
  nothingToShare:
    'Não há nada para colocar no resumo. Escolha outro período, ative um item com dados ou faça um registro no Diário.',
  noPractice: 'As respostas que você escolheu em Praticar nunca entram no resumo.',
  share: 'Criar PDF',
  sharing: 'Criando o PDF',
  shareFailed:
    'Não foi possível criar ou enviar o PDF. O celular pode estar sem espaço. Seus registros continuam guardados.',
  fileName: 'resumo-para-consulta-%{date}.pdf',
  pdf: {
    name: 'Nome',
    origin:
      'Registros feitos pela própria pessoa no app Ao Lado. Em uma crise, ligue 188 (CVV): é de graça, 24 horas por dia.',
    moodCount: '%{entryCount} em %{dayCount}.',
    blankMeaning: {
      day: 'Dias sem registro ficam em branco.',
      week: 'Semanas sem registro ficam em branco.',
    },
    scaleSummary: 'média %{average} (mínimo %{min}, máximo %{max})',
    unknownCount: '%{count} “não sei”, fora da média',
    screenersHeading: 'Questionários de rastreio',
    screeningNote:
      'São resultados de rastreio, não são um diagnóstico. Precisam de avaliação profissional.',
    subjects: {
      PHQ9: 'O PHQ-9 pergunta sobre sintomas de depressão nas últimas 2 semanas.',
      GAD7: 'O GAD-7 pergunta sobre sintomas de ansiedade nas últimas 2 semanas.',
    },
    noResults: 'Nenhum resultado do %{name} neste período.',
    itemNineAlert: {
      one: 'Item 9 do PHQ-9 positivo em 1 resultado, de %{date}.',
      other: 'Item 9 do PHQ-9 positivo em %{count} resultados. O mais recente é de %{date}.',
    },
    itemNineWording: 'Item 9: “%{wording}”.',
    columns: {
      name: 'Questionário',
      date: 'Data',
      band: 'Faixa',
      total: 'Total',
      flag: 'Atenção',
    },
    total: '%{total} de %{maxTotal}',
    itemNineFlag: 'Item 9: %{answer}',
    totalFlag: 'Total de 20 ou mais',
    undisclosedFlag: 'Conversar sobre este resultado',
    omitted: {
      one: '%{name}: 1 resultado não coube na tabela (%{firstDate}, total %{min}).',
      other:
        '%{name}: %{count} resultados não couberam na tabela (de %{firstDate} a %{lastDate}, totais de %{min} a %{max}).',
    },
    omittedItemNine: 'Fora da tabela, com item 9 positivo: %{count}.',
    omittedFlagged: 'Fora da tabela, com aviso de atenção: %{count}.',
    credit: 'PHQ-9 e GAD-7: %{credit}',
    pageNumber: 'Página %{page} de %{pageCount}.',
    incomplete: {
      title: 'Este resumo pode estar incompleto.',
      text: 'Parte dos dados guardados no celular não pôde ser lida e ficou fora das listas, contagens e médias.',
    },
    patternsCaption: 'São contagens dos registros da pessoa. Elas não mostram a causa.',
    reviewHeading: 'Situações que marquei para rever',
    reviewCaption:
      'São títulos de situações de prática do app. Não são relatos do que aconteceu com a pessoa.',
  },
};

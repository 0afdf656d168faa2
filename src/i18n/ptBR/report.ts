export const report = {
  screenTitle: 'Resumo',
  title: 'Resumo para consulta',
  introduction:
    'Um PDF de uma ou duas páginas para levar a uma consulta. Você escolhe o que entra.',
  contentsHeading: 'O que entra',
  sections: { mood: 'Humor e energia', PHQ9: 'PHQ-9', GAD7: 'GAD-7' },
  noEntries: 'Nenhum registro neste período.',
  noResults: 'Nenhum resultado neste período.',
  moodDetail: 'Gráfico e médias de %{entryCount}.',
  resultDetail: {
    one: 'Data, total e faixa de 1 resultado.',
    other: 'Data, total e faixa de %{count} resultados.',
  },
  itemNineTitle: 'Pergunta 9 do PHQ-9',
  itemNineIncluded:
    'É a pergunta sobre morrer ou se ferir. Sua resposta aparece ao lado do total, porque o total sozinho não mostra isso.',
  itemNineExcluded:
    'Sua resposta não aparece. Ao lado do total, fica apenas “Conversar sobre este resultado”.',
  nicknameTitle: 'Seu apelido',
  nicknameIncluded: 'O PDF mostra “%{nickname}”.',
  nicknameExcluded: 'O PDF tem uma linha para você escrever seu nome à mão.',
  overflow:
    'Há mais resultados do que cabe em duas páginas. Os que pedem atenção e os mais recentes entram na tabela. Os outros são contados em uma nota.',
  nothingToShare:
    'Não há nada para colocar no resumo. Escolha outro período, ative um item com dados ou faça um registro no Diário.',
  privacy: 'O PDF só sai deste celular se você escolher um destino na próxima tela.',
  noPractice: 'Nada do que você praticou entra no resumo.',
  share: 'Criar PDF',
  sharing: 'Criando o PDF',
  shareFailed:
    'Não foi possível criar ou enviar o PDF. O celular pode estar sem espaço. Seus registros continuam guardados.',
  fileName: 'resumo-para-consulta-%{date}.pdf',
  pdf: {
    name: 'Nome',
    origin: 'Registros feitos pela própria pessoa no app Ao Lado.',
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
    continues: 'A tabela continua na página 2.',
    omitted: {
      one: '%{name}: 1 resultado não coube na tabela (%{firstDate}, total %{min}).',
      other:
        '%{name}: %{count} resultados não couberam na tabela (de %{firstDate} a %{lastDate}, totais de %{min} a %{max}).',
    },
    omittedItemNine: 'Fora da tabela, com item 9 positivo: %{count}.',
    omittedFlagged: 'Fora da tabela, com aviso de atenção: %{count}.',
    credit: 'PHQ-9 e GAD-7: %{credit}',
    footer:
      'Em uma crise, ligue 188 (CVV): é de graça, 24 horas por dia. Página %{page} de %{pageCount}.',
  },
};

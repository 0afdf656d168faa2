// cspell:ignore json UTF
export const userData = {
  sections: {
    settings: 'Apelido e ajustes',
    companion: 'Companheiro',
    favoritePerson: 'Pessoa favorita',
    moodEntries: 'Registros do Diário',
    diaryTags: 'Etiquetas do Diário',
    screeners: 'Questionários',
    dailyMissions: 'Missões',
    practiceLogs: 'Registros de prática',
    selfChecks: 'Autoavaliações',
    savedPhrases: 'Frases guardadas',
    communicationCards: 'Cartões',
  },
  values: {
    withPhoto: 'com foto',
    noNickname: 'Sem apelido',
    reminder: 'lembrete para %{time}',
    textScale: 'texto em %{percent}%',
    settings: '%{parts} e os outros ajustes',
  },
  export: {
    title: 'Exportar dados',
    lastFile: 'Último arquivo criado em %{date}',
    heading: 'Uma cópia em um arquivo',
    body: 'Você escolhe onde guardar o arquivo. Seus dados continuam neste celular.',
    healthData:
      'O arquivo tem dados de saúde e não tem senha. Quem abrir o arquivo pode ler tudo. Guarde em um lugar que só você acessa.',
    included: 'Vai no arquivo',
    health: 'Diário, questionários, plano de segurança e Sobre mim',
    practice: 'Prática, autoavaliações, missões, frases, conversas e cartões',
    preferences: 'Companheiro, apelido, ajustes e contatos',
    excluded: 'Não vai no arquivo',
    photos: 'Fotos',
    friends: 'A lista de amigos',
    start: 'Exportar arquivo',
    pending: 'Criando o arquivo',
    startIncomplete: 'Exportar sem essa parte',
    shared:
      'O app não sabe se o arquivo foi guardado. Confira se %{fileName} está no lugar que você escolheu.',
    unreadable:
      'O arquivo não foi criado, porque o app não conseguiu ler os seus dados. Nada foi apagado. Tente de novo.',
    problem: {
      read_failed:
        'O arquivo ainda não foi criado. O app não conseguiu ler uma parte dos seus dados. Você pode exportar o restante agora ou tentar mais tarde.',
      damaged:
        'O arquivo ainda não foi criado. Uma parte dos seus dados está danificada e não pode ir no arquivo. Você pode exportar o restante.',
      newer_format:
        'O arquivo ainda não foi criado. Uma parte dos seus dados é de uma versão mais nova do Ao Lado. Atualize o app para exportar tudo.',
    },
    failed:
      'Não foi possível criar ou enviar o arquivo. O celular pode estar sem espaço. Seus dados continuam guardados.',
  },
  restore: {
    title: 'Restaurar dados',
    heading: 'Seus dados de volta',
    body: 'São 2 passos: escolher o arquivo e conferir o que há nele.',
    beforeStart: 'Antes de começar',
    source: 'O arquivo é criado no outro celular, em Ajustes, na opção Exportar dados.',
    fileName: 'O nome dele começa com ao-lado e termina com .json.',
    keepsData: 'Os registros deste celular não são apagados.',
    excluded: 'Fotos e amigos não vêm no arquivo.',
    pick: 'Escolher arquivo',
    pickAnother: 'Escolher outro arquivo',
    reading: 'Lendo o arquivo',
    found: 'Confira antes de restaurar',
    exportedAt: 'Arquivo criado em %{date}.',
    incomplete:
      'Quando este arquivo foi criado, uma parte dos dados não pôde ser lida. Essa parte não está nele.',
    nothingNew: 'O arquivo não tem nada novo para este celular.',
    choices: 'Escolha qual fica',
    keepPhone: 'Deste celular',
    useFile: 'Do arquivo',
    changes: 'Vem do arquivo',
    changesHint: 'Inclui o que você apagou depois de exportar. Desmarque o que não quiser trazer.',
    firstRunHint: 'Desmarque o que não quiser trazer.',
    concealedText: 'um texto que não aparece nesta lista',
    unchanged: 'Não muda',
    skippedTexts: 'Textos que ficam só no arquivo',
    replacedTexts: 'Textos deste celular que o arquivo substitui',
    moreTexts: { one: 'E mais 1 texto.', other: 'E mais %{count} textos.' },
    limit: {
      total: 'no máximo %{maxCount} registros',
      monthly: 'no máximo %{maxCount} registros por mês',
    },
    overLimit: 'Fica de fora. Junto com os deste celular, passa do limite: %{limit} e 1,9 MB.',
    review: {
      value: {
        added: 'Novo neste celular',
        identical: 'Já está neste celular',
        skipped: 'Diferente: fica o deste celular',
      },
      records: {
        added: { one: '1 registro novo', other: '%{countText} registros novos' },
        replaced: {
          one: '1 diferente: fica o do arquivo, que é mais novo',
          other: '%{countText} diferentes: ficam os do arquivo, que são mais novos',
        },
        duplicated: {
          one: '1 diferente: ficam as duas versões',
          other: '%{countText} diferentes: ficam as duas versões',
        },
        skipped: {
          one: '1 diferente: fica o deste celular',
          other: '%{countText} diferentes: ficam os deste celular',
        },
        identical: { one: '1 já está neste celular', other: '%{countText} já estão neste celular' },
      },
    },
    result: {
      omitted: 'Ficou de fora',
      value: {
        added: 'Veio do arquivo',
        identical: 'Já estava neste celular',
        skipped: 'Ficou o deste celular',
        completed: 'Ficou o deste celular. Do arquivo veio só o que faltava',
      },
      records: {
        added: { one: '1 registro adicionado', other: '%{countText} registros adicionados' },
        replaced: { one: '1 registro atualizado', other: '%{countText} registros atualizados' },
        duplicated: {
          one: '1 ficou com as duas versões',
          other: '%{countText} ficaram com as duas versões',
        },
        skipped: {
          one: '1 ficou como estava neste celular',
          other: '%{countText} ficaram como estavam neste celular',
        },
        identical: {
          one: '1 já estava neste celular',
          other: '%{countText} já estavam neste celular',
        },
      },
    },
    reminderLeftOff: 'O lembrete da missão continua desligado. Você pode ligar em Ajustes.',
    reminderBlocked:
      'O lembrete da missão precisa de permissão neste celular. Você pode ligar de novo em Ajustes.',
    start: 'Restaurar',
    pending: 'Restaurando',
    failed:
      'A restauração não terminou. O celular pode estar sem espaço. Nada foi apagado, e tentar de novo não repete registros.',
    doneHeading: {
      all: 'Os dados foram restaurados.',
      some: 'Uma parte dos dados foi restaurada.',
      none: 'Nenhum dado mudou.',
    },
    doneBody: 'Fotos e amigos não vêm no arquivo. Você pode adicionar de novo quando quiser.',
    goHome: 'Ir para o Início',
    refused: '%{cause} Nada mudou neste celular.',
    refusal: {
      too_large: 'Este arquivo tem mais de %{maxSizeMb} MB, que é o limite. Escolha outro arquivo.',
      unreadable:
        'Não foi possível abrir este arquivo como texto. Confira se ele é o arquivo do Ao Lado e se já foi baixado.',
      empty: 'Este arquivo está vazio. Baixe ou exporte de novo.',
      foreign:
        'Este arquivo não foi criado pela opção Exportar dados do Ao Lado. Escolha outro arquivo.',
      truncated: 'Este arquivo está incompleto ou danificado. Baixe ou exporte de novo.',
      wrong_encoding:
        'Este arquivo foi salvo por outro programa, com uma codificação diferente de UTF-8. Use o arquivo original ou exporte de novo.',
      newer_format:
        'Este arquivo é de uma versão mais nova do Ao Lado. Atualize o app e tente de novo.',
      invalid_section:
        'Este arquivo tem dados alterados em %{section}, que o app não reconhece. Use o arquivo original ou exporte de novo.',
      over_limit: 'Este arquivo passa do limite em %{section}: %{limit}.',
      invalid:
        'Este arquivo tem dados alterados, que o app não reconhece. Use o arquivo original ou exporte de novo.',
    },
  },
  changePhone: {
    title: 'Trocar de celular',
    heading: 'São 4 passos',
    body: 'Seus registros ficam só neste celular. Um celular novo começa vazio, até você restaurar os dados.',
    step: 'Passo %{step}: %{title}',
    oldPhone: 'No celular antigo',
    newPhone: 'No celular novo',
    steps: {
      export: {
        title: 'Exporte os dados',
        body: 'Guarde o arquivo em um lugar que o celular novo consegue abrir.',
      },
      restore: {
        title: 'Restaure os dados',
        body: 'Instale o Ao Lado. Na primeira tela, toque em “Restaurar dados de outro celular”. As fotos não vêm no arquivo.',
      },
      deleteAll: {
        title: 'Apague tudo',
        body: 'Confira antes se os dados chegaram ao celular novo. Apagar libera a sua vaga na lista de cada amigo.',
      },
      friends: {
        title: 'Adicione seus amigos de novo',
        body: 'Você recebe um código novo na aba Amigos. Envie o seu código ou digite o de cada amigo.',
      },
    },
  },
  deleteAll: {
    title: 'Apagar tudo',
    heading: 'O app volta ao começo',
    body: 'Não é possível desfazer. Se quiser guardar uma cópia, exporte os dados antes.',
    erased: 'O que é apagado',
    records: 'Diário, questionários, plano de segurança, prática e tudo o que você escreveu',
    preferences: 'Companheiro, contatos, ajustes e lembrete',
    photos: 'As fotos que você colocou no app',
    server: 'No servidor: seu apelido, seu código, suas amizades e sua conta anônima',
    kept: 'O que não é apagado',
    exportedFiles: 'Arquivos que você exportou ou enviou',
    originalPhotos: 'As fotos originais, na galeria do celular',
    offline:
      'Sem internet, os dados do celular são apagados na hora. Os do servidor são apagados quando o app estiver aberto com internet.',
    exportFirst: 'Exportar antes',
    confirmation: 'Apagar todos os seus dados agora? Não é possível desfazer.',
    confirm: 'Sim, apagar tudo',
    pending: 'Apagando os dados deste celular.',
  },
  deletionStatus: {
    localFailed:
      'O app não conseguiu apagar tudo. Uma parte dos seus dados pode continuar neste celular. Você pode tentar de novo agora. O app também tenta quando abrir de novo.',
    phoneDeleted: 'Seus dados foram apagados deste celular.',
    allDeleted: 'Seus dados foram apagados deste celular e do servidor.',
    serverDeleted: 'Seus dados foram apagados do servidor.',
    serverInProgress: 'Apagando os dados do servidor.',
    serverOffline:
      'Falta apagar os dados do servidor. O app faz isso quando estiver aberto com internet. Até lá, a aba Amigos fica fechada.',
    serverFailed:
      'Não foi possível apagar os dados do servidor. O app tenta de novo a cada minuto. Até lá, a aba Amigos fica fechada.',
    markerUnsaved:
      'O celular não conseguiu guardar esse pedido. Se o app fechar antes de terminar, use Apagar tudo de novo, em Ajustes.',
  },
};

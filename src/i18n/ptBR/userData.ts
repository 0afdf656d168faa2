// cspell:ignore json UTF
export const userData = {
  sections: {
    settings: 'Apelido e ajustes',
    companion: 'Companheiro',
    favoritePerson: 'Pessoa favorita',
    moodEntries: 'Humor e energia',
    screeners: 'Questionários',
    dailyMissions: 'Missões',
    practiceLogs: 'Registros de prática',
    selfChecks: 'Autoavaliações',
    savedPhrases: 'Frases guardadas',
    communicationCards: 'Cartões',
  },
  export: {
    title: 'Exportar dados',
    heading: 'Uma cópia em um arquivo',
    body: 'Você escolhe onde guardar o arquivo. Seus dados continuam neste celular.',
    healthData:
      'O arquivo tem dados de saúde e não tem senha. Quem abrir o arquivo pode ler tudo. Guarde em um lugar que só você acessa.',
    included: 'Vai no arquivo',
    health: 'Humor, energia e questionários',
    practice: 'Prática, autoavaliações, missões, frases e cartões',
    preferences: 'Companheiro, apelido, ajustes e o contato da pessoa favorita',
    excluded: 'Não vai no arquivo',
    photos: 'Fotos',
    friends: 'Amigos',
    start: 'Exportar arquivo',
    pending: 'Criando o arquivo',
    startIncomplete: 'Exportar sem essa parte',
    shared:
      'O app não sabe se o arquivo foi guardado. Confira se %{fileName} está no lugar que você escolheu.',
    problem: {
      read_failed:
        'O arquivo não foi criado, porque o app não conseguiu ler uma parte dos seus dados. Nada foi apagado. Tente de novo.',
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
    found: 'O que há no arquivo',
    exportedAt: 'Criado em %{date}',
    nickname: 'Apelido',
    companion: 'Companheiro',
    favoritePerson: 'Pessoa favorita',
    noRecords: 'O arquivo não tem registros.',
    incomplete:
      'Quando este arquivo foi criado, uma parte dos dados não pôde ser lida. Essa parte não está nele.',
    effects: 'O que acontece',
    joinsRecords: 'Os registros do arquivo se juntam aos deste celular, sem repetir.',
    fillsUnset:
      'O apelido, os ajustes e a pessoa favorita só vêm do arquivo se você ainda não definiu neste celular.',
    opensHome: 'O app abre no Início, com os registros e os ajustes do arquivo.',
    replacesCompanion: 'Seu companheiro passa a ser %{name}, como está no arquivo.',
    keepsCompanion: 'O companheiro que você escolheu neste celular continua igual.',
    reminderBlocked:
      'O lembrete da missão precisa de permissão neste celular. Você pode ligar de novo em Ajustes.',
    start: 'Restaurar',
    pending: 'Restaurando',
    failed:
      'A restauração não terminou. O celular pode estar sem espaço. Nada foi apagado, e tentar de novo não repete registros.',
    doneHeading: 'Os dados foram restaurados.',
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
    records: 'Humor, energia, questionários, prática, autoavaliações, missões, frases e cartões',
    preferences: 'Companheiro, pessoa favorita, ajustes e lembrete',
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
    failed:
      'O app não conseguiu apagar tudo. Uma parte dos seus dados pode continuar neste celular. Você pode tentar de novo.',
  },
  deletionStatus: {
    phoneErased: 'Seus dados foram apagados deste celular.',
    allErased: 'Seus dados foram apagados deste celular e do servidor.',
    serverErased: 'Seus dados foram apagados do servidor.',
    serverPending:
      'Falta apagar os dados do servidor. O app faz isso quando estiver aberto com internet. Até lá, a aba Amigos fica fechada.',
    markerUnsaved:
      'O celular não conseguiu guardar esse pedido. Se o app fechar antes de terminar, use Apagar tudo de novo, em Ajustes.',
  },
};

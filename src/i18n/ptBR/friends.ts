export const friends = {
  unnamed: 'Pessoa %{tag}',
  wait: 'Aguarde',
  offline:
    'O celular está sem internet. A aba Amigos precisa de conexão. O restante do app funciona.',
  deletionPending:
    'A aba Amigos fica fechada até o app terminar de apagar seus dados antigos do servidor. Isso precisa de internet e acontece automaticamente.',
  time: {
    today: 'hoje',
    yesterday: 'ontem',
    otherDay: 'em %{date}',
    atSingular: '%{day} à %{time}',
    atPlural: '%{day} às %{time}',
  },
  introduction: {
    title: 'Contato com amigos, sem chat.',
    body: 'Seus amigos e o servidor do app veem seu apelido, os toques de pata, as mensagens prontas e as missões em dupla, e nunca seu humor, seus questionários, sua prática ou suas fotos.',
    accept: 'Usar Amigos',
  },
  facts: {
    paw: 'Um toque de pata é um jeito de dizer “lembrei de você” sem palavras.',
    duo: 'A missão em dupla é a mesma para duas pessoas. É opcional e muda todo dia.',
    privacy: 'O app não lê seus contatos. Seus amigos não veem quando você abre o app.',
  },
  list: {
    emptyTitle: 'Sua lista está vazia.',
    emptyBody:
      'Para adicionar alguém, envie o seu código ou digite o código da outra pessoa. O limite é de dez amigos.',
    count: {
      one: 'Você tem 1 amigo. O limite é dez.',
      other: 'Você tem %{count} amigos. O limite é dez.',
    },
    full: 'Sua lista está completa, com dez amigos. Para adicionar outra pessoa, remova alguém antes.',
    reset:
      'O servidor não reconhece mais este celular. Por isso, sua lista começa vazia e você tem um código novo. Você pode enviar esse código aos seus amigos. Os outros dados do app não mudaram.',
    badge: 'Novidade',
  },
  summary: {
    paw: 'Mandou um toque de pata %{time}.',
    preset: 'Mandou uma mensagem %{time}.',
    friendship: 'Na sua lista desde %{date}.',
  },
  tile: {
    idle: 'Até dez pessoas',
    paw: '%{name} mandou um toque de pata.',
    preset: '%{name} mandou uma mensagem.',
    friendship: '%{name} entrou na sua lista.',
  },
  notices: {
    title: 'Avisos de amigos',
    subtitle:
      'O Início mostra quando chega um toque de pata ou uma mensagem. Não há aviso com o app fechado.',
  },
  code: {
    title: 'Meu código',
    body: 'Envie este código para quem você quer adicionar. A pessoa digita o código na aba Amigos.',
    warning:
      'Qualquer pessoa que tiver este código pode entrar na sua lista, sem pedir confirmação.',
    shareMessage:
      'Meu código no app Ao Lado é %{code}. Para me adicionar, abra a aba Amigos e toque em “Digitar um código”.',
    regenerate: 'Trocar o código',
    regenerateQuestion:
      'O código atual deixa de funcionar, e você recebe outro. Quem já está na sua lista continua nela.',
    regenerateConfirm: 'Trocar',
    regenerated: 'Código trocado. O anterior não funciona mais.',
  },
  redeem: {
    open: 'Digitar um código',
    title: 'Digitar um código',
    body: 'Peça o código à outra pessoa. Ele fica na aba Amigos, em “Meu código”. Você entra na lista dela, e ela entra na sua.',
    label: 'Código da outra pessoa',
    hint: 'São 6 letras ou números. Pode usar minúsculas e espaços.',
    invalid: 'Confira o código. Ele tem 6 letras ou números e nunca usa 0, 1, I, L ou O.',
    submit: 'Adicionar à lista',
    added: '%{name} está na sua lista.',
  },
  paw: {
    send: 'Mandar um toque de pata',
    sent: 'Toque de pata enviado %{time}.',
  },
  duo: {
    title: 'Missão em dupla de hoje',
    doneByFriend: '%{name} fez',
    doneBySelf: 'Você fez',
    markDone: 'Marcar como feita',
    unmark: 'Desmarcar',
  },
  received: {
    title: 'O que %{name} mandou',
    empty: 'Nada nos últimos 30 dias.',
    paw: 'Um toque de pata',
    unknownPreset: 'Esta mensagem é de uma versão mais nova do app. Atualize o app para ler.',
    showAll: 'Ver tudo (%{count})',
    showFewer: 'Ver menos',
  },
  presets: {
    title: 'Mensagens prontas',
    notice: '%{name} só vê ao abrir o app. Não use em emergências.',
    showAll: 'Ver as %{count} mensagens',
    send: 'Enviar a mensagem',
    sent: 'Mensagem enviada %{time}: “%{text}”',
  },
  remove: {
    open: 'Remover da lista',
    question:
      '%{name} sai da sua lista, e você sai da lista dessa pessoa, sem nenhuma mensagem. O que vocês trocaram é apagado. Seu código muda, para que essa pessoa não possa voltar com o antigo.',
    confirm: 'Remover',
    goneBody: 'Para voltar a ter contato pelo app, uma pessoa precisa digitar o código da outra.',
    back: 'Voltar para a lista',
  },
  rateLimits: {
    paw: 'O limite é de um toque de pata por minuto para cada pessoa. Você pode mandar outro daqui a um minuto.',
    preset:
      'O limite é de dez mensagens por hora para cada pessoa. Você pode enviar outra daqui a uma hora.',
    guess:
      'Na última hora, você digitou dez códigos que não existem. Você pode tentar de novo daqui a uma hora.',
  },
  errors: {
    own_code: 'Este é o seu próprio código. Digite o código da outra pessoa.',
    not_found: 'Este código não foi encontrado. Ele pode ter sido trocado. Confira com a pessoa.',
    self_full: 'Você já tem dez amigos.',
    other_full: 'Essa pessoa já tem dez amigos.',
    rate_limited: 'O limite de tentativas foi atingido. Você pode tentar de novo mais tarde.',
    no_profile: 'O servidor não reconhece mais este celular. Sua lista começa vazia.',
    not_friends: 'Esta pessoa não está mais na sua lista.',
    duo_expired: 'O dia mudou, e a missão em dupla também. Nada foi marcado.',
    account_deleted: 'Seus dados de Amigos foram apagados do servidor.',
    unauthenticated: 'O servidor não conseguiu identificar este celular.',
    invalid_request: 'O servidor não aceitou o pedido. Pode ser preciso atualizar o app.',
    unreachable:
      'Não foi possível conectar. Confira a internet ou tente mais tarde. O restante do app funciona.',
    timeout:
      'O servidor não respondeu em 10 segundos. Você pode tentar de novo, e nada será duplicado.',
    not_configured:
      'A aba Amigos não está disponível nesta versão do app. O restante do app funciona.',
  },
};

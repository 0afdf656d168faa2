export const friends = {
  unnamed: 'Pessoa %{tag}',
  wait: 'Aguarde',
  offline:
    'O celular está sem internet. A aba Amigos precisa de conexão. O restante do app funciona.',
  refresh: {
    time: 'Atualizado %{time}',
    action: 'Atualizar',
    failed: 'A lista não foi atualizada.',
  },
  ownName: {
    current: 'Seus amigos veem você como “%{name}”.',
    choose: 'Escolher um apelido',
    change: 'Mudar o apelido',
  },
  picture: {
    title: 'Desenho',
    open: 'Trocar o desenho',
    body: 'Escolha um animal para %{name}. A escolha é salva na hora, e só você vê.',
    section: 'Desenhos de amigos',
  },
  time: {
    today: 'hoje',
    yesterday: 'ontem',
    otherDay: 'em %{date}',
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
      'O servidor não reconhece mais este celular. Por isso, sua lista começa vazia. Você tem um código novo para enviar aos amigos. Os outros dados do app não mudaram.',
    badge: 'Novidade',
  },
  summary: {
    paw: 'Mandou um toque de pata %{time}.',
    preset: 'Mandou uma mensagem %{time}.',
    duo: 'Fez a missão em dupla.',
    friendship: 'Na lista desde %{date}.',
  },
  news: {
    friendship: { one: '%{names} entrou na sua lista.', other: '%{names} entraram na sua lista.' },
    preset: { one: '%{names} mandou uma mensagem.', other: '%{names} mandaram mensagens.' },
    duo: { one: '%{names} fez a missão em dupla.', other: '%{names} fizeram a missão em dupla.' },
    paw: { one: '%{names} mandou um toque de pata.', other: '%{names} mandaram toques de pata.' },
  },
  notices: {
    title: 'Avisos de amigos',
    subtitle:
      'O Início mostra toques de pata, mensagens e missões em dupla feitas. Não há aviso com o app fechado.',
  },
  code: {
    title: 'Meu código',
    body: 'Envie este código para quem você quer adicionar. A pessoa digita o código na aba Amigos.',
    warning:
      'Qualquer pessoa que tiver este código pode entrar na sua lista, sem pedir confirmação.',
    shareMessage:
      'Eu uso o Ao Lado, um app gratuito para praticar situações sociais e cuidar do bem-estar. Meu código é %{code} e vale até %{time}. Para me adicionar, abra a aba Amigos e toque em “Digitar um código”.',
    storeLink: 'Para instalar: %{url}',
    expiry: 'Vale até %{time}. Depois disso, o app cria outro.',
    expired:
      'Seu código venceu. Cada código vale por sete dias. Quem já está na sua lista continua nela.',
    renew: 'Criar outro código',
    regenerate: 'Trocar o código',
    regenerateQuestion:
      'O código atual deixa de funcionar, e você recebe outro. Quem já está na sua lista continua nela.',
    regenerateConfirm: 'Trocar',
    regenerated: 'Código trocado. O anterior, %{code}, não funciona mais.',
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
    datedTitle: 'Missão em dupla de %{date}',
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
    unconfirmed: 'O envio de “%{text}” não foi confirmado.',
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
  unconfirmed: {
    sendPaw: 'Seu toque de pata não foi confirmado.',
    sendPreset: 'Sua mensagem não foi confirmada.',
    setDuoDone: 'A mudança na missão em dupla não foi confirmada.',
    removeFriend: 'A remoção não foi confirmada.',
    redeemCode: 'A entrada na lista não foi confirmada.',
    regenerateCode: 'A troca do código não foi confirmada.',
    renewExpiredCode: 'O código novo não chegou.',
  },
  rateLimits: {
    sendPaw:
      'O limite é de um toque de pata por minuto para cada pessoa. Você pode mandar outro daqui a um minuto.',
    sendPreset:
      'O limite é de dez mensagens por hora para cada pessoa. Você pode enviar outra daqui a uma hora.',
    redeemCode:
      'Muitos códigos que não existem foram digitados neste celular ou nesta rede de internet. Você pode tentar de novo daqui a uma hora. Se não funcionar, envie o seu código para a outra pessoa digitar.',
  },
  errors: {
    own_code: 'Este é o seu próprio código. Digite o código da outra pessoa.',
    not_found:
      'Este código não foi encontrado. Ele pode ter vencido ou sido trocado. Peça o código atual à pessoa.',
    self_full: 'Você já tem dez amigos.',
    other_full: 'Essa pessoa já tem dez amigos.',
    rate_limited:
      'Houve muitos pedidos em pouco tempo. Você pode tentar de novo daqui a cinco minutos.',
    no_profile: 'O servidor não reconhece mais este celular. Sua lista começa vazia.',
    not_friends: 'Esta pessoa não está mais na sua lista.',
    duo_expired: 'O dia mudou, e a missão em dupla também. Nada foi marcado.',
    account_deleted: 'Seus dados de Amigos foram apagados do servidor.',
    no_consent: 'Para usar esta função, abra a aba Amigos e toque em “Usar Amigos”.',
    deletion_pending:
      'A aba Amigos fica fechada até o app terminar de apagar seus dados antigos do servidor. Isso precisa de internet e acontece automaticamente.',
    unauthenticated: 'O servidor não conseguiu identificar este celular.',
    invalid_request: 'O servidor não aceitou o pedido. Pode ser preciso atualizar o app.',
    unreachable:
      'Não foi possível conectar. Confira a internet ou tente mais tarde. O restante do app funciona.',
    timeout: 'O servidor não respondeu em 10 segundos. Tocar em “Tentar de novo” não duplica nada.',
    not_configured:
      'A aba Amigos não está disponível nesta versão do app. O restante do app funciona.',
  },
};

export const about = {
  title: 'Sobre e privacidade',
  version: 'Versão %{version}',
  summary: 'Para pessoas autistas adultas. É gratuito, não tem anúncios e não vende dados.',
  care: {
    title: 'O app não substitui atendimento',
    limits:
      'O Ao Lado não faz diagnóstico nem tratamento e não substitui atendimento profissional. Os questionários são só uma triagem.',
    crisis:
      'Ninguém acompanha o que você registra. Em uma crise, ligue 188 (CVV): é de graça, 24 horas por dia. Se há risco de vida, ligue 192 (SAMU).',
  },
  phone: {
    title: 'O que fica só neste celular',
    records:
      'Diário, questionários, prática, missões do dia, frases, conversas, cartões, plano de segurança, contatos, Sobre mim, fotos e companheiro. Esses dados só saem se você exportar ou enviar.',
    backup:
      'Eles não entram no backup do celular. Um celular novo começa vazio, a não ser que você restaure um arquivo exportado.',
    access:
      'O app não acessa a agenda de contatos, a localização, a câmera nem o microfone. A leitura em voz alta usa a voz do próprio celular.',
  },
  lock: {
    title: 'Quem pode abrir o app',
    pin: 'Sem PIN, quem desbloqueia o celular pode abrir o app. Você pode criar um PIN em Ajustes. Ele é um bloqueio de tela e não é criptografia: não protege contra quem tem ferramentas para ler os arquivos do celular.',
    reset:
      'Qualquer pessoa pode tocar em “Esqueci o PIN”. O bloqueio sai depois de 72 horas, ou antes, se a data do celular for adiantada. O arquivo exportado e os PDFs não têm PIN.',
    switcher:
      'A lista de apps recentes não mostra as suas telas. No Android 12 ou anterior, ela mostra um cartão ou uma situação que ficou aberta, e as outras telas não aceitam captura.',
  },
  server: {
    title: 'O que fica no servidor',
    purpose:
      'O servidor é um serviço do Google e fica em São Paulo. Ele só guarda um perfil seu se você usar a aba Amigos.',
    profile:
      'Ele guarda seu apelido, seu código de convite, sua opção de avisos e a hora de tentativas com código errado, até você apagar tudo. Cada amizade fica guardada até ser desfeita. Depois disso, a hora dos últimos envios pode ficar no perfil de quem enviou, sem o nome da outra pessoa.',
    guesses:
      'Depois de um código errado, ele guarda por 24 horas um código calculado a partir do endereço IP, sem a sua identidade. Isso limita as tentativas.',
    signals:
      'Toques de pata e mensagens prontas deixam de aparecer depois de 30 dias, mas podem ficar guardados por até 60 dias. A missão em dupla fica guardada por até 30 dias. A exclusão pode atrasar cerca de um dia.',
  },
  google: {
    title: 'O que o Google recebe',
    identity:
      'No fim dos passos iniciais, o app cria uma identidade anônima, mesmo que você não use a aba Amigos. É um código aleatório, sem nome, e-mail ou telefone.',
    logs: 'Ela fica no Firebase Authentication, um serviço do Google que funciona nos Estados Unidos. O Google recebe a hora dos acessos, o endereço IP e a identificação técnica do app e do sistema, e guarda o endereço IP por algumas semanas.',
    deletion:
      '“Apagar tudo” apaga os dados do celular, os do servidor e essa identidade. O Google informa que leva até 180 dias para remover a identidade das cópias de segurança.',
  },
  texts: {
    title: 'Como os textos foram escritos',
    authorship:
      'As situações, as missões e os outros textos foram escritos por um modelo de inteligência artificial. Eles não foram revisados por pessoas autistas nem por profissionais de saúde, e podem ter erros.',
    media:
      'Os desenhos também foram feitos pelo modelo. Os sons são sintetizados: não são gravações de animais.',
  },
  credits: {
    title: 'Créditos',
    screeners: 'Questionários PHQ-9 e GAD-7, com o texto publicado. %{credit}',
    font: 'Fonte Inter, de Rasmus Andersson e colaboradores (licença SIL Open Font 1.1).',
    icons: 'Ícones Lucide, dos colaboradores do projeto Lucide (licença ISC).',
  },
};

export const aboutMe = {
  title: 'Sobre mim',
  introduction:
    'O que quem atende você precisa saber, em uma página. Preencha só as partes que quiser.',
  lead: 'Estas informações ajudam no meu atendimento.',
  autismLead: 'Sou autista. Estas informações ajudam no meu atendimento.',
  autism: {
    title: 'Dizer que sou autista',
    included: 'O texto começa com “Sou autista”.',
    excluded: 'O app não coloca essa palavra no texto.',
  },
  statementCount: { zero: 'Nenhuma frase', one: '1 frase', other: '%{count} frases' },
  details: {
    title: 'Meus dados',
    row: 'Nome, alergias, remédios e contato',
    filled: 'Preenchido: %{fields}',
    introduction: 'Todos os campos são opcionais. Um campo vazio não aparece no cartão nem no PDF.',
  },
  fields: {
    name: { label: 'Nome', hint: 'Como você quer que chamem você.' },
    allergies: { label: 'Alergias', hint: 'A remédios, alimentos ou materiais.' },
    medication: { label: 'Remédios', hint: 'Nome, dose e horário de cada um.' },
    contact: { label: 'Contato', hint: 'Nome e telefone de quem pode ser avisado.' },
  },
  topic: {
    position: 'Parte %{number} de %{total}',
    hint: 'Marque ou escreva até %{maxCount} frases. Cada uma é salva na hora.',
    full: 'O limite desta parte é de %{maxCount} frases, para tudo caber em uma página. Tire uma para colocar outra.',
    next: 'Próxima parte',
    finish: 'Concluir',
  },
  topics: {
    communication: {
      title: 'Como eu me comunico',
      statements: {
        literal: 'Entendo melhor frases diretas, sem sentido figurado.',
        oneQuestion: 'Faça uma pergunta de cada vez e espere a resposta.',
        written: 'Preciso das orientações por escrito.',
        speechLoss: 'Posso ficar sem fala. Continuo entendendo e posso escrever.',
        eyeContact: 'Presto atenção mesmo sem olhar nos olhos.',
        agreement: 'Às vezes digo “sim” sem ter entendido. Confira comigo.',
        companion: 'Fale comigo, mesmo que eu esteja com acompanhante.',
      },
    },
    senses: {
      title: 'Luz, som e cheiro',
      statements: {
        light: 'Luz forte me causa dor. Se puder, diminua.',
        noise: 'Com barulho em volta, não entendo o que você diz.',
        smell: 'Cheiros fortes, como o de álcool, me dão enjoo.',
        equipment: 'Preciso ficar com meus fones ou óculos escuros.',
        alarms: 'Avise antes de ligar um aparelho que faz barulho.',
        texture: 'Alguns tecidos e esparadrapos machucam a minha pele.',
      },
    },
    touch: {
      title: 'Toque e exames',
      statements: {
        warning: 'Antes de tocar em mim, diga onde e espere eu concordar.',
        steps: 'Explique cada etapa do exame antes de começar.',
        firm: 'Tolero melhor um toque firme do que um toque leve.',
        stop: 'Se eu levantar a mão, faça uma pausa.',
        needles: 'Agulhas são difíceis para mim. Preciso de mais tempo.',
        companion: 'Quero uma pessoa de confiança comigo no exame.',
      },
    },
    pain: {
      title: 'Como eu mostro dor',
      statements: {
        face: 'Posso ter dor forte sem mudar o rosto nem a voz.',
        location: 'É difícil dizer onde dói. Pergunte parte por parte.',
        scale: 'Não sei dar nota à dor. Pergunte o que ela me impede de fazer.',
        late: 'Demoro a perceber dor, febre, fome e sede.',
        intense: 'Sinto muita dor com coisas que costumam doer pouco.',
        behavior: 'Silêncio ou agitação podem ser sinais de que estou com dor.',
      },
    },
    overload: {
      title: 'Sobrecarga: sinais e o que ajuda',
      statements: {
        shutdown: 'Quando há estímulo demais, paro de falar e de me mexer.',
        meltdown: 'Quando há estímulo demais, posso chorar, gritar ou sair.',
        movement: 'Balançar o corpo ou as mãos me acalma. Não impeça.',
        quiet: 'Ajuda ir para um lugar quieto, com pouca luz.',
        onePerson: 'Ajuda ter uma só pessoa falando, com poucas palavras.',
        restraint: 'Segurar o meu corpo piora a situação.',
        recovery: 'Depois, preciso de um tempo sem perguntas.',
      },
    },
    waiting: {
      title: 'Espera e mudanças',
      statements: {
        duration: 'Diga quanto tempo a espera deve durar, mesmo sem certeza.',
        outside: 'Prefiro esperar em um lugar vazio ou do lado de fora.',
        call: 'Posso não ouvir meu nome. Venha até mim para chamar.',
        change: 'Avise antes se mudar o horário, a sala ou quem me atende.',
        order: 'Diga o que vai acontecer e em que ordem.',
        decision: 'Preciso de alguns minutos antes de decidir.',
      },
    },
  },
  card: {
    show: 'Mostrar',
    showName: 'Mostrar como cartão',
    subtitle: 'Para quem atende você',
    edit: 'Editar Sobre mim',
    emptyTitle: 'Sobre mim está vazio',
    emptyBody:
      'Este cartão diz a quem atende você como você se comunica e o que ajuda. Há frases prontas para marcar.',
    fill: 'Preencher',
  },
  pdf: {
    open: 'Ver o PDF',
    fileName: 'sobre-mim.pdf',
    origin: 'Escrito pela própria pessoa no app Ao Lado. Documento de %{date}.',
  },
};

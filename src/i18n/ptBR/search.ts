export const search = {
  title: 'Buscar',
  field: 'Buscar uma situação',
  clear: 'Apagar a busca',
  hint: 'Escreva um lugar, uma pessoa ou o que vai acontecer. Por exemplo: dentista. O que você busca não fica guardado.',
  resultCount: {
    one: '1 situação encontrada',
    other: '%{count} situações encontradas',
  },
  closestResults: 'As %{count} situações mais parecidas',
  noMatch: {
    title: 'Nenhuma situação encontrada',
    body: 'Tente outra palavra ou escolha um dos temas abaixo.',
  },
  crisis: {
    number: 'Para falar com o CVV, ligue %{number}.',
    open: 'Ver como falar com o CVV',
    privacy: 'O que você escreveu não foi salvo, e ninguém foi avisado.',
  },
  topics: {
    title: 'Assuntos',
    introduction: 'Cada assunto reúne situações de vários temas.',
    situationCount: { one: '1 situação', other: '%{count} situações' },
    explanations: {
      interoception: 'Quando é difícil perceber ou entender fome, sede, dor, cansaço ou emoções.',
      'last-minute-change': 'Quando um plano, um horário ou um lugar muda com pouco aviso.',
      'delayed-processing':
        'Quando você precisa de mais tempo para entender o que ouviu ou sentiu.',
      'masking-burnout': 'Quando esconder características autistas gasta a sua energia.',
      rumination: 'Quando algo já aconteceu e você continua pensando nisso sem querer.',
      'adjustment-without-disclosure':
        'Quando você pede uma adaptação sem falar de autismo ou de diagnóstico.',
    },
  },
};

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
};

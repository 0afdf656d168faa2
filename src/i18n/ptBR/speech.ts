export const speech = {
  listen: 'Ouvir',
  speakAloud: 'Falar em voz alta',
  stop: 'Parar a voz',
  problem: {
    noVoice:
      'Este celular não tem uma voz em português que funcione sem internet. Você pode instalar uma nos ajustes do celular, em Acessibilidade.',
    failed: 'A voz do celular não funcionou. Você pode tentar de novo.',
  },
  rate: {
    title: 'Velocidade da voz',
    slow: 'Lenta',
    normal: 'Normal',
    fast: 'Rápida',
    playSample: 'Ouvir um exemplo',
    sampleText: 'Esta é a voz que lê os textos do app.',
    hint: 'A voz é a do celular. Ela só fala depois de um toque, mesmo no modo silencioso.',
  },
};

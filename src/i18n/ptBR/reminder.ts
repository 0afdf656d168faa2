export const reminder = {
  title: 'Lembrete',
  switchTitle: 'Lembrete da missão',
  switchSubtitle: 'Uma notificação por dia, sem som.',
  summary: { one: 'Todo dia, por volta da %{time}', other: 'Todo dia, por volta das %{time}' },
  summaryUndelivered: 'Ligado, mas não vai aparecer. Toque para ver o motivo.',
  timeHint: 'O celular pode atrasar a notificação.',
  presetsLabel: 'Horários prontos',
  presets: { morning: 'Manhã', afternoon: 'Tarde', evening: 'Noite' },
  hour: { label: 'Hora', decrease: 'Diminuir a hora', increase: 'Aumentar a hora' },
  minute: { label: 'Minutos', decrease: 'Diminuir os minutos', increase: 'Aumentar os minutos' },
  previewTitle: 'Como aparece',
  previewHint: 'O texto é sempre este e não mostra a missão. Um toque nele abre a missão de hoje.',
  notification: { channelName: 'Lembrete diário', body: 'Este é o seu lembrete diário.' },
  problem: {
    permissionMissing: {
      message: 'O lembrete está ligado, mas não vai aparecer: falta permitir as notificações.',
      action: 'Permitir notificações',
    },
    permissionDenied: {
      message:
        'O celular não permitiu as notificações, então o lembrete não vai aparecer. Permita nos ajustes do celular. Depois, confira aqui se o lembrete está ligado.',
      action: 'Abrir os ajustes do celular',
    },
    permissionFailed: {
      message: 'O celular não conseguiu pedir a permissão das notificações.',
      action: 'Tentar de novo',
    },
    scheduleFailed: {
      message: 'O celular não conseguiu atualizar o lembrete.',
      action: 'Tentar de novo',
    },
  },
  systemSettingsFailed:
    'Os ajustes do celular não abriram. Abra por conta própria e procure Ao Lado, depois Notificações.',
};

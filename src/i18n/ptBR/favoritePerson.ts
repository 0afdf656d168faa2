export const favoritePerson = {
  title: 'Pessoa favorita',
  tileAction: 'Ligar ou escrever',
  tileUnset: 'Ninguém ainda',
  emptyTitle: 'Nenhuma pessoa escolhida',
  purpose: 'É alguém para quem você pode ligar ou escrever pelo SOS e pelo plano de segurança.',
  choose: 'Escolher uma pessoa',
  edit: 'Mudar os dados',
  editor: {
    addPhoto: 'Escolher foto',
    changePhoto: 'Trocar foto',
    removePhoto: 'Remover foto',
    photoOptional: 'A foto é opcional.',
    pickFailed: 'As fotos do celular não abriram. Sem foto, aparecem as iniciais do nome.',
    photoMissing: 'A foto não está mais neste celular. Você pode escolher outra.',
    photoFailed:
      'O nome e o telefone foram salvos, mas a foto nova não. O celular pode estar sem espaço.',
    remove: 'Remover pessoa favorita',
    removeQuestion:
      'Remover %{name} do app e do plano de segurança? Os contatos e as fotos do seu celular não mudam.',
  },
};

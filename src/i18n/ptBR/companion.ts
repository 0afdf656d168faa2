export const companion = {
  speciesLabel: 'Animal',
  species: { dog: 'Cachorro', cat: 'Gato', duck: 'Pato' },
  figureLabel: '%{name}, seu companheiro',
};

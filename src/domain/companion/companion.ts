import {
  ACCESSORY_IDS,
  FUR_IDS,
  type AccessoryId,
  type Companion,
  type FurId,
  type Species,
} from '../../schemas/companion';

const DEFAULTS: Record<Species, { name: string; furId: FurId; accessoryId: AccessoryId }> = {
  dog: { name: 'Bento', furId: 'black', accessoryId: 'tagCollar' },
  cat: { name: 'Nino', furId: 'grey', accessoryId: 'bandana' },
  duck: { name: 'Tito', furId: 'golden', accessoryId: 'tagCollar' },
};

export function getDefaultCompanion(species: Species = 'dog'): Companion {
  const { name, furId, accessoryId } = DEFAULTS[species];
  return {
    species,
    name,
    fur: FUR_IDS.indexOf(furId),
    accessory: ACCESSORY_IDS.indexOf(accessoryId),
  };
}

export function completeCompanion(fields: Partial<Companion>): Companion {
  return { ...getDefaultCompanion(fields.species), ...fields };
}

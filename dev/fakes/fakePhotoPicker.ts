import type { PhotoPicker } from '../../src/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** The URIs that the user picks, or the error with which the picker rejects. */
  result: string[] | Error;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    result: [],
    async pickPhotos() {
      if (picker.result instanceof Error) throw picker.result;
      return picker.result;
    },
  };
  return picker;
}

import { z } from 'zod/v3';

import { idSchema } from './datedRecord';

/** `id` is a `MediaStore` id. */
export const galleryPhotoSchema = z.object({ id: idSchema });

export type GalleryPhoto = z.infer<typeof galleryPhotoSchema>;

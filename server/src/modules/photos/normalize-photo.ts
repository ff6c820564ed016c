import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../errors';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;

/** About 250 dots per inch on a letter-size page. */
const MAX_STORED_SIDE_PIXELS = 2800;
const JPEG_QUALITY = 90;

const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export interface NormalizedPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
}

function throwInvalidPhoto(): never {
  throw new ApiError('photo_invalid', 'The file is not an intact JPEG, PNG or WebP image');
}

/** Returns `upload` as an upright JPEG without metadata, such as the location where it was taken. */
export async function normalizePhoto(upload: Buffer): Promise<NormalizedPhoto> {
  const fileType = await fileTypeFromBuffer(upload).catch(throwInvalidPhoto);
  if (!fileType || !ACCEPTED_MIME_TYPES.includes(fileType.mime)) throwInvalidPhoto();

  // Some phone cameras write JPEGs that decode correctly but raise warnings.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('photo_too_large', `The image exceeds ${MAX_PIXEL_COUNT} pixels`);
  }

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return { jpeg: data, width: info.width, height: info.height };
}

import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { photos, type PhotoRegion } from '../../db/schema/problems';
import { ApiError } from '../../errors';
import type { ProblemRegion } from '../../tutor/tutor-engine';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { screenText, type ScreeningContext } from '../safety/screening';
import { callTutor, getAnonymousLearner } from '../tutor-call';
import { normalizePhoto, type NormalizedPhoto } from './normalize-photo';
import type { UploadResult } from './schemas';
import { deletePhoto, loadPhotoView, type PhotoContext, type PhotoRow } from './service';

type UploadContext = PhotoContext & ScreeningContext;

/** One at a time, so that a full page does not queue ahead of other learners' solves. */
function renderRegions(
  context: UploadContext,
  learner: LearnerPrincipal,
  regions: ProblemRegion[],
): Promise<PhotoRegion[]> {
  return callTutor(context, async (signal) => {
    const renderedRegions: PhotoRegion[] = [];
    for (const region of regions) {
      const request = { ...getAnonymousLearner(learner), text: region.text };
      const svg = await context.tutorEngine.renderProblem(request, signal);
      renderedRegions.push({ ...region, svg });
    }
    return renderedRegions;
  });
}

/** The row is committed before the file is written, so that no file exists without a row. */
async function storePhoto(
  context: UploadContext,
  profileId: string,
  { jpeg, width, height }: NormalizedPhoto,
  regions: PhotoRegion[],
): Promise<PhotoRow> {
  const { database, clock, logger, photoStorage } = context;
  const photo = await database
    .insert(photos)
    .values({ profileId, width, height, regions, createdAt: clock.getNow() })
    .returning()
    .then(getOnlyRow);
  try {
    await database.transaction(async (transaction) => {
      // The lock makes a concurrent deletion of the profile wait, so that it finds the file.
      await transaction
        .select({ id: photos.id })
        .from(photos)
        .where(eq(photos.id, photo.id))
        .for('key share')
        .then(getOnlyRow);
      await photoStorage.writePhoto(photo, jpeg);
    });
    return photo;
  } catch (error) {
    logger.error({ err: error }, 'Photo could not be written to DATA_DIRECTORY');
    await deletePhoto(context, photo);
    throw new ApiError('photo_storage_failed', 'The photo could not be stored');
  }
}

/** Reads a photographed page. The photo is stored only if it has problems and needs no card. */
export async function uploadPhoto(
  context: UploadContext,
  learner: LearnerPrincipal,
  upload: Buffer,
): Promise<UploadResult> {
  const image = await normalizePhoto(upload);
  const { isReadable, problems, pageText } = await callTutor(context, (signal) =>
    context.tutorEngine.detectProblems({ image: image.jpeg, language: learner.language }, signal),
  );

  const screening = await screenText(context, learner, pageText);
  if (screening.safetyCard) return { ...screening, photo: null };
  if (!isReadable) throw new ApiError('photo_unreadable', 'The photo is too dark or blurred');
  if (problems.length === 0) throw new ApiError('photo_has_no_problems', 'No problem was found');

  const regions = await renderRegions(context, learner, problems);
  const photo = await storePhoto(context, learner.profileId, image, regions);
  return { ...screening, photo: await loadPhotoView(context.database, photo) };
}

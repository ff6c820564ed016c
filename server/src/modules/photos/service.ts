import { and, eq, lt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS } from '../../clock';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../db/database';
import { photos, problems } from '../../db/schema/problems';
import { sessions } from '../../db/schema/sessions';
import { ApiError } from '../../errors';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import type { Photo } from './schemas';

const PHOTO_RETENTION_DAYS = 30;

export type PhotoContext = Pick<AppContext, 'database' | 'clock' | 'logger' | 'photoStorage'>;
export type PhotoRow = typeof photos.$inferSelect;

export async function getOwnedPhoto(
  executor: QueryExecutor,
  { profileId }: LearnerPrincipal,
  photoId: string,
): Promise<PhotoRow> {
  const [photo] = await executor
    .select()
    .from(photos)
    .where(and(eq(photos.id, photoId), eq(photos.profileId, profileId)));
  if (!photo) throw new ApiError('not_found', `Photo ${photoId} was not found`);
  return photo;
}

export async function loadPhotoView(executor: QueryExecutor, photo: PhotoRow): Promise<Photo> {
  const { id, width, height, regions } = photo;
  const solvedSessions = await executor
    .select({ id: sessions.id, pageIndex: problems.pageIndex })
    .from(problems)
    .innerJoin(sessions, eq(sessions.problemId, problems.id))
    .where(and(eq(problems.photoId, id), eq(sessions.status, 'done')))
    .orderBy(sessions.createdAt);
  return {
    id,
    width,
    height,
    imagePath: `/photos/${id}/image.jpg`,
    problems: regions.map((region, pageIndex) => ({
      ...region,
      pageIndex,
      solvedSessionId:
        solvedSessions.findLast((session) => session.pageIndex === pageIndex)?.id ?? null,
    })),
  };
}

export async function readPhotoImage(
  { database, photoStorage }: PhotoContext,
  learner: LearnerPrincipal,
  photoId: string,
): Promise<Buffer> {
  const jpeg = await photoStorage.readPhoto(await getOwnedPhoto(database, learner, photoId));
  if (!jpeg) throw new ApiError('not_found', `Photo ${photoId} has no file`);
  return jpeg;
}

/** The file goes first: if that fails, the row remains and the retention task tries again. */
export async function deletePhoto(
  { database, logger, photoStorage }: PhotoContext,
  photo: Pick<PhotoRow, 'id' | 'profileId'>,
): Promise<void> {
  try {
    await photoStorage.deletePhoto(photo);
    await database.delete(photos).where(eq(photos.id, photo.id));
  } catch (error) {
    logger.error({ err: error, photoId: photo.id }, 'Photo could not be deleted');
  }
}

export async function deleteExpiredPhotos(context: PhotoContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.getNow(), -PHOTO_RETENTION_DAYS * DAY_MS);
  const expiredPhotos = await context.database
    .select({ id: photos.id, profileId: photos.profileId })
    .from(photos)
    .where(lt(photos.createdAt, cutoff));
  for (const photo of expiredPhotos) await deletePhoto(context, photo);
}

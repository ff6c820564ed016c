import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { binarySchema, FILE_UPLOAD_SCHEMA, readUploadedFile, skipValidation } from '../file-upload';
import { idParamsSchema } from '../request-schemas';
import { MAX_PHOTO_BYTES } from './normalize-photo';
import { uploadPhoto } from './photo-upload';
import { photoSchema, uploadResultSchema } from './schemas';
import { deleteExpiredPhotos, getOwnedPhoto, loadPhotoView, readPhotoImage } from './service';

export function registerPhotosModule(app: App, context: AppContext): void {
  const { database, jobRunner, rateLimiter } = context;
  jobRunner.addScheduledTask('delete_expired_photos', '17 * * * *', () =>
    deleteExpiredPhotos(context),
  );

  app.post(
    '/problems/image',
    {
      config: { access: ['learner'] },
      validatorCompiler: skipValidation,
      schema: {
        operationId: 'uploadPhoto',
        ...FILE_UPLOAD_SCHEMA,
        response: { 200: uploadResultSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      await rateLimiter.consume('photoUpload', learner.profileId);
      const upload = await readUploadedFile(request, MAX_PHOTO_BYTES, 'photo_too_large');
      return uploadPhoto(context, learner, upload);
    },
  );

  app.get(
    '/photos/:id',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'getPhoto', params: idParamsSchema, response: { 200: photoSchema } },
    },
    async (request) => {
      const photo = await getOwnedPhoto(database, getLearnerPrincipal(request), request.params.id);
      return loadPhotoView(database, photo);
    },
  );

  app.get(
    '/photos/:id/image.jpg',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'getPhotoImage',
        params: idParamsSchema,
        response: {
          200: {
            description: 'The upright page, to which the bounding boxes refer.',
            content: { 'image/jpeg': { schema: binarySchema } },
          },
        },
      },
    },
    async (request, reply) => {
      const jpeg = await readPhotoImage(context, getLearnerPrincipal(request), request.params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}

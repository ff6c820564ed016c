import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../src/clock';
import { DANGER_TEXT, PAGE_READING, PROBLEM_TEXT } from '../../support/fake-tutor-engine';
import { buildTestLesson, createBlankImage, type TestLesson } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';

const JPEG = await createBlankImage().jpeg().toBuffer();

async function uploadPhoto(lesson: TestLesson, image: Buffer = JPEG) {
  return (await lesson.uploadFile('/problems/image', image)).json();
}

async function countStoredPhotos({ context }: TestLesson) {
  const paths = await readdir(context.config.DATA_DIRECTORY, { recursive: true });
  return {
    fileCount: paths.filter((path) => path.endsWith('.jpg')).length,
    rowCount: (await readAllTables()).photos?.length ?? 0,
  };
}

const NO_PHOTOS = { fileCount: 0, rowCount: 0 };

describe('POST /problems/image', () => {
  test("returns the page's problems with their labels and outlines", async () => {
    const { photo } = await uploadPhoto(await buildTestLesson());
    expect(photo).toMatchObject({ width: 300, height: 400, problems: PAGE_READING.problems });
  });

  test('costs no solve', async () => {
    const lesson = await buildTestLesson();
    await uploadPhoto(lesson);
    expect(await lesson.getRemainingSolveCount()).toBe(3);
  });

  test('stores the photo upright and without metadata', async () => {
    const lesson = await buildTestLesson();
    const image = createBlankImage(400, 300)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const { photo } = await uploadPhoto(lesson, await image.jpeg().toBuffer());
    const { width, height, exif } = await sharp(
      (await lesson.get(photo.imagePath)).rawPayload,
    ).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  test.each(['png', 'webp'] as const)('converts %s to JPEG', async (format) => {
    const lesson = await buildTestLesson();
    const { photo } = await uploadPhoto(
      lesson,
      await createBlankImage().toFormat(format).toBuffer(),
    );
    const response = await lesson.get(photo.imagePath);
    expect((await sharp(response.rawPayload).metadata()).format).toBe('jpeg');
  });

  test.each<[string, () => Buffer | Promise<Buffer>, string]>([
    ['an empty file', () => Buffer.alloc(0), 'photo_invalid'],
    ['text', () => Buffer.from('not an image'), 'photo_invalid'],
    ['SVG', () => Buffer.from('<svg width="9" height="9"/>'), 'photo_invalid'],
    ['a truncated JPEG', () => JPEG.subarray(0, JPEG.length / 2), 'photo_invalid'],
    ['15 MB and one byte', () => Buffer.alloc(15 * 1024 * 1024 + 1), 'photo_too_large'],
    ['51 megapixels', () => createBlankImage(7200, 7100).jpeg().toBuffer(), 'photo_too_large'],
  ])('refuses %s and stores nothing', async (_description, createUpload, expectedCode) => {
    const lesson = await buildTestLesson();
    expect((await uploadPhoto(lesson, await createUpload())).code).toBe(expectedCode);
    expect(await countStoredPhotos(lesson)).toEqual(NO_PHOTOS);
  });

  test.each([
    ['JSON', 'application/json', '{}'],
    ['multipart without a boundary', 'multipart/form-data', 'x'],
    [
      'multipart that ends early',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
  ])('refuses a body that is %s', async (_description, contentType, payload) => {
    const { app, learnerToken } = await buildTestLesson();
    const headers = { authorization: `Bearer ${learnerToken}`, 'content-type': contentType };
    const response = await app.inject({ method: 'POST', url: '/problems/image', headers, payload });
    expect(response.json().code).toBe('invalid_request');
  });

  test.each([
    [{ isReadable: false, problems: [] }, 'photo_unreadable'],
    [{ problems: [] }, 'photo_has_no_problems'],
  ])('reports the reading %o as %s and stores nothing', async (reading, expectedCode) => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.detectProblems.mockResolvedValueOnce({ ...PAGE_READING, ...reading });
    expect((await uploadPhoto(lesson)).code).toBe(expectedCode);
    expect(await countStoredPhotos(lesson)).toEqual(NO_PHOTOS);
  });

  test.each([
    ['with problems', PAGE_READING],
    ['that is otherwise unreadable', { isReadable: false, problems: [] }],
  ])('danger on a page %s shows the card and stores nothing', async (_description, reading) => {
    const lesson = await buildTestLesson();
    lesson.tutorEngine.detectProblems.mockResolvedValueOnce({ ...reading, pageText: DANGER_TEXT });
    expect(await uploadPhoto(lesson)).toMatchObject({
      photo: null,
      safetyCard: { level: 'danger' },
    });
    expect(await countStoredPhotos(lesson)).toEqual(NO_PHOTOS);
  });

  test('reports a directory that cannot be written, and keeps no row', async () => {
    const lesson = await buildTestLesson();
    // A file in the directory's position blocks the root user too, unlike permissions.
    await writeFile(join(lesson.context.config.DATA_DIRECTORY, lesson.profileId), '');
    expect((await uploadPhoto(lesson)).code).toBe('photo_storage_failed');
    expect(await countStoredPhotos(lesson)).toEqual(NO_PHOTOS);
  });
});

describe("picking one of a photo's problems", () => {
  async function buildPhotoLesson() {
    const lesson = await buildTestLesson();
    const photoId = (await uploadPhoto(lesson)).photo.id;
    const getSolvedSessionIds = async () =>
      (await lesson.get(`/photos/${photoId}`)).json().problems.map((item) => item.solvedSessionId);
    return { lesson, photoId, getSolvedSessionIds };
  }

  test('marks only that problem as solved', async () => {
    const { lesson, photoId, getSolvedSessionIds } = await buildPhotoLesson();
    const sessionId = await lesson.solveProblem({ photoId, pageIndex: 1 });
    expect(await getSolvedSessionIds()).toEqual([null, sessionId, null, null]);
  });

  test('a free correction becomes the solution of the same problem', async () => {
    const { lesson, photoId, getSolvedSessionIds } = await buildPhotoLesson();
    const replacesSessionId = await lesson.solveProblem({ photoId, pageIndex: 0 });
    lesson.clock.advance(1);
    const sessionId = await lesson.solveProblem({ text: 'x+7=13', replacesSessionId });
    expect(await getSolvedSessionIds()).toEqual([sessionId, null, null, null]);
    expect(await lesson.getRemainingSolveCount()).toBe(2);
  });

  test('refuses a pageIndex past the last problem', async () => {
    const { lesson, photoId } = await buildPhotoLesson();
    const response = await lesson.post('/problems', { text: PROBLEM_TEXT, photoId, pageIndex: 4 });
    expect(response.statusCode).toBe(404);
  });

  test.each([true, false])('vision %s decides whether the model gets the page', async (vision) => {
    const { lesson, photoId } = await buildPhotoLesson();
    lesson.tutorEngine.capabilities = { model: true, vision };
    lesson.tutorEngine.solveProblem.mockResolvedValueOnce({ status: 'unsupported' });
    await lesson.solveProblem({ photoId, pageIndex: 0 });
    expect('image' in lesson.tutorEngine.solveProblem.mock.lastCall[0]).toBe(vision);
  });
});

describe('retention', () => {
  test.each([
    [29, { fileCount: 1, rowCount: 1 }],
    [31, NO_PHOTOS],
  ])('after %i days leaves %o, and the lesson', async (dayCount, expectedCounts) => {
    const lesson = await buildTestLesson();
    await lesson.solveProblem({ photoId: (await uploadPhoto(lesson)).photo.id, pageIndex: 0 });
    lesson.clock.advance(dayCount * DAY_MS);
    await lesson.runTask('delete_expired_photos');
    expect(await countStoredPhotos(lesson)).toEqual(expectedCounts);
    expect((await readAllTables()).sessions).toHaveLength(1);
  });
});

import { join } from 'node:path';
import { replayPhotos } from './evaluatePhotos';
import { readManifest } from './readManifest';

const photos = readManifest(join(__dirname, '../samples/manifest.json'));

describe('replayPhotos', () => {
  it('returns the expectedVerdict of every sample through the release server', async () => {
    const outcomes = await replayPhotos(photos);

    expect(outcomes.map(({ photo, response }) => [photo.file, response.verdict])).toEqual(
      photos.map(({ file, expectedVerdict }) => [file, expectedVerdict]),
    );
  });

  it('names a photo without recorded observations', async () => {
    const photo = { ...photos[0]!, file: 'new.jpg', observationB: undefined };

    await expect(replayPhotos([photo])).rejects.toThrow('new.jpg needs observationA');
  });
});

import { readEnvironment, type Environment } from '../../server/config/readEnvironment';
import { parseServerConfig } from '../../server/config/serverConfig';
import { hasProviderKeys } from '../server/hasProviderKeys';
import { evaluatePhotos, replayPhotos } from './evaluatePhotos';
import { formatPhotoList, formatReport, gradeOutcome } from './formatReport';
import { readManifest, type LabelledPhoto } from './readManifest';

/** Resolves to whether no photo got a wrong verdict or an error. */
async function runLive(photos: LabelledPhoto[], environment: Environment): Promise<boolean> {
  const { anthropic, openai } = parseServerConfig(environment);
  console.log(`Live: ${photos.length} photos go to ${anthropic.model} and ${openai.model}.\n`);
  const outcomes = await evaluatePhotos(photos, environment);
  console.log(formatReport(outcomes));
  return outcomes.map(gradeOutcome).every((grade) => grade === 'correct' || grade === 'NOT SURE');
}

/** Resolves to whether every photo with an `expectedVerdict` returned it. */
async function runReplay(photos: LabelledPhoto[]): Promise<boolean> {
  console.log(`Replay: recorded observations of ${photos.length} photos; no model is measured.\n`);
  const outcomes = await replayPhotos(photos);
  const mismatches = outcomes.filter(
    ({ photo, response }) => photo.expectedVerdict && photo.expectedVerdict !== response.verdict,
  );
  console.log(formatReport(outcomes));
  console.log(formatPhotoList('Differences from expectedVerdict', mismatches));
  return mismatches.length === 0;
}

async function runEvaluation(manifestPath: string | undefined): Promise<void> {
  if (!manifestPath) throw new Error('usage: npm run evaluate -- <manifest.json>');
  const photos = readManifest(manifestPath);
  const environment = readEnvironment();
  const hasPassed = await (hasProviderKeys(environment)
    ? runLive(photos, environment)
    : runReplay(photos));
  process.exitCode = hasPassed ? 0 : 1;
}

runEvaluation(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

import { renderApp } from '../../../dev/testing/renderApp';
import { completeScan } from '../../../dev/testing/scanSteps';

test('a verdict leaves only the upload file, which the result owns', async () => {
  const { services } = await renderApp();

  await completeScan(services);

  const [request] = services.api.identifyRoute.requests;
  expect([...services.photoFiles.temporaryUris]).toEqual([request?.imageUri]);
});

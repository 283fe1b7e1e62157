import { createApi } from '../../../src/helpers/api/createApi';
import type { Api } from '../../../src/types/api';
import type { ScanScript } from '../../server/scanScript';
import { API_PATH } from '../apiPath';
import type { PreviewSettings } from '../previewControls';
import { fetchBlob } from './canvas';
import type { IndexedDbPhotoFiles, SampleRegion } from './IndexedDbPhotoFiles';
import type { SettingsStore } from './settingsStore';

function buildScanScript(settings: PreviewSettings, region: SampleRegion | null): ScanScript {
  return {
    modelA: {
      observation: region?.sample.observationA ?? null,
      call: settings.modelACall,
      lengthMm: settings.modelALengthMm,
    },
    modelB: {
      observation: region?.sample.observationB ?? null,
      call: settings.modelBCall,
      lengthMm: settings.modelBLengthMm,
    },
    sourceRect: region?.rect ?? null,
    latencyMs: settings.latencyMs,
  };
}

/** The app's own API client, which scripts the dev server's fake models before each scan. */
export function createScriptedApi(
  photoFiles: IndexedDbPhotoFiles,
  settingsStore: SettingsStore,
): Api {
  async function fetchUnlessOffline(url: string, init: RequestInit): Promise<Response> {
    if (settingsStore.getState().isOffline) throw new TypeError('isOffline is true');
    return fetch(url, init);
  }

  const api = createApi({
    serverUrl: API_PATH,
    fetch: fetchUnlessOffline,
    appendJpeg: async (form, fieldName, uri) => {
      form.append(fieldName, await fetchBlob(uri), 'photo.jpg');
    },
  });

  return {
    ...api,
    async identifyPhoto(request, signal) {
      const region = photoFiles.temporaryFiles.get(request.imageUri) ?? null;
      await fetchUnlessOffline(`${API_PATH}/dev/script`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(buildScanScript(settingsStore.getState(), region)),
      }).catch(() => {
        // The scan request fails for the same reason, and reports it to the app.
      });
      return api.identifyPhoto(request, signal);
    },
  };
}

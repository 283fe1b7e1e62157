import type { Api } from '../../types/api';
import { createApi } from '../api/createApi';

export function createNativeApi(serverUrl: string): Api {
  return createApi({
    serverUrl: serverUrl.replace(/\/+$/, ''),
    fetch,
    // Android reports a network error for a part that lacks the file:// scheme or the type.
    appendJpeg: (form, fieldName, uri) =>
      form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' }),
  });
}

import { copyFile } from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareAttachment, Sharing } from '../../types/services';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { createTemporaryDirectory } from './temporaryFiles';

/**
 * The library renames only base64 data, and on Android it can share only from the cache directory.
 * The copy stays until the next launch, because the recipient reads it after the sheet closes.
 */
async function copyAttachment({ uri, fileName }: ShareAttachment): Promise<string> {
  const copyPath = `${await createTemporaryDirectory()}/${fileName}`;
  await copyFile(convertUriToPath(uri), copyPath);
  return convertPathToUri(copyPath);
}

/** On Android an empty `urls` throws, and more apps accept one file with text through `url`. */
function getAttachmentOptions(uris: string[]): ShareOptions {
  if (uris.length === 0) return {};
  return { type: 'image/jpeg', ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }) };
}

export const nativeSharing: Sharing = {
  async shareContent({ title, message, attachments }) {
    const uris = await Promise.all(attachments.map(copyAttachment));
    await Share.open({
      title,
      subject: title,
      message,
      failOnCancel: false,
      ...getAttachmentOptions(uris),
    });
  },
};

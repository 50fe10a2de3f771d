import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {emptyDirectory, type FileStore} from '@/shared/services/files';
import {SHARED_DIRECTORY, type Sharing} from '@/shared/services/sharing';

/** On Android, the library's FileProvider exposes only the cache directory. */
export function createSharing(cache: FileStore): Sharing {
  async function preparePath(fileName: string): Promise<string> {
    // The receiving app may read a file after the sheet has closed, so it is deleted only before the next one.
    await emptyDirectory(cache, SHARED_DIRECTORY);
    return `${SHARED_DIRECTORY}/${fileName}`;
  }

  async function openShareSheet(path: string, mediaType: string): Promise<void> {
    await Share.open({url: await cache.getUri(path), type: mediaType, failOnCancel: false});
  }

  return {
    async shareText(message) {
      await Share.open({message, failOnCancel: false});
    },

    async shareFile({fileName, mediaType, base64}) {
      const path = await preparePath(fileName);
      await cache.writeBase64(path, base64);
      await openShareSheet(path, mediaType);
    },

    async downloadFile({url, headers, fileName, mediaType}, {signal, onDownloadProgress}) {
      const path = await preparePath(fileName);
      const task = BlobUtil.config({path: `${BlobUtil.fs.dirs.CacheDir}/${path}`}).fetch('GET', url, headers);
      signal.addEventListener('abort', () => void task.cancel());
      const response = await task.progress(onDownloadProgress);
      return {status: response.info().status, shareDownload: () => openShareSheet(path, mediaType)};
    },
  };
}

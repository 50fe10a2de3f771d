import Share from 'react-native-share';
import type {FileStore} from '@/shared/services/files';
import type {Sharing} from '@/shared/services/sharing';

const SHARED_DIRECTORY = 'shared';

/** On Android, the library's FileProvider exposes only the cache directory. */
export function createSharing(cache: FileStore): Sharing {
  return {
    async shareText(message) {
      await Share.open({message, failOnCancel: false});
    },

    async shareFile({fileName, mediaType, base64}) {
      // The receiving app may read a file after the sheet has closed, so it is deleted by the next call.
      for (const {name} of await cache.listFiles(SHARED_DIRECTORY))
        await cache.removeFile(`${SHARED_DIRECTORY}/${name}`);

      const path = `${SHARED_DIRECTORY}/${fileName}`;
      await cache.writeBase64(path, base64);
      await Share.open({url: await cache.getUri(path), type: mediaType, failOnCancel: false});
    },
  };
}

import type {Sharing} from '@/shared/services/sharing';

/** Copies a text to the clipboard, and downloads a file. */
export const sharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),

  shareFile({fileName, mediaType, base64}) {
    Object.assign(document.createElement('a'), {
      href: `data:${mediaType};base64,${base64}`,
      download: fileName,
    }).click();
    return Promise.resolve();
  },
};

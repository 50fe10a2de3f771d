import axios from 'axios';
import type {Sharing} from '@/shared/services/sharing';
import {httpAdapter} from './network';

function saveFile(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {href: url, download: fileName}).click();
  return Promise.resolve();
}

/** Copies a text to the clipboard, and downloads a file. */
export const sharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),

  shareFile: ({fileName, mediaType, base64}) => saveFile(`data:${mediaType};base64,${base64}`, fileName),

  async downloadFile({url, headers, fileName}, options) {
    const {status, data} = await axios.get<Blob>(url, {
      ...options,
      adapter: httpAdapter,
      headers,
      responseType: 'blob',
      validateStatus: null,
    });
    return {status, shareDownload: () => saveFile(URL.createObjectURL(data), fileName)};
  },
};

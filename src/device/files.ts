import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import type {Files, FileStore} from '@/shared/services/files';

const {fs} = BlobUtil;
const FILE_SCHEME = 'file://';

async function ensureDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await fs.isDir(directory))) throw error;
  }
}

function createFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;

  async function removeFile(path: string): Promise<void> {
    if (await fs.exists(resolvePath(path))) await fs.unlink(resolvePath(path));
  }

  async function moveFile(absoluteSourcePath: string, path: string): Promise<void> {
    const targetPath = resolvePath(path);
    await ensureDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
    // On iOS, mv rejects when the target exists.
    await removeFile(path);
    await fs.mv(absoluteSourcePath, targetPath);
  }

  return {
    removeFile,
    importFile: (sourceUri, path) => moveFile(decodeURI(sourceUri.replace(FILE_SCHEME, '')), path),
    getUri: path => Promise.resolve(FILE_SCHEME + encodeURI(resolvePath(path))),

    async readBase64(path) {
      if (!(await fs.exists(resolvePath(path)))) return null;
      return (await fs.readFile(resolvePath(path), 'base64')) as string;
    },

    async writeBase64(path, base64) {
      const temporaryPath = `${fs.dirs.CacheDir}/${generateUuid()}`;
      await fs.writeFile(temporaryPath, base64, 'base64');
      await moveFile(temporaryPath, path);
    },

    async listFiles(directory) {
      if (!(await fs.isDir(resolvePath(directory)))) return [];
      const entries = await fs.lstat(resolvePath(directory));
      // lstat returns its numbers as strings, although its types say otherwise.
      return entries
        .filter(entry => entry.type === 'file')
        .map(({filename, size, lastModified}) => ({
          name: filename,
          byteCount: Number(size),
          modifiedAtMs: Number(lastModified),
        }));
    },
  };
}

/** React Native streams a part that has a `uri` from the disk. Android refuses one without a `type`. */
function createImageForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('image', {uri, name: 'image.jpg', type: 'image/jpeg'});
  return Promise.resolve(form);
}

export function createFiles(): Files {
  const documentsDirectory = `${fs.dirs.DocumentDir}/files`;
  // Apple does not allow data that can be downloaded again, such as map tiles, in iCloud backups.
  if (Platform.OS === 'ios')
    void ensureDirectory(documentsDirectory).then(() =>
      BlobUtil.ios.excludeFromBackupKey(documentsDirectory),
    );
  return {
    documents: createFileStore(documentsDirectory),
    cache: createFileStore(fs.dirs.CacheDir),
    createImageForm,
  };
}

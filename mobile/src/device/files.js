import { Directory, File, Paths } from 'expo-file-system';

// The app's own files, which the system never clears as it does the cache. A path is 'folder/.../name'.

export const fileAt = (path) => new File(Paths.document, path);

const folderAt = (path) => new Directory(Paths.document, path);

function newFileAt(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const readText = (path) => fileAt(path).text();

export const writeText = async (path, text) => newFileAt(path).write(text);

export const copyFile = async (uri, path) => new File(uri).copy(newFileAt(path));

/** The names of the files and folders directly in a folder. */
export async function listFolder(path) {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

async function remove(item) {
  if (item.exists) item.delete();
}

export const removeFile = (path) => remove(fileAt(path));

export const removeFolder = (path) => remove(folderAt(path));

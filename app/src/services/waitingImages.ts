import { Directory, File, Paths } from 'expo-file-system';

// Files are found by name each time, because iOS moves the app's folder at every update.
const folderOf = (userId: string) => new Directory(Paths.document, 'waiting-images', userId);
const fileOf = (userId: string, name: string) => new File(folderOf(userId), `${name}.jpg`);

/** Images that wait to be uploaded, safe from the system's clearing of temporary files. */
export const waitingImages = {
  async keep(userId: string, name: string, pickedUri: string): Promise<void> {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    const picked = new File(pickedUri);
    await picked.copy(fileOf(userId, name));
  },
  /** Null when the image is no longer there. */
  async uriOf(userId: string, name: string): Promise<string | null> {
    const file = fileOf(userId, name);
    return file.exists ? file.uri : null;
  },
  async remove(userId: string, name: string): Promise<void> {
    const file = fileOf(userId, name);
    if (file.exists) file.delete();
  },
  async removeAll(userId: string): Promise<void> {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};

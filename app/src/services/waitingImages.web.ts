import { Folder } from './keyValueStore';
import { storage } from './storage';

const folderOf = (userId: string) => new Folder(storage).folder(`waiting-images/${userId}`);

/** In a browser a picked image is a data URL, so it is stored as text. */
export const waitingImages = {
  keep: (userId: string, name: string, pickedUri: string) =>
    folderOf(userId).write({ [name]: pickedUri }),
  uriOf: async (userId: string, name: string) =>
    (await folderOf(userId).read<string>(name)) ?? null,
  remove: (userId: string, name: string) => folderOf(userId).remove([name]),
  removeAll: (userId: string) => folderOf(userId).clear(),
};

import { firestore } from './adminClients';

/** Returns the JSON of every document, by path. */
export async function readAllDocuments(): Promise<Record<string, string>> {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(
    documents.map((document) => [document.ref.path, JSON.stringify(document.data())]),
  );
}

/** Returns the paths of the documents whose path or content contains all of `userIds`. */
export async function findPathsMentioning(...userIds: string[]): Promise<string[]> {
  return Object.entries(await readAllDocuments())
    .filter(([path, json]) => userIds.every((userId) => `${path}${json}`.includes(userId)))
    .map(([path]) => path);
}

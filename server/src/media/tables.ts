export interface MediaTables {
  images: {
    key: string;
    /** Null once the owner has been erased, which leaves the files to be swept. */
    ownerId: string | null;
    /** When to check whether anything still shows it. */
    reviewAt: string | null;
  };
}

interface WritingTable {
  id: string;
  authorId: string;
  clientId: string | null;
  body: string;
  createdAt: string;
}

export interface CommunityTables {
  posts: WritingTable & { imageKey: string | null; hidden: boolean };
  comments: WritingTable & { postId: string };
  likes: { postId: string; userId: string };
  /** One for each member and post, so reporting again never counts twice. */
  reports: {
    id: string;
    postId: string;
    reporterId: string;
    reason: string;
    status: 'open' | 'resolved';
  };
}

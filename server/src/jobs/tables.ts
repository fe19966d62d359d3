export interface JobsTables {
  /** No server may start the job before `dueAt`, which a running job keeps pushing back. */
  jobLeases: { name: string; dueAt: string };
}

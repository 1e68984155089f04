/** What sync must store in the same write as the records it describes. */
export interface SyncState {
  /** The user whose cloud copy these records belong to. */
  owner?: string;
  /** Absent until the first pull, and again after the ledger is replaced while signed out. */
  cursor?: string;
}

export type BackupProblem =
  | { readonly kind: 'tooLarge' | 'notUtf8' | 'invalidJson' | 'foreign' | 'newerVersion' }
  | { readonly kind: 'invalidField'; readonly path: string }
  | { readonly kind: 'tooManyCustomItems' | 'tooManyReminders'; readonly count: number };

/** The reason why a file cannot be restored. */
export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`Cannot restore the backup: ${JSON.stringify(problem)}`);
  }
}

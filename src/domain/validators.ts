// Everything that needs arktype, which is slow to load. Reach it only through import(), and only
// through this module: Metro moves code that two lazy chunks share into the start-up download.
export { parseBackup } from './backup/parse-backup';
export { validateDraft, warmUpDraftValidation } from './reminders/validate-draft';

import { sql } from 'kysely';
import type { Job } from '../../core/jobs';
import { MAX_TRACKED_CHANGES } from './paging';

/** Deletes the state changes that are too old for any cursor to read. */
export const purgeQuestionStateChangesJob: Job = {
  name: 'purgeQuestionStateChanges',
  schedule: '53 * * * *',
  async run({ db }) {
    await sql`
      DELETE FROM question_state_changes WHERE id <= (
        SELECT id FROM question_state_changes ORDER BY id DESC OFFSET ${MAX_TRACKED_CHANGES} LIMIT 1
      )
    `.execute(db);
  },
};

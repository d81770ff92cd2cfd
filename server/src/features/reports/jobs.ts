import { addMilliseconds, DAY_MS } from '../../core/clock';
import type { Job } from '../../core/jobs';

const TEXT_RETENTION_MS = 90 * DAY_MS;

/** Erases the text copy, note and former author of long-closed reports. The rows stay as the reporters' record. */
export const eraseReportTextsJob: Job = {
  name: 'eraseReportTexts',
  schedule: '41 * * * *',
  async run({ db, clock }) {
    await db
      .updateTable('reports')
      .set({ reported_text: null, note: null, former_author_id: null })
      .where('reported_text', 'is not', null)
      .where('resolved_at', '<=', addMilliseconds(clock.now(), -TEXT_RETENTION_MS))
      .execute();
  },
};

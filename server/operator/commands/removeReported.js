import { membersOf } from '../../../core/roomState.js';
import { readAbuseReport } from '../../areas/inquiries/abuseReports.js';
import { removeReported } from '../../areas/inquiries/removeReported.js';
import { followRoomImages } from '../../areas/media/roomImages.js';
import { publishRevision } from '../../areas/notifications/channels.js';
import { createRoomStore } from '../../areas/rooms/roomStore.js';
import { storeNotes } from '../../areas/routines/storedNotes.js';
import { withInstallation } from '../storage/databases.js';

const REMOVED = {
  person: 'The person’s name and picture are removed.',
  photo: 'The photo is removed.',
  nudge: 'The nudge and its words are removed.',
};

function signalMembers(tx, { state, change: { roomId, revision } }) {
  for (const { id } of membersOf(state)) publishRevision(tx, id, { roomId, revision });
}

export default async function removeReportedCommand(settings, [id]) {
  const kind = await withInstallation(settings, (database) => {
    const rooms = createRoomStore(database);
    // Of all that follows a change on the server, only these concern a name or a photo.
    [followRoomImages(settings), storeNotes(settings), signalMembers].forEach(rooms.onChange);
    return database.transact(async (tx) => {
      const report = await readAbuseReport(tx.db, id.trim().toLowerCase());
      if (!report) {
        throw new Error(`No report has the id ${id}. goalrooms inquiries --abuse lists them.`);
      }
      await removeReported({ rooms, settings }, tx, report);
      return report.kind;
    });
  });
  console.log(REMOVED[kind]);
}

// The report needs the room's history, which only the server has. Each rejects with a Refusal.
import { deviceTimeZone } from '../../../core/timeZones.js';
import { selectToday } from './deviceSlice.js';

const fetchReport =
  (ending, isFile) =>
  (roomId, signal) =>
  (_, getState, { api }) => {
    const params = { today: selectToday(getState()), timeZone: deviceTimeZone() };
    return api.get(`/rooms/${roomId}/report${ending}`, { params, signal, isFile });
  };

export const fetchReportPage = fetchReport('', true);
export const fetchReportCsv = fetchReport('.csv', true);
export const fetchReportFigures = fetchReport('.json', false);

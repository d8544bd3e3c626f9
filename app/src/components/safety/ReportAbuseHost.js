import { useDispatch, useSelector } from 'react-redux';
import { abuseReportClosed, selectReported } from '../../store/abuseReportSlice.js';
import ReportAbuseSheet from './ReportAbuseSheet.js';

/** Holds the sheet above all screens, as what is reported can vanish while the report is typed. */
export default function ReportAbuseHost() {
  const dispatch = useDispatch();
  const abuse = useSelector(selectReported);
  return abuse && <ReportAbuseSheet abuse={abuse} onClose={() => dispatch(abuseReportClosed())} />;
}

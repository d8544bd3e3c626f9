import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Refusal } from '../../../../../core/refusal.js';
import { reportFileName } from '../../../../../core/report/reportWords.js';
import { selectIsOnline, selectToday } from '../../../store/deviceSlice.js';
import { fetchReportCsv, fetchReportPage } from '../../../store/reportActions.js';
import AppText from '../../../ui/AppText.js';
import Button from '../../../ui/Button.js';
import { showToast } from '../../../ui/feedback/toast.js';
import { DownloadIcon } from '../../../ui/icons.js';
import Row from '../../../ui/layout/Row.js';
import { printPage, saveCsv, sharePdf } from '../../../ui/sharing/documents';
import { shareText } from '../../../ui/sharing/shareText';

// Decoding the answer drops its byte order mark, without which Excel garbles all but ASCII.
const saveForExcel = (text, name) => saveCsv(`\uFEFF${text.replace(/^\uFEFF/, '')}`, name);

const PRINT = {
  title: sharePdf ? 'Print' : 'Print or save as PDF',
  load: fetchReportPage,
  use: printPage,
};
const PDF = { title: 'Share as PDF', load: fetchReportPage, use: sharePdf };
const CSV = { title: 'CSV', load: fetchReportCsv, use: saveForExcel };
const [MAIN, ...OTHERS] = sharePdf ? [PDF, PRINT, CSV] : [PRINT, CSV];

/** The ways to hand the report in. `getText()` gives the one that needs no connection. */
export default function ReportButtons({ room, getText }) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isOnline = useSelector(selectIsOnline);
  const [underWay, setUnderWay] = useState(null);

  async function handOut(way) {
    setUnderWay(way);
    try {
      await way.use(await dispatch(way.load(room.id)), reportFileName(room, today));
    } catch (error) {
      const text = error instanceof Refusal ? error.message : 'Try again.';
      showToast({ type: 'error', title: 'Couldn’t make the report', text });
    }
    setUnderWay(null);
  }
  const propsOf = (way) => ({
    title: way.title,
    busy: underWay === way,
    disabled: underWay !== null && underWay !== way,
    onPress: () => handOut(way),
  });
  const look = { small: true, variant: 'secondary', style: styles.button };

  return (
    <>
      {isOnline ? (
        <Button icon={DownloadIcon} {...propsOf(MAIN)} />
      ) : (
        <AppText variant="meta" tone="muted" center>
          The full report needs a connection.
        </AppText>
      )}
      <Row wrap>
        {isOnline && OTHERS.map((way) => <Button key={way.title} {...look} {...propsOf(way)} />)}
        <Button {...look} title="Share as text" onPress={() => shareText(getText())} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

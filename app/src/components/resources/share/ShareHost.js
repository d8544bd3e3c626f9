import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NO_LINK_FOUND } from '../../../../../core/schemas/link.js';
import { selectSessionStatus } from '../../../store/sessionSlice.js';
import { selectShare, shareEnded, shareReceived } from '../../../store/shareSlice.js';
import { listenForShares } from './incomingShares';
import ShareNotice from './ShareNotice.js';
import SharePicker from './SharePicker.js';

const NO_LINK = {
  message: NO_LINK_FOUND,
  detail: 'Share a web page, or text with an http or https address in it.',
};
const SIGNED_OUT = {
  message: 'Open the app to sign in first.',
  detail: 'You can then choose a room and a folder for this link.',
  waitTitle: 'Continue',
};

/** Shows what another app has shared, over whichever screen is open. */
export default function ShareHost() {
  const dispatch = useDispatch();
  const share = useSelector(selectShare);
  const status = useSelector(selectSessionStatus);
  const handleClose = () => dispatch(shareEnded());

  useEffect(() => listenForShares((text) => dispatch(shareReceived(text))), [dispatch]);

  if (!share || status === 'loading') return null;
  const { number, url } = share;
  if (url && status === 'signedIn') {
    return <SharePicker key={number} url={url} onClose={handleClose} />;
  }
  return <ShareNotice key={number} {...(url ? SIGNED_OUT : NO_LINK)} onClose={handleClose} />;
}

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { keepInvite } from '../../store/inviteSlice.js';
import JoinForm from './JoinForm.js';

export default function JoinScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const linkCode = params?.code ?? '';

  // Joining and turning back both settle an invite that waited through sign-in.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(keepInvite(null))),
    [navigation, dispatch],
  );

  function handleJoined() {
    if (navigation.isFocused()) navigation.popTo('Room', { screen: 'Home' });
  }

  return <JoinForm key={linkCode} linkCode={linkCode} onJoined={handleJoined} />;
}

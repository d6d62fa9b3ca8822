import { JoinForm } from '../components/invites/JoinForm';

export function JoinScreen({ route }) {
  const linkedCode = route.params?.inviteCode ?? '';
  // The key starts a new form when another link arrives while this screen is open.
  return <JoinForm key={linkedCode} initialText={linkedCode} />;
}

import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { setMuted, useMutedEvents } from '@/state/alert-settings';
import { useApp } from '@/state/app';
import { ToggleRow } from '@/ui/primitives/Row';
import { showToast } from '@/ui/primitives/toast';

export function MuteRow({ event }: { event: string }) {
  const app = useApp();
  const isMuted = useMutedEvents().includes(event);
  function change(muted: boolean) {
    if (!setMuted(app, event, muted)) showToast('No more alerts can be muted. Unmute one in Settings first.');
  }
  return (
    <ToggleRow
      icon={BellSlashIcon}
      title={`Mute ${event}`}
      detail="Stops its notifications for every place. It still shows in the app."
      value={isMuted}
      onChange={change}
    />
  );
}

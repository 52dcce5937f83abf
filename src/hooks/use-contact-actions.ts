import { showToast } from '@/components/shared';
import { useDeviceServices } from '@/services/context';

/** Opens the dialler or a mail draft. A tablet may have neither. */
export function useContactActions() {
  const { system } = useDeviceServices();

  const openUrl = (url: string, failureTitle: string) =>
    system.openUrl(url).catch(() => showToast({ tone: 'danger', title: failureTitle }));

  return {
    callPhone: (phone: string) => openUrl(`tel:${phone}`, "This device can't make calls."),
    composeEmail: (email: string) => openUrl(buildMailUrl(email), 'This device has no e-mail app.'),
  };
}

/** An address can hold "?" and "&", which would otherwise add headers to the draft. */
function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

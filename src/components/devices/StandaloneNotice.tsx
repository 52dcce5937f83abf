import { Banner } from '@/components/shared';

export function StandaloneNotice() {
  return (
    <Banner
      tone="info"
      title="This terminal decides by itself"
      message="It lets in everyone enrolled on it. Lintel records the punches, but can't apply access groups, anti-passback, interlocks, lockdown or remote unlock."
    />
  );
}

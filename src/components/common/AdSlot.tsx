import { useServices } from '../../providers/ServicesProvider';

/** Takes no space unless the entry point supplies a banner and that banner has an ad. */
export function AdSlot() {
  const { AdBanner } = useServices();
  return AdBanner && <AdBanner />;
}

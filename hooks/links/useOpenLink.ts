import { useLinkTo } from '@react-navigation/native';
import { LINK_PREFIX } from '@/domain/links/appLinks';

export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return (link) => link.startsWith(LINK_PREFIX) && linkTo(link.replace(LINK_PREFIX, '/'));
}

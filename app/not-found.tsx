import { DeadEnd } from '@/components/shell/dead-end';
import { useNavigate } from '@/hooks/use-navigate';
import { useStrings } from '@/hooks/use-strings';

export function NotFoundScreen() {
  const { trouble } = useStrings();
  const { goHome } = useNavigate();
  return <DeadEnd message={trouble.notFound} onHome={goHome} />;
}

import type {LucideIcon} from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';

import type {CommentKind} from '@/api/generated/api';

export const COMMENT_KIND_ICONS: Record<CommentKind, LucideIcon> = {
  tip: Lightbulb,
  salary: Banknote,
  update: Megaphone,
};

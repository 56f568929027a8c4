import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { CalloutTone } from '../../documents/components/models';
import type { ColorRole } from '../../theme';

interface ToneAppearance {
  color: ColorRole;
  fill: ColorRole;
  Glyph: LucideIcon;
}

export const TONE_APPEARANCES: Record<CalloutTone, ToneAppearance> = {
  note: { color: 'info', fill: 'infoContainer', Glyph: Info },
  info: { color: 'info', fill: 'infoContainer', Glyph: Info },
  tip: { color: 'success', fill: 'successContainer', Glyph: Lightbulb },
  check: { color: 'success', fill: 'successContainer', Glyph: CircleCheck },
  important: {
    color: 'important',
    fill: 'importantContainer',
    Glyph: MessageSquareWarning,
  },
  warning: { color: 'warning', fill: 'warningContainer', Glyph: TriangleAlert },
  danger: { color: 'error', fill: 'errorContainer', Glyph: OctagonAlert },
};

export function getBadgeColors(
  tone: CalloutTone | null,
): Pick<ToneAppearance, 'color' | 'fill'> {
  return tone
    ? TONE_APPEARANCES[tone]
    : { color: 'onSurfaceVariant', fill: 'surfaceVariant' };
}
